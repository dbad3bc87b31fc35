// Builds the photo checker as one HTML file, which the app's bundlers take as an asset.
import { modelPath } from '@hemline/engine/models';
import { build, transform } from 'esbuild';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const PAGE = path.join(import.meta.dirname, '../build/checker/photo-checker.html');

/** The page can load nothing and send nothing, so the photo cannot leave through it. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; img-src data:";

/** The build without relaxed SIMD, which iOS lacks. */
const runtime = (extension: string) =>
  createRequire(import.meta.url).resolve(
    `@litertjs/core/wasm/litert_wasm_compat_internal.${extension}`,
  );

const forPhones = { minify: true, target: ['safari16.4', 'chrome97'] };
const loader = await transform(await readFile(runtime('js')), forPhones);
const { outputFiles } = await build({
  ...forPhones,
  entryPoints: [path.join(import.meta.dirname, 'page.ts')],
  alias: {
    'embedded:runtime': runtime('wasm'),
    'embedded:detector': modelPath('pose-detector.tflite'),
    'embedded:landmarks': modelPath('pose-landmarks-full.tflite'),
  },
  loader: { '.wasm': 'binary', '.tflite': 'binary' },
  bundle: true,
  write: false,
});

const scripts = [loader.code, ...outputFiles.map(file => file.text)];
await mkdir(path.dirname(PAGE), { recursive: true });
await writeFile(PAGE, [
  '<!doctype html><meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
  ...scripts.map(script => `<script>${script}</script>`),
]);
