import type * as native from './device';

export const deviceDetails: typeof native.deviceDetails = () => ({
  model: 'Browser',
  system: navigator.userAgent,
  app: 'Preview',
});
