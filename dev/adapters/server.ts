import { type CreateAdapters, createAdapters as release } from '@hemline/functions/adapters';
import { fixedForecaster } from './forecaster';
import { withSampleShop } from './shopRoute';

export const createAdapters: CreateAdapters = settings => ({
  ...release(settings),
  forecaster: fixedForecaster,
  shopRoute: withSampleShop(String(settings.sitesUrl)),
});
