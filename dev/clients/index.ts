export * from './admin';
export * from './garmentCopies';
export * from './night';
export * from './requests';
export * from './sampleGarments';
export * from './shopper';
export * from './planting';
