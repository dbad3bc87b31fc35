export { MODELS_FOLDER, modelPath } from './paths';
export { inferenceMs } from './timing';
