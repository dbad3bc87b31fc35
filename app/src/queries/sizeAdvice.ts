import {
  advisedSize,
  adviseSize,
  brandFits,
  brandOffset,
  type ChartFit,
  chartFit,
  type Garment,
  type SizeAdvice,
} from '@hemline/domain';
import { liveList, useLive } from './cache/live';
import { useMeasurements } from './measurements';

const liveBrandFits = liveList(brandFits);

/** The size to choose, and the fit of the selected size, else the bought one, else the advised. */
export function useSizeAdvice(
  garment: Garment,
  selectedSize?: string,
): { advice: SizeAdvice; fit: ChartFit | null } {
  const body = useMeasurements().data ?? null;
  const offset = brandOffset(useLive(liveBrandFits).data ?? [], garment.brand);
  const advice = adviseSize(garment, body, offset);
  const size = selectedSize ?? garment.boughtSize ?? advisedSize(advice);
  return { advice, fit: chartFit(garment, body, size) };
}
