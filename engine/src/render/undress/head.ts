import { clamp, direction, distance, dot, middleOf, mix, spanOf } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, maskWhere, type Mask } from '../../raster';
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

const STRANDS_CM = 1.2;

export function findHead(stage: Stage, body: Body): Head {
  const { photo, regions } = stage;
  const face = findFace(stage, body);
  const hair = maskWhere(
    regions,
    pixel => regions.data[pixel] === Region.hair || regions.data[pixel] === Region.hat,
  );
  const under = maskWhere(
    regions,
    pixel =>
      regions.data[pixel] === Region.upper ||
      (regions.data[pixel] === Region.skin && !face.data[pixel]),
  );
  const matted = matteAgainst(photo, hair, under, STRANDS_CM * body.pixelsPerCm);
  thinEnds(matted.alpha, body);
  return { face, hair: matted };
}

/** Hair ends in wisps, where its label ends in a line. */
function thinEnds({ width, height, data }: Mask, { levels, pixelsPerCm }: Body): void {
  for (let x = 0; x < width; x++) {
    const wisp = (1.6 + 0.9 * ripple((x * 2.2) / pixelsPerCm, 0)) * pixelsPerCm;
    let run = 0;
    for (let y = Math.min(height - 1, Math.round(levels.waist)); y > levels.shoulder; y--) {
      run = data[y * width + x] > 0 ? run + 1 : 0;
      data[y * width + x] *= Math.min(1, run / wisp);
    }
  }
}

function findFace({ pose, regions }: Stage, { levels }: Body): Mask {
  const eyes = middleOf(pose.eye);
  const centre = { x: mix(middleOf(pose.ear).x, eyes.x, 0.5), y: eyes.y };
  const sideways = direction(pose.eye.left, pose.eye.right);
  const down = { x: -sideways.y, y: sideways.x };
  const depth = levels.chin - eyes.y;
  const half = Math.max(spanOf(pose.ear) * 0.56, distance(eyes, middleOf(pose.mouth)));
  const face = blankMask(regions);
  for (let y = 0; y < Math.min(face.height, levels.chin + 2); y++) {
    for (let x = 0, pixel = y * face.width; x < face.width; x++, pixel++) {
      if (regions.data[pixel] === Region.background) continue;
      const offset = { x: x - centre.x, y: y - centre.y };
      const reach = Math.hypot(dot(offset, sideways) / half, dot(offset, down) / depth);
      // Glasses and lipstick can be misread as clothes, and ears stand outside the oval.
      if (regions.data[pixel] !== Region.skin) face.data[pixel] = reach < 0.75 ? 255 : 0;
      else if (dot(offset, down) < depth * 0.45) face.data[pixel] = 255;
      else face.data[pixel] = 255 * clamp((1 - reach) * depth + 0.5, 0, 1);
    }
  }
  return face;
}
