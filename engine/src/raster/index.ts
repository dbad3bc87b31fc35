export * from './blur';
export * from './box';
export * from './codec';
export * from './distance';
export * from './islands';
export * from './raster';
export * from './sample';
