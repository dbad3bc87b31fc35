import { CHART_MEASURES, LIMITS, Refusal, type FoundChart } from '@hemline/domain';
import { listingOf } from './listing';
import { readingsOf } from './readings';
import { isNote, tablesIn, type Grid } from './tables';

/** Above the limit on sizes, so that a chart past that limit is refused and not cut short. */
export const MOST_COLUMNS = 100;

/** The charts in a grid. `above` is any text that leads up to it, the nearest last. */
export function chartsIn(grid: Grid, above: string[] = []): FoundChart[] {
  const margin = Math.min(...grid.map(row => row.findIndex(Boolean)).filter(index => index >= 0));
  const rows = grid.map(row => row.slice(margin, margin + MOST_COLUMNS));
  const everyNote = rows.filter(isNote).map(row => row.at(0) ?? '');
  return tablesIn(rows).flatMap(({ columns, captions }) => {
    const listing = listingOf(columns);
    const leading = [...above, ...captions].reverse();
    const readings = listing ? readingsOf(listing, [...leading, ...everyNote]) : [];
    if (readings.length === 0) return [];
    const title =
      leading.find(text => text.length > 3 && text.length <= LIMITS.nameCharacters) ?? null;
    return [{ title, readings: [readings[0], ...readings.slice(1)] }];
  });
}

function isSameChart({ readings: [a] }: FoundChart, { readings: [b] }: FoundChart): boolean {
  const rounding = a.unit === b.unit ? 0 : 2;
  return (
    a.sizeChart.length === b.sizeChart.length &&
    a.sizeChart.every(
      (row, index) =>
        row.size === b.sizeChart[index].size &&
        CHART_MEASURES.every(
          measure => Math.abs((row[measure] ?? 0) - (b.sizeChart[index][measure] ?? 0)) <= rounding,
        ),
    )
  );
}

/** Shops print a chart once for each unit or screen width. The one in centimetres is kept. */
export function withoutRepeats(charts: FoundChart[]): FoundChart[] {
  const kept: FoundChart[] = [];
  for (const chart of charts) {
    const twin = kept.findIndex(other => isSameChart(other, chart));
    if (twin < 0) kept.push(chart);
    else if (kept[twin].readings[0].unit === 'in') kept[twin] = chart;
  }
  return kept;
}

export const isWithinLimit = ({ readings }: FoundChart): boolean =>
  readings[0].sizeChart.length <= LIMITS.sizeChartRows;

/** For a paste or a picture, where a chart is all that was asked for. */
export function requireCharts(charts: FoundChart[]): FoundChart[] {
  if (charts.length === 0) {
    throw new Refusal('no_chart', 'No sizes with a chest, waist, hips or length were found.');
  }
  if (!charts.every(isWithinLimit)) {
    throw new Refusal('chart_too_long', `A chart holds up to ${LIMITS.sizeChartRows} sizes.`);
  }
  return withoutRepeats(charts);
}
