// The bundler resolves these two from the settings: see settings/index.js.

declare module '@settings/app' {
  const values: unknown;
  export default values;
}

declare module '@adapters/app' {
  export const adapters: import('./adapters').AppAdapters;
}
