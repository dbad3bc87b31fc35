export * from './addresses';
export * from './controls';
export * from './launch';
