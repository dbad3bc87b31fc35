import { dateOf, type Day, type Season } from '@hemline/domain';

export const MILD = 1.7;
export const JACKET_WEATHER = 2.2;

export const clampChill = (chill: number): number => Math.max(0, Math.min(4, chill));

/** On the scale of a piece's warmth: 0 from 28 °C up, 4 from freezing down. */
export const chillAt = (celsius: number): number => clampChill((28 - celsius) / 7);

export const SEASON_CHILL: Record<Season, number> = {
  summer: 0.5,
  spring: 1.8,
  autumn: 2.4,
  winter: 3.5,
};

const NORTHERN_MONTHS = [3.5, 3.4, 2.8, 2.2, 1.5, 0.8, 0.5, 0.5, 1.3, 2.3, 3, 3.4];
const TROPICS_LATITUDE = 23.5;

/** A rough guess, for a day that has no forecast. */
export function usualChill(day: Day, latitude: number): number {
  if (Math.abs(latitude) < TROPICS_LATITUDE) return SEASON_CHILL.summer;
  return NORTHERN_MONTHS[(dateOf(day).getMonth() + (latitude < 0 ? 6 : 0)) % 12];
}

/** The seasons whose clothes suit a chill. */
export function seasonsFor(chill: number): Season[] {
  if (chill < 1) return ['summer'];
  if (chill < 2.3) return ['spring', 'autumn'];
  return chill < 3.2 ? ['autumn', 'winter'] : ['winter'];
}
