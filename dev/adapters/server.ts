import { type CreateAdapters, createAdapters as release } from '@hemline/functions/adapters';

export const createAdapters: CreateAdapters = settings => ({
  ...release(settings),
});
