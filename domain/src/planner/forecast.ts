import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { defineCollection, instantSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { LIMITS } from '../limits';

const placeSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

const cityMatchSchema = z.object({
  ...placeSchema.shape,
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
});
export type CityMatch = z.infer<typeof cityMatchSchema>;

export const searchCityCall = defineCall(
  'searchCity',
  z.strictObject({ query: z.string().max(LIMITS.nameCharacters) }),
  z.array(cityMatchSchema),
);

const weatherSchema = z.object({
  date: daySchema,
  icon: z.enum(['sun', 'partCloud', 'cloud', 'fog', 'rain', 'storm', 'snow']).catch('cloud'),
  minC: z.number(),
  maxC: z.number(),
  /** In per cent. */
  rainChance: z.number(),
});
export type Weather = z.infer<typeof weatherSchema>;

/** A source of weather, supplied by the server's adapters. */
export interface Forecaster {
  /** One entry a day, from the user's `today` for as far ahead as it knows. */
  daily: (place: Place, today: Day) => Promise<Weather[]>;
}

const forecastDaySchema = weatherSchema.extend({
  /** What yesterday's forecast said for the same date; null where none was kept. */
  expectedMaxC: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

/** Answers null where the server has no forecaster. */
export const forecastCall = defineCall(
  'forecast',
  placeSchema,
  z.array(forecastDaySchema).nullable(),
);

/** Server only: a city's forecast as it stood on one day, shared by all who plan there. */
export const forecastSnapshots = defineCollection(
  'forecastSnapshots',
  z.object({ id: z.string(), days: z.array(weatherSchema), expiresAt: instantSchema }),
);

export function snapshotIdFor({ lat, lon }: Place, takenOn: Day): string {
  return `${lat.toFixed(2)}_${lon.toFixed(2)}_${takenOn}`;
}
