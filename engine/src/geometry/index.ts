export * from './curve';
export * from './path';
export * from './point';
export * from './scalar';
export * from './spline';
