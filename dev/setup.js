// Installs whatever is missing. It runs before any package is there, so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

process.chdir(path.dirname(import.meta.dirname));

const JAVA = { probe: ['java', '-version'], apt: 'default-jre-headless', brew: 'temurin' };
const FFMPEG = { probe: ['ffmpeg', '-version'], apt: 'ffmpeg', brew: 'ffmpeg' };
const CHROMIUM = {
  probe: [process.env.HEMLINE_CHROMIUM ?? 'chromium', '--version'],
  apt: 'chromium',
  brew: 'chromium',
};

const works = ([command, ...options]) => spawnSync(command, options).status === 0;

function run(command, ...options) {
  const env = { ...process.env, DEBIAN_FRONTEND: 'noninteractive' };
  if (spawnSync(command, options, { stdio: 'inherit', env }).status !== 0) {
    stop(`This failed: ${[command, ...options].join(' ')}`);
  }
}

function stop(message) {
  console.error(message);
  process.exit(1);
}

function installPrograms(programs) {
  const missing = programs.filter(({ probe }) => !works(probe));
  if (missing.length === 0) return;
  if (works(['apt-get', '--version'])) {
    const install = ['apt-get', 'install', '-y', '--no-install-recommends'];
    install.push(...missing.map(({ apt }) => apt));
    const asRoot = process.getuid() === 0 ? [] : ['sudo', '-n'];
    if (!works([...asRoot, 'true'])) stop(`Run this, then try again:\n  sudo ${install.join(' ')}`);
    run(...asRoot, 'apt-get', 'update');
    run(...asRoot, ...install);
  } else if (works(['brew', '--version'])) {
    run('brew', 'install', ...missing.map(({ brew }) => brew));
  } else {
    stop(`Install these, then try again: ${missing.map(({ probe }) => probe[0]).join(', ')}`);
  }
}

// No package needs its install script, and that of the optional re2 compiles for minutes.
const NPM_OPTIONS = ['--ignore-scripts', '--no-audit', '--no-fund'];

function installPackages() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync('node_modules')) return run('npm', 'ci', ...NPM_OPTIONS);
  const packagesIn = file => JSON.parse(readFileSync(file, 'utf8')).packages;
  const installed = existsSync(record) ? packagesIn(record) : {};
  const isMissing = ([folder, { version, optional, devOptional }]) =>
    folder && !optional && !devOptional && installed[folder]?.version !== version;
  if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
    run('npm', 'install', ...NPM_OPTIONS);
  }
}

installPrograms(process.argv.includes('--for-tests') ? [JAVA, FFMPEG, CHROMIUM] : [JAVA, FFMPEG]);
installPackages();
run('npm', 'run', '--silent', 'models');
run('npm', 'run', '--silent', 'checker', '--workspace', 'app');
