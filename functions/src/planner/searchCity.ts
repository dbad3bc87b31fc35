import { searchCityCall } from '@hemline/domain';
import { callable, RUNTIMES } from '../platform';

export const searchCity = callable(searchCityCall, RUNTIMES.light, async ({ query }) => {
  const { searchCities } = await import('@hemline/engine/cities');
  return searchCities(query);
});
