import { orderedSizes, type ChartReading, type FoundChart } from '@hemline/domain';

const inFull = (reading: ChartReading) => ({
  chartKind: reading.chartKind,
  sizeChart: orderedSizes(reading),
  listedIn: reading.unit,
});

/** The likeliest chart, with every other way to read it and any other chart that was found. */
export function chartOutput([first, ...others]: FoundChart[]) {
  if (!first) return { sizeChart: [] };
  const [likeliest, ...alternatives] = first.readings;
  return {
    ...inFull(likeliest),
    ...(alternatives.length > 0 && { ambiguous: true, alternatives: alternatives.map(inFull) }),
    ...(others.length > 0 && {
      otherCharts: others.map(({ title, readings }) => ({ title, ...inFull(readings[0]) })),
    }),
  };
}
