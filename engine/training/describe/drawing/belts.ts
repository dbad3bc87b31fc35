import type { Dice } from '../../garment/drawing';
import { box, oval, type Brush, type Design } from './brush';

function buckle(brush: Brush, dice: Dice, x: number, y: number, width: number): void {
  brush.solid(box(x + 4, y - 0.2, 1.2, width + 0.4, 0.3), brush.toned(-0.15));
  const frame = box(x - 2.4, y - 0.4, dice.within(4, 5.6), width + 0.8, dice.within(0.4, 2.2));
  brush.cord(
    `${frame}M${x - 2.4} ${y + width / 2}h3.4`,
    dice.within(0.5, 0.9),
    brush.palette.metal,
  );
}

/** A ring of strap seen from a little above. Its front is lowest, at y = `tilt`. */
function ring(brush: Brush, half: number, tilt: number, width: number, inside?: () => void): void {
  const band = (sweep: number) =>
    `M${-half} 0A${half} ${tilt} 0 0 ${sweep} ${half} 0v${width}A${half} ${tilt} 0 0 ${1 - sweep} ${-half} ${width}Z`;
  brush.solid(band(1), brush.toned(-0.3));
  inside?.();
  brush.solid(band(0));
  for (const y of [0.4, width - 0.4]) {
    brush.stitches(`M${-half} ${y}A${half} ${tilt} 0 0 0 ${half} ${y}`);
  }
}

export const fastenedBelt: Design = (brush, dice) => {
  const [tilt, width] = [dice.within(0.6, 4), dice.within(2.4, 4)];
  ring(brush, dice.within(10, 16), tilt, width);
  buckle(brush, dice, 0, tilt - 0.1, width);
};

export const coiledBelt: Design = (brush, dice) => {
  const [half, tilt, width] = [dice.within(7, 10), dice.within(1.5, 5), dice.within(2.8, 4)];
  ring(brush, half, tilt, width, () => ring(brush, half * 0.75, tilt * 0.7, width));
  buckle(brush, dice, dice.around(2) - 1, tilt - 0.2, width);
};

/** Several loose turns seen from above, with the buckle on a free end. */
export const rolledBelt: Design = (brush, dice) => {
  const [outerRadius, width] = [dice.within(6, 12), dice.within(2, 4)];
  const [foreshortening, spacing] = [dice.within(0.3, 0.85), dice.within(0.5, 1.3)];
  const drawTurns = (radius: number, turnCount: number) => {
    if (turnCount === 0) return;
    const tilt = radius * foreshortening;
    ring(brush, radius, tilt, width, () => drawTurns(radius - spacing, turnCount - 1));
    brush.line(oval(0, 0, radius, tilt), 0.25, brush.toned(0.2));
  };
  drawTurns(outerRadius, dice.whole(1, 4));
  const endLength = dice.within(0.5, 1.5 * outerRadius);
  brush.moved(
    pen => pen.transform(1, dice.within(-0.35, 0.05), 0, 1, 0, outerRadius * foreshortening),
    () => {
      brush.solid(box(-endLength, 0, endLength + 2, width, 0.2));
      buckle(brush, dice, -endLength, 0, width);
    },
  );
};

export const straightBelt: Design = (brush, dice) => {
  const [half, width] = [dice.within(16, 34), dice.within(2.8, 4)];
  brush.solid(box(-half, 0, 2 * half, width, width / 2));
  brush.stitches(box(0.4 - half, 0.4, 2 * half - 0.8, width - 0.8, width / 2));
  for (let hole = 0; hole < 5; hole++) {
    brush.solid(oval(half - 5 - hole * 2.4, width / 2, 0.25), '#1a1512');
  }
  buckle(brush, dice, -half, 0, width);
};
