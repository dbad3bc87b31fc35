import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';
import { compilePoseNetworks } from '../pose/compile';
import type { PoseNetworks } from '../pose/networks';
import { loadOnce } from './once';
import { modelPath } from './paths';
import { timeInference } from './timing';

const nodeRequire = createRequire(import.meta.url);

/** The little of a web worker that LiteRT needs in order to load. */
function workerGlobals() {
  // Its start-up chatter would otherwise be logged as errors; real failures throw.
  const self: Record<string, unknown> = { Module: { printErr: () => undefined } };
  return {
    self,
    importScripts(path: string) {
      const source = `${readFileSync(path, 'utf8')}\nreturn ModuleFactory;`;
      const script = compileFunction(source, ['require', '__dirname'], { filename: path });
      self.ModuleFactory = Reflect.apply(script, undefined, [nodeRequire, dirname(path)]);
    },
  };
}

/** LiteRT always looks for a GPU as it loads, and logs a stack trace on finding none. */
function muteGpuWarning(): () => void {
  const log = globalThis.console;
  const warn = log.warn.bind(log);
  log.warn = (...parts: unknown[]) => {
    if (!String(parts[0]).includes('WebGPU')) warn(...parts);
  };
  return () => (log.warn = warn);
}

async function startRuntime(): Promise<void> {
  const missing = Object.entries(workerGlobals()).filter(([name]) => !(name in globalThis));
  Object.assign(globalThis, Object.fromEntries(missing));
  const unmute = muteGpuWarning();
  try {
    await loadLiteRt(join(dirname(nodeRequire.resolve('@litertjs/core/package.json')), 'wasm'));
  } finally {
    unmute();
    for (const [name] of missing) Reflect.deleteProperty(globalThis, name);
  }
}

const loadRuntime = loadOnce(startRuntime);

export const poseNetworks = loadOnce(async (): Promise<PoseNetworks> => {
  const [detector, landmarks] = await Promise.all([
    readFile(modelPath('pose-detector.tflite')),
    readFile(modelPath('pose-landmarks-full.tflite')),
    loadRuntime(),
  ]);
  const networks = await compilePoseNetworks({ detector, landmarks });
  return {
    detect: view => timeInference(() => networks.detect(view)),
    locate: view => timeInference(() => networks.locate(view)),
  };
});
