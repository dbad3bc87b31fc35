import type { Dice } from '../../garment/drawing';
import { box, oval, type Brush, type Design } from './brush';

/** From the opening at y = 0 down to the base. Widths run from the middle. */
function pouch(top: number, base: number, depth: number, round: number, sag = 0): string {
  const side = `L${base} ${depth - round}Q${base} ${depth} ${base - round} ${depth}`;
  const back = `H${round - base}Q${-base} ${depth} ${-base} ${depth - round}Z`;
  return `M${-top} 0Q0 ${sag} ${top} 0${side}${back}`;
}

function arch(half: number, rise: number, foot: number, fullness = 1): string {
  const [x, y] = [half * fullness, -rise * 1.33];
  return `M${-half} ${foot}C${-x} ${y} ${x} ${y} ${half} ${foot}`;
}

function quilt(brush: Brush, dice: Dice): void {
  if (!dice.chance(0.18)) return;
  for (let x = -60; x < 30; x += 4) brush.mirrored(() => brush.seam(`M${x} 0l36 36`));
}

function flapped(brush: Brush, dice: Dice, half: number, depth: number): void {
  const [top, drop] = [half * dice.within(0.85, 1), depth * dice.within(0.5, 0.8)];
  const round = dice.within(1, 7);
  brush.solid(pouch(top, half, depth, round), undefined, () => quilt(brush, dice));
  const flap = pouch(top, top + 0.3, drop, Math.min(round, drop / 2));
  brush.solid(flap);
  brush.moved(
    pen => pen.scale(0.95, 0.94),
    () => brush.stitches(flap),
  );
  brush.cord(box(-1.5, drop - 2, 3, 2.6, dice.within(0.3, 1.3)), 0.6, brush.palette.metal);
}

export const tote: Design = (brush, dice) => {
  const [base, depth] = [dice.within(14, 19), dice.within(19, 32)];
  const top = base * dice.within(0.8, 1.18);
  const [half, rise] = [top * dice.within(0.38, 0.5), dice.within(10, 22)];
  const handle = brush.toned(-dice.within(0.05, 0.4));
  brush.moved(
    pen => pen.translate(0.9, -1),
    () => brush.cord(arch(half, rise, 3), 1.2, brush.toned(-0.45)),
  );
  brush.solid(pouch(top, base, depth, dice.within(1, 4), 1), undefined, () => {
    quilt(brush, dice);
    brush.stitches(`M${-top} 1Q0 2 ${top} 1`);
    brush.gleam(`M${-half} 9L${-half - 1} ${depth - 6}`, 9);
    brush.mirrored(() => brush.seam(`M${top - 1.5} 0L${base - 2.5} ${depth}`));
  });
  brush.cord(arch(half, rise, 3), 1.3, handle);
  brush.mirrored(() => {
    brush.solid(box(half - 1.1, 3, 2.2, 4.2, 0.9), handle);
    brush.solid(oval(half, 5.4, 0.45), brush.palette.metal);
  });
};

export const satchel: Design = (brush, dice) => {
  const half = dice.within(10, 15);
  const isChain = dice.chance(0.25);
  const strap = dice.chance(0.6)
    ? arch(half * 0.8, dice.within(10, 36), 1, dice.within(0.3, 1))
    : arch(half * 0.45, dice.within(5, 11), 1);
  if (isChain) brush.cord(strap, 0.8, brush.palette.metal, [0.3, 0.7]);
  else brush.cord(strap, dice.within(0.9, 2));
  flapped(brush, dice, half, dice.within(14, 22));
};

export const clutch: Design = (brush, dice) =>
  flapped(brush, dice, dice.within(11, 15), dice.within(12, 20));

export const hobo: Design = (brush, dice) => {
  const [base, depth] = [dice.within(13, 18), dice.within(16, 28)];
  const top = base * dice.within(0.7, 0.92);
  const sag = dice.within(2, 12);
  brush.cord(arch(top - 0.8, dice.within(11, 24), 1.5, dice.within(0.5, 1)), dice.within(1, 3));
  brush.solid(pouch(top, base, depth, dice.within(6, 12), sag), undefined, () => {
    brush.line(`M${-top} .6Q0 ${sag + 0.6} ${top} .6`, 0.4, brush.palette.metal);
    brush.mirrored(() => brush.gleam(`M${top - 2} 3q-1 8 -6 ${depth - 7}`, 4, '#000000'));
  });
};

export const backpack: Design = (brush, dice) => {
  const [half, round] = [dice.within(13, 16), dice.within(5, 12)];
  brush.cord('M-3.5 -18C-4 -26 4 -26 3.5 -18', 1.3, brush.toned(-0.3));
  brush.mirrored(() => brush.cord(`M6 -16Q${half + 8} -4 ${half - 1} 17`, 3, brush.toned(-0.4)));
  brush.solid(box(-half, -20, 2 * half, 41, round), undefined, () =>
    brush.line(box(2 - half, -18, 2 * half - 4, 60, round - 1), 0.5, brush.toned(-0.5)),
  );
  brush.solid(box(3.5 - half, 2, 2 * half - 7, 16, 2.5));
  brush.cord(`M${5 - half} 5.5H${half - 5}v3`, 0.5, brush.palette.metal);
};
