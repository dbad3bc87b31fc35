import {
  advisedSize,
  adviseSize,
  brandFits,
  chartFit,
  findBrandFit,
  type Garment,
  type SizedGarment,
} from '@hemline/domain';
import { liveList, useLive } from './cache/live';
import { useMeasurements } from './measurements';

const liveBrandFits = liveList(brandFits);

/** A garment, or a shop's product that is not saved yet. */
export type AdvisedPiece = SizedGarment & Pick<Garment, 'brand' | 'boughtSize'>;

/** The size to choose, and the fit of the selected size, else the bought one, else the advised. */
export function useSizeAdvice(piece: AdvisedPiece, selectedSize?: string) {
  const body = useMeasurements().data ?? null;
  const brandFit = findBrandFit(useLive(liveBrandFits).data ?? [], piece.brand);
  const advice = adviseSize(piece, body, brandFit?.offset ?? 0);
  const advisedFit = chartFit(piece, body, advisedSize(advice));
  return {
    advice,
    advisedFit,
    fit: chartFit(piece, body, selectedSize ?? piece.boughtSize) ?? advisedFit,
    brandFit,
    isEstimated: body?.source === 'estimated',
  };
}
