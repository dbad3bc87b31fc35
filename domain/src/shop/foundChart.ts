import { z } from 'zod';
import { lengthUnitSchema } from '../body/lengths';
import { chartKindSchema, sizeChartSchema } from '../size/chart';

/** One way to understand a chart's numbers. They are in cm here, whichever `unit` the shop used. */
const chartReadingSchema = z.object({
  sizeChart: sizeChartSchema,
  chartKind: chartKindSchema,
  unit: lengthUnitSchema,
});
export type ChartReading = z.infer<typeof chartReadingSchema>;

export const foundChartSchema = z.object({
  /** The heading above it, which tells one of a shop's charts from another. */
  title: z.string().nullable(),
  /** The likeliest first. Where there are several, the shopper is asked. */
  readings: z.tuple([chartReadingSchema], chartReadingSchema),
});
export type FoundChart = z.infer<typeof foundChartSchema>;
