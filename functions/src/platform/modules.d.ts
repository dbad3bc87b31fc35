// The bundler resolves these two from the settings: see settings/index.js.

declare module '@settings/server' {
  const values: unknown;
  export default values;
}

declare module '@adapters/server' {
  export const createAdapters: import('./adapters').CreateAdapters;
}
