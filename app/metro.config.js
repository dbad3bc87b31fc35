const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { loadSettings } = require('../settings/index.js');

const config = getDefaultConfig(__dirname);

const settings = loadSettings('app');
config.watchFolders.push(path.dirname(settings.file));
config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = settings.aliases[name];
  if (filePath) return { type: 'sourceFile', filePath };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
