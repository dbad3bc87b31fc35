export * from './admin';
export * from './night';
export * from './requests';
export * from './shopper';
export * from './planting';
