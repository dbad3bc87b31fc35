import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import type { Picture } from '../raster/raster';
import type { PoseNetworks } from './networks';

/** Compiles the two .tflite files. The platform must have called `loadLiteRt` first. */
export async function compilePoseNetworks(files: {
  detector: Uint8Array;
  landmarks: Uint8Array;
}): Promise<PoseNetworks> {
  const detector = await loadAndCompile(files.detector, { accelerator: 'wasm' });
  const locator = await loadAndCompile(files.landmarks, { accelerator: 'wasm' });
  return {
    async detect(view) {
      const [boxes, logits] = await run(detector, view, { black: -1, outputs: 2 });
      return { boxes, logits };
    },
    async locate(view) {
      const [landmarks, flag, matteLogits] = await run(locator, view, { black: 0, outputs: 3 });
      return { landmarks, confidence: flag[0], matteLogits };
    },
  };
}

/** Feeds RGB scaled from `black` to 1, and reads the first few outputs. */
async function run(
  model: CompiledModel,
  { width, height, data }: Picture,
  { black, outputs }: { black: number; outputs: number },
): Promise<Float32Array[]> {
  const values = new Float32Array(width * height * 3);
  for (let from = 0, to = 0; from < data.length; from += 4) {
    const gain = ((1 - black) * data[from + 3]) / 255 ** 2;
    values[to++] = black + data[from] * gain;
    values[to++] = black + data[from + 1] * gain;
    values[to++] = black + data[from + 2] * gain;
  }
  const input = new Tensor(values, [1, height, width, 3]);
  const results = await model.run(input).finally(() => input.delete());
  const read = results.slice(0, outputs).map(result => new Float32Array(result.toTypedArray()));
  for (const result of results) result.delete();
  return read;
}
