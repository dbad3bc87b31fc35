import { type CreateAdapters, createAdapters as release } from '@hemline/functions/adapters';
import { fixedForecaster } from './forecaster';
import { localVerifier } from './receipts';
import { withSampleShop } from './shopRoute';

export const createAdapters: CreateAdapters = settings => ({
  ...release(settings),
  forecaster: fixedForecaster,
  receiptVerifier: localVerifier,
  shopRoute: withSampleShop(String(settings.sitesUrl)),
});
