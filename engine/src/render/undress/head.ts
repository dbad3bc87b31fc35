import { clamp, direction, distance, middleOf, mix, spanOf } from '../../geometry';
import { Region } from '../../person/reading';
import {
  addMasks,
  blankMask,
  findOccupiedBox,
  selectLabels,
  subtractMasks,
  type Mask,
} from '../../raster';
import type { Body } from '../body/body';
import { ripple } from '../noise';
import type { Stage } from '../stage';
import { matteAgainst, type Matted } from './matting';

/** What stays in front of any collar. */
export interface Head {
  /** Skin down to the jaw. Its pixels never change. */
  face: Mask;
  /** Soft where strands lie over the old clothes. */
  hair: Matted;
}

const STRANDS_CM = 3;

export function findHead(stage: Stage, body: Body): Head {
  const { photo, regions } = stage;
  const face = findFace(stage, body);
  const hair = addMasks(selectLabels(regions, Region.hair), selectLabels(regions, Region.hat));
  const under = subtractMasks(selectLabels(regions, Region.skin, Region.upper), face);
  const matted = matteAgainst(photo, hair, under, STRANDS_CM * body.pixelsPerCm);
  thinEnds(matted.alpha, body);
  return { face, hair: matted };
}

/** Hair ends in wisps, where its label ends in a line. */
function thinEnds(alpha: Mask, { levels, pixelsPerCm }: Body): void {
  const { width, data } = alpha;
  const box = findOccupiedBox(alpha);
  for (let x = box.left; x < box.left + box.width; x++) {
    const wisp = (1.6 + 0.9 * ripple((x * 2.2) / pixelsPerCm, 0)) * pixelsPerCm;
    let run = 0;
    for (let y = box.top + box.height - 1; y > levels.shoulder; y--) {
      run = data[y * width + x] > 0 ? run + 1 : 0;
      data[y * width + x] *= Math.min(1, run / wisp);
    }
  }
}

function findFace({ pose, regions }: Stage, { levels }: Body): Mask {
  const eyes = middleOf(pose.eye);
  const centre = { x: mix(middleOf(pose.ear).x, eyes.x, 0.5), y: eyes.y };
  const sideways = direction(pose.eye.left, pose.eye.right);
  const depth = levels.chin - eyes.y;
  const half = Math.max(spanOf(pose.ear) * 0.56, distance(eyes, middleOf(pose.mouth)));
  const face = blankMask(regions);
  for (let y = 0; y < Math.min(face.height, levels.chin + 2); y++) {
    for (let x = 0, pixel = y * face.width; x < face.width; x++, pixel++) {
      if (regions.data[pixel] === Region.background) continue;
      const aside = (x - centre.x) * sideways.x + (y - centre.y) * sideways.y;
      const below = (y - centre.y) * sideways.x - (x - centre.x) * sideways.y;
      const reach = Math.sqrt((aside / half) ** 2 + (below / depth) ** 2);
      // Glasses and lipstick can be misread as clothes, and ears stand outside the oval.
      if (regions.data[pixel] !== Region.skin) face.data[pixel] = reach < 0.75 ? 255 : 0;
      else if (below < depth * 0.45) face.data[pixel] = 255;
      else face.data[pixel] = 255 * clamp((1 - reach) * depth + 0.5, 0, 1);
    }
  }
  return face;
}
