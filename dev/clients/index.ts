export * from './admin';
export * from './requests';
export * from './shopper';
export * from './planting';
