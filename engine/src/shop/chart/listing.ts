import { CHART_MEASURES, type ChartKind, type ChartMeasure } from '@hemline/domain';
import { greatest, groups, max, mean, range, sort } from 'd3-array';
import { amountOf, type Amount } from './amounts';
import { isMeasure, isTaille, isUnit, kindsIn, topicOf, unitOf, type Topic } from './headings';
import { isLetterSize, sizeName } from './sizeNames';
import type { Column } from './tables';

export interface Series {
  measure: ChartMeasure;
  /** What its heading says is measured. */
  kind: ChartKind | null;
  /** One for each size. */
  amounts: (Amount | null)[];
}

/** A chart's numbers as they are printed, before their unit and kind are settled. */
export interface Listing {
  sizes: string[];
  series: Series[];
  /** Everything that the chart measures, used or not. */
  topics: Topic[];
}

type Topical = Column & { topic: Topic | null };

/** Blank, or the last row of a spreadsheet. */
const NO_SIZE = /^(?:totals?|sum|average|tolerance)?$/i;

const shareOf = (cells: string[], holds: (cell: string) => unknown) =>
  mean(cells, cell => Number(Boolean(holds(cell)))) ?? 0;

/** One text that runs down the side of the whole table. */
const isLegend = (cells: string[]) =>
  cells.length > 2 && new Set(cells).size === 1 && !amountOf(cells[0]) && !isUnit(cells[0]);

function withTopics(columns: Column[]): Topical[] {
  const topical = columns
    .filter(({ cells }) => cells.some(Boolean) && !isLegend(cells))
    .map(column => ({ ...column, topic: column.headings.map(topicOf).findLast(Boolean) ?? null }));
  return topical.map((column, index) => {
    const { headings, cells, topic } = column;
    if (shareOf(cells, isLetterSize) > 0.5) return { ...column, topic: 'size' };
    if (index > 0 && headings.some(isTaille)) return { ...column, topic: 'waistCm' };
    // "Sleeve" above "Length" is one heading on two lines.
    const whole = topicOf(headings.join(' '));
    return isMeasure(topic) && (whole === 'cut' || whole === 'other')
      ? { ...column, topic: whole }
      : column;
  });
}

/** Letters are what shops mostly sell by. A row without one takes its name from the next column. */
function namesOf(columns: Topical[]): string[] {
  const naming = columns.filter(({ topic }, index) => topic === 'size' || (index === 0 && !topic));
  // Jeans are named after their waist.
  if (naming.length === 0 && columns.length > 1 && columns[0].topic === 'waistCm')
    return columns[0].cells.map(sizeName);
  const ranked = sort(naming, ({ cells }) => shareOf(cells, isLetterSize) < 0.4);
  return range(columns[0].cells.length).map(row =>
    sizeName(ranked.find(({ cells }) => /[\p{L}\p{N}]/u.test(cells[row]))?.cells[row] ?? ''),
  );
}

function seriesOf(columns: Topical[]): Series[] {
  const rowUnits = columns.find(({ cells }) => shareOf(cells, isUnit) > 0.5)?.cells.map(unitOf);
  return columns.flatMap(({ topic, headings, cells }) => {
    if (!isMeasure(topic)) return [];
    const unit = headings.map(unitOf).findLast(Boolean);
    const amounts = cells.map((cell, row) => {
      const amount = amountOf(cell);
      return amount?.value
        ? { ...amount, unit: amount.unit ?? unit ?? rowUnits?.[row] ?? null }
        : null;
    });
    const kind = topic === 'lengthCm' ? null : (kindsIn(headings.join(' ')).at(0) ?? null);
    return amounts.some(Boolean) ? [{ measure: topic, kind, amounts }] : [];
  });
}

/** The garment's own measures say more than the body's, and centimetres are finer than inches. */
function onePerMeasure(all: Series[]): Series[] {
  const hasGarment = all.some(
    ({ kind, measure }) =>
      kind !== 'body' &&
      (kind !== null || all.some(other => other.measure === measure && other.kind === 'body')),
  );
  const usable = all.filter(({ kind }) => !hasGarment || kind !== 'body');
  return CHART_MEASURES.flatMap(measure => {
    const rivals = usable.filter(series => series.measure === measure);
    const largest = ({ amounts }: Series) => max(amounts, amount => amount?.value) ?? 0;
    return rivals.find(series => largest(series) > 0.6 * (max(rivals, largest) ?? 0)) ?? [];
  });
}

/** A size that spans several rows covers the range between them. */
function spanOf(amounts: (Amount | null)[]): Amount | null {
  const given = amounts.filter(amount => amount !== null);
  const upper = greatest(given, ({ value }) => value);
  if (!upper) return null;
  const isLower = ({ value }: Amount) => value < upper.value && value > 0.6 * upper.value;
  return { ...upper, isRange: upper.isRange || given.some(isLower) };
}

export function listingOf(table: Column[]): Listing | null {
  const columns = withTopics(table);
  const series = onePerMeasure(seriesOf(columns));
  if (series.length === 0) return null;
  const names = namesOf(columns);
  const rows = range(names.length).filter(
    row => !NO_SIZE.test(names[row]) && series.some(({ amounts }) => amounts[row]),
  );
  const sizes = groups(rows, row => names[row]);
  if (sizes.length === 0) return null;
  return {
    sizes: sizes.map(([name]) => name),
    series: series.map(({ amounts, ...rest }) => ({
      ...rest,
      amounts: sizes.map(([, spanned]) => spanOf(spanned.map(row => amounts[row]))),
    })),
    topics: columns.flatMap(({ topic }) => topic ?? []),
  };
}
