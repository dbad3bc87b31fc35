// esbuild compiles many times faster than Babel, so Babel gets only the files that need it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const babel = babelJest.createTransformer({
  caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
});

const OWN_SOURCE = readFileSync(__filename);

/** Libraries need Babel for Flow. The app needs it for worklets, and to hoist `jest.mock`. */
function needsBabel(source, file) {
  return file.includes('node_modules')
    ? /@flow|^import type /m.test(source) && file.endsWith('.js')
    : /react-native-(reanimated|gesture-handler)|'worklet'|jest\.mock\(/.test(source);
}

module.exports = {
  process(source, file, options) {
    if (needsBabel(source, file)) return babel.process(source, file, options);
    return esbuild.transformSync(source, {
      // An .mjs name would select Node's rules for default imports, which ignore `__esModule`.
      sourcefile: file.replace(/\.mjs$/, '.js'),
      sourcemap: true,
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': '"ios"' },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },

  getCacheKey: (...parameters) =>
    createHash('sha1')
      .update(babel.getCacheKey(...parameters))
      .update(esbuild.version)
      .update(OWN_SOURCE)
      .digest('hex'),
};
