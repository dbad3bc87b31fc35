// Frames a labelled photo as the parser might meet it: whole, widened, or cropped as shops crop.
import { middleOf, mix, scale, subtract } from '../../src/geometry';
import { sceneOf, type Scene } from '../../src/person/scene';
import { frameAround, intoFrame, viewThrough, type Frame } from '../../src/pose/frame';
import { blankMask, valueAt, type Mask, type Size } from '../../src/raster';
import type { Dice } from '../common/dice';
import { IGNORED, type Kind } from './labels';
import type { LabelledPhoto } from './photos';

export interface Stage extends Scene {
  items: Mask;
  kinds: readonly Kind[];
}

export type Crop = 'whole' | 'toThighs' | 'headless' | 'fromWaist';

/** The first and last rows of the photo that a crop keeps. */
function rowsOf({ figure: { pose }, extent }: LabelledPhoto, crop: Crop, dice: Dice) {
  const [shoulders, hips, knees] = [pose.shoulder, pose.hip, pose.knee].map(at => middleOf(at).y);
  const thighs = mix(hips, knees, dice.within(0.15, 1.2));
  const feet = extent.top + extent.height;
  return {
    whole: [extent.top, feet],
    toThighs: [extent.top, thighs],
    headless: [mix(pose.nose.y, shoulders, dice.within(0, 0.6)), dice.chance(0.7) ? thighs : feet],
    fromWaist: [mix(shoulders, hips, dice.within(0.15, 0.6)), feet],
  }[crop];
}

export function stageOf(source: LabelledPhoto, size: Size, crop: Crop, dice: Dice): Stage {
  const { extent, figure } = source;
  const [top, bottom] = rowsOf(source, crop, dice);
  const rows = Math.max(bottom - top, extent.height * 0.68) * dice.within(0.96, 1.12);
  const step = rows / size.height;
  const centre = {
    x: extent.left + extent.width / 2 + dice.within(-0.12, 0.12) * size.width * step,
    y: (top + bottom) / 2 + dice.within(-0.03, 0.01) * rows,
  };
  const widening = dice.chance(0.3) ? dice.within(1.15, 1.5) : dice.within(0.92, 1.15);
  const upright = frameAround(centre, size, step, dice.within(-0.07, 0.07));
  const frame = squeezed(upright, dice.pick([-1, 1]) / widening);

  const view = viewThrough(source.photo, frame);
  const items = blankMask(frame);
  const rowOf = (y: number) => intoFrame(frame, { x: centre.x, y }).y;
  const first = top > extent.top ? rowOf(top) : 0;
  const last = bottom < extent.top + extent.height ? rowOf(bottom) : size.height;
  const { origin, across, down } = frame;
  for (let y = 0, pixel = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, pixel++) {
      if (y < first || y > last) view.data[pixel * 4 + 3] = 0;
      const column = origin.x + across.x * x + down.x * y;
      const item = valueAt(source.items, column, origin.y + across.y * x + down.y * y);
      items.data[pixel] = view.data[pixel * 4 + 3] ? item : IGNORED;
    }
  }
  return { ...sceneOf(view, frame, figure), items, kinds: source.kinds };
}

/** Scales the frame's width about its middle. A negative factor mirrors it. */
function squeezed(frame: Frame, factor: number): Frame {
  const across = scale(frame.across, factor);
  const shift = scale(subtract(across, frame.across), (frame.width - 1) / 2);
  return { ...frame, across, origin: subtract(frame.origin, shift) };
}
