import { searchCityCall } from '@hemline/domain';
import { loginCallable, RUNTIMES } from '../platform';

/** The list is public and this runs as the user types, so it does not read the profile. */
export const searchCity = loginCallable(searchCityCall, RUNTIMES.light, async ({ query }) => {
  const { searchCities } = await import('@hemline/engine/cities');
  return searchCities(query);
});
