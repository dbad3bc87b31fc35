export * from './callable';
export * from './documents';
export * from './profiles';
export * from './queues';
export * from './rates';
export * from './refusals';
export * from './runtimes';
export * from './settings';
