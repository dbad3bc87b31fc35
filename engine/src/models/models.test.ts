import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sum } from 'd3-array';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadOnce } from './once';
import { MODELS_FOLDER, modelPath } from './paths';

test('the two try-on networks stay under 10 MB together', () => {
  const files = ['person-parser.onnx', 'garment-parts.onnx'];
  expect(sum(files, file => statSync(modelPath(file)).size)).toBeLessThan(10_000_000);
});

test('the operator’s folder replaces only the files that it holds', () => {
  const folder = mkdtempSync(join(tmpdir(), 'hemline-'));
  onTestFinished(() => {
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
  });
  writeFileSync(join(folder, 'u2netp.onnx'), '');
  vi.stubEnv('HEMLINE_MODELS_DIR', folder);

  expect(modelPath('u2netp.onnx')).toBe(join(folder, 'u2netp.onnx'));
  expect(modelPath('pose-detector.tflite')).toContain(join(MODELS_FOLDER, 'fetched'));
});

test('a model is loaded once, but again after a failure', async () => {
  const load = vi.fn().mockRejectedValueOnce(new Error('No memory')).mockResolvedValue('model');
  const model = loadOnce(load);
  await expect(model()).rejects.toThrow('No memory');
  expect(await Promise.all([model(), model()])).toEqual(['model', 'model']);
  expect(load).toHaveBeenCalledTimes(2);
});
