export { analyseGarment, analyseMasked } from './analyse';
export type { AnalysisOptions, GarmentAnalysis } from './analyse';
export * from './describe';
export { applyHandles, handlesOf } from './handles';
export { packReading, unpackReading } from './pack';
export { placementOf } from './placement';
export * from './reading';
