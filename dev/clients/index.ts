export * from './admin';
export * from './requests';
export * from './shopper';
