import { readFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d, tidy, type io } from '@tensorflow/tfjs-core';
import { loadOnce, startInTurn } from './once';
import { modelPath } from './paths';
import { timeInference } from './timing';

export const MOBILENET_SIDE = 224;

const loadNetwork = loadOnce(async () => {
  const [graph, weights] = await Promise.all([
    readFile(modelPath('mobilenet-graph.json'), 'utf8'),
    readFile(modelPath('mobilenet-weights.bin')),
    startInTurn(() => setBackend('wasm')),
  ]);
  return loadGraphModelSync([JSON.parse(graph) as io.ModelJSON, new Uint8Array(weights).buffer]);
});

/**
 * `rgb` is a square of `MOBILENET_SIDE`. Returns the probabilities of the classes drawing, hentai,
 * neutral, porn and sexy.
 */
export async function runMobilenet(rgb: Uint8Array): Promise<Float32Array> {
  const network = await loadNetwork();
  const input = new Float32Array(rgb).map(value => value / 255);
  return timeInference(() =>
    tidy(() => {
      const batch = tensor4d(input, [1, MOBILENET_SIDE, MOBILENET_SIDE, 3]);
      const [probabilities] = [network.execute(batch)].flat();
      return probabilities.dataSync<'float32'>();
    }),
  );
}
