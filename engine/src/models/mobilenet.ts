import { readFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d, tidy, type io } from '@tensorflow/tfjs-core';
import { loadOnce, startInTurn } from './once';
import { modelPath } from './paths';
import { timeInference } from './timing';

export const MOBILENET_SIDE = 224;

const BACKBONE =
  'StatefulPartitionedCall/sequential/keras_layer/StatefulPartitionedCall/StatefulPartitionedCall/StatefulPartitionedCall/predict/MobilenetV2';

const LAYERS = {
  /** 14 × 14 cells of features that answer to parts, such as a collar or a pocket. */
  parts: `${BACKBONE}/expanded_conv_12/add`,
  /** 7 × 7 cells of features that answer to whole objects. */
  objects: `${BACKBONE}/expanded_conv_15/add`,
  /** The last features, averaged over the picture. */
  pooled: `${BACKBONE}/Logits/AvgPool`,
  /** The chances of drawing, hentai, neutral, porn and sexy. */
  classes: 'Identity',
};

const loadNetwork = loadOnce(async () => {
  const [graph, weights] = await Promise.all([
    readFile(modelPath('mobilenet-graph.json'), 'utf8'),
    readFile(modelPath('mobilenet-weights.bin')),
    startInTurn(() => setBackend('wasm')),
  ]);
  return loadGraphModelSync([JSON.parse(graph) as io.ModelJSON, new Uint8Array(weights).buffer]);
});

/** Takes the RGB bytes of a square of `MOBILENET_SIDE`, and gives each layer with channels last. */
export async function runMobilenet(
  rgb: Uint8Array,
  layers: (keyof typeof LAYERS)[],
): Promise<Float32Array[]> {
  const network = await loadNetwork();
  const input = new Float32Array(rgb).map(value => value / 255);
  const names = layers.map(layer => LAYERS[layer]);
  return timeInference(() =>
    tidy(() => {
      const batch = tensor4d(input, [1, MOBILENET_SIDE, MOBILENET_SIDE, 3]);
      return [network.execute(batch, names)].flat().map(output => output.dataSync<'float32'>());
    }),
  );
}
