import { middleOf, spanOf } from '../../geometry';
import { cropMask, cropPicture, maskWhere, padBox, washOf } from '../../raster';
import type { Mask, Picture } from '../../raster';
import type { TorsoShape } from '../reading';
import { Label, type ClothShape } from './vocabulary';

/** Each erased neighbour multiplies a pixel's alpha by this, which antialiases the new edge. */
const EDGE_OPACITY = 0.6;

/** Where a hanger crosses the neck it hides the inside of the back, which is painted in again. */
function paintOverHanger(cutout: Picture, labels: Mask, { neck, neckline }: TorsoShape): void {
  const top = middleOf(neck).y;
  const box = padBox(
    { left: neck.left.x, top, width: spanOf(neck), height: neckline.y - top + 0.2 * spanOf(neck) },
    0,
    labels,
  );
  const near = cropMask(labels, box).data;
  const known = maskWhere(box, pixel => near[pixel] === Label.body);
  const wash = washOf(cropPicture(cutout, box), known, box.width / 4);
  near.forEach((label, at) => {
    const [x, y] = [at % box.width, Math.floor(at / box.width)];
    const backEdge = 0.08 * box.width * Math.sin((Math.PI * x) / box.width);
    if (label !== Label.hanger || y < backEdge) return;
    const pixel = (box.top + y) * labels.width + box.left + x;
    labels.data[pixel] = Label.innerBack;
    for (let channel = 0; channel < 3; channel++)
      cutout.data[pixel * 4 + channel] = 0.8 * wash(x, y, channel);
  });
}

/** Erases the hanger and stray backdrop from the cut-out, leaving its labels as parts. */
export function clearClutter(cutout: Picture, labels: Mask, shape: ClothShape): void {
  if (
    shape.kind === 'torso' &&
    shape.hangsFrom === 'shoulders' &&
    labels.data.includes(Label.hanger)
  ) {
    paintOverHanger(cutout, labels, shape);
  }
  const { width, data } = labels;
  const clutter: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (cutout.data[pixel * 4 + 3] === 0) data[pixel] = Label.none;
    else if (data[pixel] === Label.none || data[pixel] === Label.hanger) clutter.push(pixel);
  }
  const neighbourOffsets = [-1, 1, -width, width];
  for (const pixel of clutter) {
    data[pixel] = Label.none;
    cutout.data[pixel * 4 + 3] = 0;
    for (const offset of neighbourOffsets) cutout.data[(pixel + offset) * 4 + 3] *= EDGE_OPACITY;
  }
}
