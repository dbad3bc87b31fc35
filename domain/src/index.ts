export * from './body/measures';
export * from './fit/drawnFit';
export * from './fit/ease';
export * from './garment/corrections';
export * from './garment/vocabulary';
export * from './limits';
export * from './photo/checks';
export * from './refusal';
