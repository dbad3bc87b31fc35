import { forecastCall, searchCityCall } from '@hemline/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { keyOf } from './cache/live';
import { useProfile } from './profile';

const FORECAST_LIFE_MS = 30 * 60_000;

/** For the profile's city, and cached for offline. The data is null where the server has none. */
export function useForecast() {
  const profile = useProfile().data;
  const place = profile?.city && { lat: profile.city.lat, lon: profile.city.lon };
  return useQuery({
    queryKey: [...keyOf('forecast', profile?.id ?? ''), place],
    queryFn: place ? () => call(forecastCall, place) : skipToken,
    staleTime: FORECAST_LIFE_MS,
    refetchInterval: FORECAST_LIFE_MS,
  });
}

export function useCitySearch(query: string) {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: query ? () => call(searchCityCall, { query }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
