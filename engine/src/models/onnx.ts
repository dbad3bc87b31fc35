import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { loadOnce } from './once';
import { modelPath } from './paths';
import { timeInference } from './timing';

/** Floats in row-major order; a picture's `dims` are batch, channels, height and width. */
export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

/** Beyond this, small networks spend more time meeting than computing. */
const MAX_THREADS = 4;

async function createSession(file: string, externalFiles: string[]) {
  // The native library reads this once, as it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = await import('onnxruntime-node');
  const externalData = await Promise.all(
    externalFiles.map(async path => ({ path, data: await readFile(modelPath(path)) })),
  );
  const session = await runtime.InferenceSession.create(modelPath(file), {
    externalData,
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
    // A memory pattern would add a second copy of the activations to the session's arena.
    enableMemPattern: false,
    // Idle threads would otherwise spin on the cores that the next stage needs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return { runtime, session };
}

/**
 * A network as a function from its first input to its first output, loaded on first use.
 * `externalFiles` hold tensors that `file` refers to.
 */
export function onnxNetwork(
  file: string,
  externalFiles: string[] = [],
): (input: Tensor) => Promise<Tensor> {
  const load = loadOnce(() => createSession(file, externalFiles));

  return async ({ data, dims }) => {
    const { runtime, session } = await load();
    const [inputName] = session.inputNames;
    const [outputName] = session.outputNames;
    const feeds = { [inputName]: new runtime.Tensor('float32', data, dims) };
    const { [outputName]: output } = await timeInference(() => session.run(feeds, [outputName]));
    return { data: output.data as Float32Array, dims: output.dims };
  };
}
