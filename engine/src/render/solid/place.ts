import { greatest, range } from 'd3-array';
import type { GarmentReading } from '../../garment/reading';
import { add, between, evenSteps, middleOf, mix, rotate, SIDES, spanOf } from '../../geometry';
import { INSIDE, type Picture } from '../../raster';
import type { Body } from '../body/body';
import { ARMPIT_SHARE, middleAt, type Flanks } from '../body/trunk';
import type { Wearer } from '../wearer';
import { placeBelt } from './belt';
import { pinnedAt, sheetOf, whole, type Placed } from './sheet';
import { placeShoes } from './shoes';

/** Puts a shoe or accessory where it is worn, at the size such things usually are. */
export function placeSolid(garment: GarmentReading, wearer: Wearer, beneath: Flanks): Placed {
  const { category, subtype, cutout } = garment;
  const { body } = wearer;
  if (category === 'shoes') return placeShoes(garment, wearer);
  if (subtype === 'belt') return placeBelt(cutout, body, beneath);
  if (subtype === 'hat') return placeHat(cutout, body);
  if (subtype === 'glasses') return placeGlasses(cutout, body);
  if (subtype === 'necklace') return placeNecklace(cutout, body);
  if (subtype === 'tie') return hangFromThroat(cutout, body, { widthCm: 11, dropCm: 2.5 });
  if (subtype === 'scarf') return hangFromThroat(cutout, body, { widthCm: 27, dropCm: -4 });
  return placeBag(cutout, wearer);
}

/** The middle and width of the cut-out on one row. */
function spanAt({ width, data }: Picture, y: number) {
  const solid = range(width).filter(x => data[(Math.round(y) * width + x) * 4 + 3] >= INSIDE);
  const [first, last] = [solid.at(0) ?? 0, solid.at(-1) ?? width];
  return { x: (first + last) / 2, y, width: last - first + 1 };
}

function tiltOf({ pose: { eye } }: Body): number {
  return Math.atan2(eye.right.y - eye.left.y, eye.right.x - eye.left.x);
}

const headWidth = ({ pose, pixelsPerCm }: Body) => mix(spanOf(pose.ear), 15 * pixelsPerCm, 0.5);

function placeHat(cutout: Picture, body: Body): Placed {
  const { pose, pixelsPerCm } = body;
  const crown = spanAt(cutout, cutout.height * 0.45);
  const scale = (headWidth(body) * 1.16) / Math.max(crown.width, cutout.width * 0.42);
  // Photographed from above, a hat looks taller than it stands.
  const tall = Math.min(scale, (15 * pixelsPerCm) / cutout.height);
  const eyes = { x: middleOf(pose.ear).x, y: middleOf(pose.eye).y };
  const brow = add(eyes, rotate({ x: 0, y: -0.8 * pixelsPerCm }, tiltOf(body)));
  const warp = pinnedAt(
    { x: crown.x, y: cutout.height },
    brow,
    { x: scale, y: tall },
    tiltOf(body),
  );
  return { panels: [sheetOf(whole(cutout), warp, 'nothing')], scale };
}

function placeGlasses(cutout: Picture, body: Body): Placed {
  const scale = (headWidth(body) * 0.98) / cutout.width;
  const bridge = { x: cutout.width / 2, y: cutout.height * 0.45 };
  const warp = pinnedAt(bridge, middleOf(body.pose.eye), scale, tiltOf(body));
  return { panels: [sheetOf(whole(cutout), warp, 'nothing')], scale };
}

/** The chain above its widest point goes behind the neck. */
function placeNecklace(cutout: Picture, { shoulders, pixelsPerCm }: Body): Placed {
  const neck = { left: shoulders.left[0], right: shoulders.right[0] };
  const spans = evenSteps(1, cutout.height * 0.5, 12).map(y => spanAt(cutout, y));
  const widest = greatest(spans, span => span.width) ?? spans[0];
  const scale = (spanOf(neck) * 1.04) / widest.width;
  const front = { ...whole(cutout), top: widest.y, height: cutout.height - widest.y };
  const tall = Math.min(
    Math.max(scale, (9 * pixelsPerCm) / front.height),
    (32 * pixelsPerCm) / front.height,
  );
  return {
    panels: [sheetOf(front, pinnedAt(widest, middleOf(neck), { x: scale, y: tall }), ARMPIT_SHARE)],
    scale,
  };
}

function hangFromThroat(
  cutout: Picture,
  body: Body,
  { widthCm, dropCm }: { widthCm: number; dropCm: number },
): Placed {
  const { shoulders, flanks, levels, pixelsPerCm } = body;
  const throat = add(between(shoulders.left[0], shoulders.right[0], 0.5), {
    x: 0,
    y: dropCm * pixelsPerCm,
  });
  const length = levels.waistband - throat.y;
  const scale = Math.min((widthCm * pixelsPerCm) / cutout.width, length / cutout.height);
  const lean = Math.atan2(throat.x - middleAt(flanks, levels.waistband), length);
  const top = { x: spanAt(cutout, cutout.height * 0.05).x, y: 0 };
  return {
    panels: [sheetOf(whole(cutout), pinnedAt(top, throat, scale, lean), ARMPIT_SHARE)],
    scale,
  };
}

/** The side of a square as large as a usual bag with its handles. */
const BAG_CM = 36;

function placeBag(cutout: Picture, { body }: Wearer): Placed {
  const { pose, pixelsPerCm } = body;
  const scale = (BAG_CM * pixelsPerCm) / Math.sqrt(cutout.width * cutout.height);
  const free = SIDES.filter(side => body.isHandVisible[side]);
  const side = greatest(free, hand => pose.knuckles[hand].y) ?? 'left';
  const handle = { x: spanAt(cutout, cutout.height * 0.03).x, y: 0 };
  return {
    panels: [sheetOf(whole(cutout), pinnedAt(handle, pose.knuckles[side], scale), 1)],
    scale,
  };
}
