export * from './point';
export * from './scalar';
