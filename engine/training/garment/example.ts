import { rotate, type Warp } from '../../src/geometry';
import { neckView, wholeView } from '../../src/garment/parts/views';
import {
  formOf,
  FORMS,
  HINTS,
  Label,
  LANDMARKS,
  type ClothShape,
  type Hint,
  landmarksOf,
  SLEEVE_HINTS,
  VIEW_SIDE,
} from '../../src/garment/parts/vocabulary';
import { blankMask, type Box, type Mask, type Picture } from '../../src/raster';
import {
  drawGarment,
  extentOf,
  hang,
  moveSketch,
  paintLabels,
  paintSketch,
  type Cut,
  type Dice,
  type Sketch,
} from './drawing';
import { paintDecoy } from './decoys';
import { DEGREE } from './drawing/lines';
import { photograph } from './photograph';
import { randomCut } from './random/cut';
import { randomLook } from './random/look';

export interface Example {
  view: Picture;
  /** Each label's coverage, at half the view's size. */
  labels: Mask[];
  /** The hint, the form, then each landmark's x and y as shares of the view, or NaN. */
  facts: Float32Array;
}

/** Cloth that doesn't lie straight, seen by a camera that isn't square to it. */
function randomWarp(untidiness: number, dice: Dice): Warp {
  const waves = [40, 22, 9, 4].map(length => ({
    x: dice.around(3 / length),
    y: dice.around(3 / length),
    phase: dice.within(0, 7),
    push: rotate({ x: untidiness * dice.within(0, 0.3) * length ** 0.65, y: 0 }, dice.within(0, 7)),
  }));
  const widening = 1 + dice.around(0.14) + untidiness * dice.sometimes(0.25, 0, 0.3);
  const nearing = {
    x: dice.around(0.002) * untidiness,
    y: (dice.around(0.003) + 0.0005) * untidiness,
  };
  const tilt = dice.around(dice.chance(0.2) ? 45 : 8) * untidiness * DEGREE;

  return point => {
    let { x, y } = point;
    for (const wave of waves) {
      const swell = Math.sin(point.x * wave.x + point.y * wave.y + wave.phase);
      x += wave.push.x * swell;
      y += wave.push.y * swell;
    }
    const depth = 1 - nearing.x * x - nearing.y * Math.min(y, 100);
    return rotate({ x: (x * widening) / depth, y }, tilt);
  };
}

function jolted({ left, top, width, height }: Box, share: number, dice: Dice): Box {
  const growth = dice.around(2 * share);
  return {
    left: left + width * (dice.around(share) - growth / 2),
    top: top + height * (dice.around(share) - growth / 2),
    width: width * (1 + growth),
    height: height * (1 + growth),
  };
}

const SIZE = { width: VIEW_SIDE, height: VIEW_SIDE };
const LABEL_SIZE = { width: VIEW_SIDE / 2, height: VIEW_SIDE / 2 };

function factsOf(hint: Hint, shape: ClothShape | null, view: Box): Float32Array {
  const landmarks = shape ? landmarksOf(shape) : {};
  const places = LANDMARKS.flatMap(name => {
    const { x, y } = landmarks[name] ?? { x: NaN, y: NaN };
    return [(x - view.left) / view.width, (y - view.top) / view.height];
  });
  return Float32Array.of(
    HINTS.indexOf(hint),
    FORMS.indexOf(shape ? formOf(shape) : 'other'),
    ...places,
  );
}

function randomHint(cut: Cut, dice: Dice): Hint {
  if (dice.chance(0.35)) return 'unknown';
  if (cut.kind !== 'torso' || dice.chance(0.35)) return cut.kind;
  if (dice.chance(0.15)) return dice.pick(SLEEVE_HINTS);
  if (!cut.sleeve) return 'noSleeves';
  return cut.sleeve.length > 36 ? 'longSleeves' : 'shortSleeves';
}

function decoyExample(garment: Sketch, dice: Dice): Example {
  const { painted, frame } = paintDecoy(garment, randomLook(dice), SIZE, dice);
  return {
    view: photograph(painted, frame, dice.chance(0.5), dice),
    labels: Object.values(Label).map(() => blankMask(LABEL_SIZE)),
    facts: factsOf('unknown', null, frame.view),
  };
}

export function randomExample(dice: Dice): Example {
  const isAtHome = dice.chance(0.4);
  const isHung = dice.chance(isAtHome ? 0.35 : 0.07);
  const isFlat = dice.chance(isHung ? 0.3 : isAtHome ? 0.9 : 0.3);
  const cut = randomCut(isFlat, dice);
  const drawn = drawGarment(cut, dice);
  const warp = randomWarp(isAtHome ? 1 : dice.within(0, 0.5), dice);
  const sketch = moveSketch(isHung ? hang(drawn, dice) : drawn, warp);
  if (dice.chance(0.07)) return decoyExample(sketch, dice);

  const { shape } = sketch;
  const isCloseUp = shape.kind === 'torso' && dice.chance(0.27);
  const view = isCloseUp
    ? jolted(neckView(shape), 0.1, dice)
    : jolted(wholeView(extentOf(sketch)), 0.025, dice);
  const frame = { view, size: SIZE };
  return {
    view: photograph(paintSketch(sketch, randomLook(dice), frame), frame, isAtHome, dice),
    labels: paintLabels(sketch, { view, size: LABEL_SIZE }),
    facts: factsOf(isCloseUp ? 'neck' : randomHint(cut, dice), shape, view),
  };
}
