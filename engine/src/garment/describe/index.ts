export { describeGarment, type GarmentDescription } from './describeGarment';
export { similarity, strictEmbedding } from './embedding';
export type { Hints } from './recognise';
