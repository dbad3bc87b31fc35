export { colourName } from './colourNames';
export { describeGarment, type GarmentDescription } from './describeGarment';
export { similarity } from './embedding';
export type { Hints } from './recognise';
