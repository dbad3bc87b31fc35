import {
  type DrawnFit,
  garmentCompanions,
  girthsOf,
  Refusal,
  type SizeToDraw,
  type TryOn,
} from '@hemline/domain';
import { readUpload } from '../media/uploads';
import { adapters, requireOwn } from '../platform';
import type { PlannedPicture, TryOnPlan } from './plan';

async function loadReading(profileId: string, garmentId: string) {
  const { readingPath } = await requireOwn(garmentCompanions, profileId, garmentId);
  const packed = await adapters.mediaStore.read(readingPath);
  if (!packed) throw new Refusal('garment_changed', 'The garment changed during the try-on.');
  const { unpackReading } = await import('@hemline/engine/garment');
  return unpackReading(packed);
}

async function openRoom(tryOn: TryOn, { body }: TryOnPlan) {
  const photo = await readUpload(tryOn, 'referencePhoto');
  const { openFittingRoom } = await import('@hemline/engine/render');
  return openFittingRoom(photo, body ? { ...body, heightCm: body.heightCm ?? undefined } : {});
}

/** Records which of a fit's values the size chart supports. */
function addChartCoverage(fit: DrawnFit, size: SizeToDraw = {}): DrawnFit {
  const girths = girthsOf(fit.ease).map(({ girth }) => girth);
  return {
    ...fit,
    estimatedGirths: girths.filter(girth => size[girth] === undefined),
    hasChart: Object.keys(size).length > 0,
  };
}

/**
 * The worker's one way to the renderer, so that another method can replace it. It checks and reads
 * the photo once, and returns a function that draws any of the plan's pictures as a JPEG.
 */
export async function openStudio(tryOn: TryOn, plan: TryOnPlan) {
  const [room, readings, { boundsOf, encodeJpeg }] = await Promise.all([
    openRoom(tryOn, plan),
    Promise.all(plan.garments.map(({ id }) => loadReading(tryOn.profileId, id))),
    import('@hemline/engine/raster'),
  ]);
  return async ({ draws }: PlannedPicture, quality: TryOn['quality']) => {
    const pieces = readings.map((garment, index) => ({ garment, size: draws[index] ?? {} }));
    const { picture, mask, fits } = await room.dress(pieces, quality);
    const { width, height } = picture;
    const clothes = boundsOf(mask) ?? { left: 0, width: mask.width };
    const centreX = (clothes.left + clothes.width / 2) / mask.width;
    return {
      jpeg: await encodeJpeg(picture),
      width,
      height,
      centreX,
      fits: fits.map((fit, index) => fit && addChartCoverage(fit, draws[index])),
    };
  };
}
