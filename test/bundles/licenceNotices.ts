import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findPackageDirectory, readPackageJson } from './packages';

/** The photo checker's page embeds these, so no source map of the app lists them. */
const CHECKER_PACKAGES = ['@litertjs/core', '@litertjs/wasm-utils', '@mediapipe/pose'];

/** Removes hard line breaks within paragraphs, so that the text wraps to any screen width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function readLicenceText(packageDirectory: string): string {
  const texts = readdirSync(packageDirectory)
    .filter(file => /^licen[cs]e/i.test(file))
    .map(file => readFileSync(path.join(packageDirectory, file), 'utf8'));
  if (texts.length > 0) return texts.join('\n\n');

  // Packages published from a monorepo often omit its licence file.
  const { name, license } = readPackageJson(packageDirectory);
  if (/^(@react-native\/|metro)/.test(name))
    return readLicenceText(findPackageDirectory('react-native'));
  if (/^@?expo/.test(name)) return readLicenceText(findPackageDirectory('expo'));
  if (license === 'Apache-2.0') {
    return readFileSync(path.join(import.meta.dirname, 'Apache-2.0.txt'), 'utf8');
  }
  throw new Error(`Package ${name} (${license}) has no licence file in ${packageDirectory}.`);
}

/** The data of the Licences screen. Packages with an identical licence text share one copy. */
export function buildLicenceNotices(packageDirectories: string[]) {
  const directories = [...packageDirectories, ...CHECKER_PACKAGES.map(findPackageDirectory)];
  const directoriesByName = new Map(
    directories.map(directory => [readPackageJson(directory).name, directory]),
  );
  const texts = [];
  const packages = [...directoriesByName.keys()].sort().map(name => {
    const directory = directoriesByName.get(name);
    const text = unwrapParagraphs(readLicenceText(directory));
    if (!texts.includes(text)) texts.push(text);
    return { name, licence: readPackageJson(directory).license, textIndex: texts.indexOf(text) };
  });
  return { packages, texts };
}
