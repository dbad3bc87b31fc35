import { evenSteps, rotate, smoothPath, type Path } from '../../src/geometry';
import { wholeView } from '../../src/garment/parts/views';
import { Label } from '../../src/garment/parts/vocabulary';
import type { Picture, Size } from '../../src/raster';
import { extentOf, moveSketch, paintSketch } from './drawing';
import type { Dice, Frame, Look, Sketch } from './drawing';
import { at, oblong, oval, shift } from './drawing/lines';
import type { Piece } from './drawing/sketch';
import { clouds } from './photograph';

function randomOutline(dice: Dice): Path {
  const [width, height] = [dice.within(8, 28), dice.within(8, 28)];
  switch (dice.weighted({ round: 1, square: 1.5, lumpy: 3 })) {
    case 'round':
      return oval(at(0, 0), width, height);
    case 'square':
      return oblong(-width, -height, 2 * width, 2 * height);
    case 'lumpy': {
      const spokes = evenSteps(0, 2 * Math.PI, dice.whole(8, 40));
      return smoothPath(
        spokes.map(angle => rotate(at(width * dice.within(0.3, 1.5), 0), angle)),
        1,
      );
    }
  }
}

function randomThings(dice: Dice): Piece[] {
  return dice.several(1, 3, () => ({
    outline: shift(randomOutline(dice), dice.around(16), 30 + dice.around(16)),
    label: Label.body,
    cloth: dice.weighted({ main: 1, panel: 1 }),
    printed: true,
  }));
}

/** What must not pass for a garment: other things, one on its side or head, or scraps of one. */
export function paintDecoy(
  garment: Sketch,
  look: Look,
  size: Size,
  dice: Dice,
): { painted: Picture; frame: Frame } {
  const fault = dice.weighted({ things: 3, turned: 5, torn: 2 });
  const turn = fault === 'turned' ? (dice.whole(1, 3) * Math.PI) / 2 : 0;
  const sketch =
    fault === 'things'
      ? { ...garment, pieces: randomThings(dice) }
      : moveSketch(garment, point => rotate(point, turn));
  const frame = { view: wholeView(extentOf(sketch)), size };
  const painted = paintSketch(sketch, look, frame);
  if (fault === 'torn') {
    clouds(size, dice.whole(2, 7), dice.whole(4, 14), dice).data.forEach((depth, pixel) => {
      if (depth > 0.1) painted.data[pixel * 4 + 3] = 0;
    });
  }
  return { painted, frame };
}
