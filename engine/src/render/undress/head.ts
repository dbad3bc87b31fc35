import { clamp, direction, distance, dot, middleOf, mix, spanOf } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, boxBlur, maskWhere, washOf, type Mask, type Wash } from '../../raster';
import type { Body } from '../body/body';
import type { Stage } from '../stage';

/** What stays in front of any collar. */
export interface Head {
  /** Skin down to the jaw. Its pixels never change. */
  face: Mask;
  /** Soft where strands lie over the old clothes. */
  hair: Mask;
  hairColour: Wash;
}

export function findHead(stage: Stage, body: Body): Head {
  return { face: findFace(stage, body), ...matteHair(stage, body) };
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

const STRANDS_CM = 0.9;

/** Near the edge of the hair, a pixel's colour says how much is hair and how much old cloth. */
function matteHair({ photo, regions }: Stage, { pixelsPerCm }: Body): Omit<Head, 'face'> {
  const { width } = regions;
  const hair = maskWhere(regions, pixel => regions.data[pixel] === Region.hair);
  const nearness = boxBlur(hair, STRANDS_CM * pixelsPerCm).data;
  const top = maskWhere(regions, pixel => regions.data[pixel] === Region.upper);
  const overTop = boxBlur(top, STRANDS_CM * pixelsPerCm).data;
  const solid = maskWhere(regions, pixel => hair.data[pixel] > 0 && nearness[pixel] > 170);
  const clear = maskWhere(regions, pixel => top.data[pixel] > 0 && nearness[pixel] < 20);
  const hairColour = washOf(photo, solid, pixelsPerCm);
  const clothColour = washOf(photo, clear, pixelsPerCm);

  nearness.forEach((near, pixel) => {
    if (near < 1 || overTop[pixel] < 1 || (hair.data[pixel] === 0 && top.data[pixel] === 0)) return;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    let [toward, contrast] = [0, 0];
    for (let channel = 0; channel < 3; channel++) {
      const cloth = clothColour(x, y, channel);
      const gap = hairColour(x, y, channel) - cloth;
      toward += (photo.data[pixel * 4 + channel] - cloth) * gap;
      contrast += gap * gap;
    }
    const byShape = clamp((near / 255 - 0.5) * 3 + 0.5, 0, 1);
    const byColour = clamp((toward / (contrast + 1) - 0.2) / 0.65, 0, 1) * Math.min(1, near / 60);
    hair.data[pixel] = 255 * mix(byShape, byColour, contrast / (contrast + 2500));
  });
  return { hair, hairColour };
}
