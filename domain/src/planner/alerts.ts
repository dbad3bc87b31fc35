import { type Day, shiftDay } from '../calendar/days';
import type { Garment } from '../garment/garment';
import { areSamePieces } from '../outfit/outfit';
import type { ForecastDay, Weather } from './forecast';
import type { PlanEntry } from './planEntry';

const RAIN_FROM_PER_CENT = 50;
const COOLER_BY_C = 4;
const REPEAT_DAYS_BEFORE = [1, 2, 3];

export type Alert =
  | { kind: 'rain'; rainChance: number }
  | { kind: 'cooler'; maxC: number; expectedMaxC: number }
  | { kind: 'repeat'; wornOn: Day; daysBefore: number };

interface PlannedOutfit {
  id: string;
  pieces: Pick<Garment, 'id' | 'category'>[];
}

export const isRainLikely = ({ rainChance }: Weather): boolean => rainChance >= RAIN_FROM_PER_CENT;

function rainAlert(weather: Weather, { pieces }: PlannedOutfit): Alert[] {
  const covered = pieces.some(({ category }) => category === 'jacket');
  return isRainLikely(weather) && !covered
    ? [{ kind: 'rain', rainChance: weather.rainChance }]
    : [];
}

function coolerAlert({ maxC, expectedMaxC }: ForecastDay): Alert[] {
  if (expectedMaxC === null) return [];
  // In tenths, since 16.4 − 12.4 is below 4 in floating point.
  const cooler = Math.round((expectedMaxC - maxC) * 10) >= COOLER_BY_C * 10;
  return cooler ? [{ kind: 'cooler', maxC, expectedMaxC }] : [];
}

/** The same pieces saved under another name are the same outfit to anyone who sees them. */
function repeatAlert(date: Day, outfit: PlannedOutfit, entries: PlanEntry[]): Alert[] {
  const ids = outfit.pieces.map(({ id }) => id);
  const wearings = entries.filter(
    ({ worn, outfitId, wornItemIds }) =>
      worn && (outfitId === outfit.id || areSamePieces(wornItemIds, ids)),
  );
  for (const daysBefore of REPEAT_DAYS_BEFORE) {
    const wornOn = shiftDay(date, -daysBefore);
    if (wearings.some(entry => entry.date === wornOn))
      return [{ kind: 'repeat', wornOn, daysBefore }];
  }
  return [];
}

export function alertsFor(
  { date, weather, outfit }: { date: Day; weather?: ForecastDay; outfit?: PlannedOutfit },
  entries: PlanEntry[],
): Alert[] {
  return [
    ...(weather && outfit ? rainAlert(weather, outfit) : []),
    ...(weather ? coolerAlert(weather) : []),
    ...(outfit ? repeatAlert(date, outfit, entries) : []),
  ];
}
