export * from './colours';
export * from './metrics';
export * from './scheme';
export * from './ThemeProvider';
export * from './type';
