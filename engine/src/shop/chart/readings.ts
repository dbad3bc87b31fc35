import { CHART_BOUNDS_CM, lengthCm, roundToTenth } from '@hemline/domain';
import type { ChartKind, ChartMeasure, ChartReading, SizeRow } from '@hemline/domain';
import { mean, median, sort, sum } from 'd3-array';
import type { Amount } from './amounts';
import { kindsIn, unitOf, type Unit } from './headings';
import type { Listing, Series } from './listing';
import { letterRank } from './sizeNames';

/** A guess at the unit of the numbers that state none, and at which girths are flat widths. */
interface Guess {
  unit: Unit;
  flat: Series[];
}

/** An adult's size M in cm, and how far charts stray from it, as a share. */
const USUAL: Record<ChartMeasure, { cm: number; spread: number }> = {
  chestCm: { cm: 100, spread: 0.13 },
  waistCm: { cm: 79, spread: 0.16 },
  hipsCm: { cm: 101, spread: 0.11 },
  lengthCm: { cm: 74, spread: 0.33 },
};
const GROWTH_PER_SIZE = 1.055;

/** Guesses whose oddness is this near the best one's are put to the shopper. */
const CLOSE = 4;
/** For each measure. Beyond it the numbers are not those of clothes. */
const ABSURD = 36;

const girthsIn = ({ series }: Listing) => series.filter(({ measure }) => measure !== 'lengthCm');
const centimetres = (amount: Amount, guess: Guess) =>
  lengthCm(amount.value, amount.unit ?? guess.unit);

function listsRanges(listing: Listing): boolean {
  const amounts = girthsIn(listing).flatMap(series => series.amounts);
  // An elastic waist alone is a range on a garment's chart too.
  return (mean(amounts, amount => (amount ? Number(amount.isRange) : null)) ?? 0) > 0.5;
}

/** How unlike real clothes a guess makes the chart: a sum of squared spreads. */
function oddness({ sizes, series }: Listing, guess: Guess): number {
  const ranks = sizes.map(letterRank);
  const vagueness = ranks.includes(null) ? 1.3 : 1;
  return sum(series, one => {
    const { cm, spread } = USUAL[one.measure];
    const times = guess.flat.includes(one) ? 2 : 1;
    const stray = median(
      one.amounts,
      (amount, row) =>
        amount &&
        Math.log(
          (times * centimetres(amount, guess)) / (cm * GROWTH_PER_SIZE ** (ranks[row] ?? 0)),
        ),
    );
    return ((stray ?? 0) / (spread * vagueness)) ** 2;
  });
}

function likelyGuesses(listing: Listing, notes: string[]): Guess[] {
  const girths = girthsIn(listing);
  const headedFlat = girths.filter(({ kind }) => kind === 'flat');
  const isSaidFlat = headedFlat.length > 0 || notes.flatMap(kindsIn).includes('flat');
  const isUnlikelyFlat =
    listsRanges(listing) ||
    listing.topics.includes('wearer') ||
    girths.some(({ kind }) => kind === 'body');
  const stated = listing.series.flatMap(({ amounts }) =>
    amounts.flatMap(amount => (amount ? [amount.unit] : [])),
  );
  const saidUnit = [...stated, ...notes.map(unitOf)].find(Boolean);

  const againstWording = ({ unit, flat }: Guess) => {
    const ofUnit = saidUnit && unit !== saidUnit ? 3 * CLOSE : 0;
    if (flat.length === 0) return ofUnit + (isSaidFlat ? 1.5 * CLOSE : 0);
    return ofUnit + (isSaidFlat ? 0 : 1) + (isUnlikelyFlat ? 1.5 * CLOSE : 0);
  };
  const units: Unit[] = stated.includes(null) ? ['cm', 'in', 'mm'] : [saidUnit ?? 'cm'];
  const flats = new Map([[], headedFlat, girths].map(flat => [flat.length, flat]));
  const guesses = units
    .flatMap(unit => [...flats.values()].map(flat => ({ unit, flat })))
    .filter(guess => oddness(listing, guess) < ABSURD * listing.series.length)
    .map(guess => ({ ...guess, cost: oddness(listing, guess) + againstWording(guess) }));
  const ranked = sort(guesses, ({ cost }) => cost);
  return ranked.filter(({ cost }) => cost < ranked[0].cost + CLOSE);
}

/** Whether whole girths go round the garment or the body: both where the chart does not show. */
function roundKinds(listing: Listing, notes: string[]): ChartKind[] {
  for (const said of [listing.series.map(({ kind }) => kind), ...notes.map(kindsIn)]) {
    if (said.includes('body') !== said.includes('garment'))
      return [said.includes('body') ? 'body' : 'garment'];
  }
  const { topics } = listing;
  if (listsRanges(listing)) return ['body'];
  if (topics.includes('lengthCm')) return ['garment'];
  const leansToBody =
    !topics.includes('cut') && (topics.includes('hipsCm') || topics.includes('wearer'));
  return leansToBody ? ['body', 'garment'] : ['garment', 'body'];
}

function rowsOf({ sizes, series }: Listing, guess: Guess, doubled: Series[]): SizeRow[] {
  return sizes.map((size, index) => {
    const row: SizeRow = { size };
    for (const one of series) {
      const amount = one.amounts[index];
      const cm = amount ? centimetres(amount, guess) * (doubled.includes(one) ? 2 : 1) : 0;
      if (cm >= CHART_BOUNDS_CM.min && cm <= CHART_BOUNDS_CM.max)
        row[one.measure] = roundToTenth(cm);
    }
    return row;
  });
}

/** Every sensible way to understand a listing, the likeliest first. The nearest note comes first. */
export function readingsOf(listing: Listing, notes: string[]): ChartReading[] {
  return likelyGuesses(listing, notes).flatMap((guess): ChartReading[] => {
    const unit = guess.unit === 'in' ? 'in' : 'cm';
    if (guess.flat.length === 0) {
      const sizeChart = rowsOf(listing, guess, []);
      return roundKinds(listing, notes).map(chartKind => ({ unit, chartKind, sizeChart }));
    }
    const isAllFlat = guess.flat.length === girthsIn(listing).length;
    const sizeChart = rowsOf(listing, guess, isAllFlat ? [] : guess.flat);
    return [{ unit, chartKind: isAllFlat ? 'flat' : 'garment', sizeChart }];
  });
}
