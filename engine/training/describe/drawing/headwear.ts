import { oval, type Design } from './brush';

export const brimmedHat: Design = (brush, dice) => {
  const [crown, dent] = [dice.within(9, 12), dice.within(-4, 1.5)];
  brush.solid(oval(0, 1, dice.within(14, 20), dice.within(4.5, 6.5)));
  const outline = `M-9 0Q-8.6 ${-crown} -5 ${-crown}Q0 ${dent - crown} 5 ${-crown}Q8.6 ${-crown} 9 0Q0 5 -9 0Z`;
  brush.solid(outline, undefined, () =>
    brush.line('M-10 -1.6Q0 3.6 10 -1.6', 2.8, brush.toned(-0.7)),
  );
};

export const glasses: Design = (brush, dice) => {
  const depth = dice.within(2, 3.2);
  const lens = {
    round: oval(3.5, 0.6, 2.6, depth * 0.85),
    square: `M1 -1Q1 -1.8 3.6 -1.8Q6.4 -1.8 6.3 -.8Q6.2 ${depth} 4 ${depth}Q1.3 ${depth + 0.2} 1 -1Z`,
    pilot: `M.8 -.8Q1 -1.8 3.6 -1.8Q6.6 -1.8 6.4 1Q6 ${depth + 1} 3.6 ${depth}Q1 2 .8 -.8Z`,
  }[dice.weighted({ round: 1, square: 2, pilot: 1 })];
  const isWire = dice.chance(0.3);
  const rim = isWire ? 0.2 : dice.within(0.4, 0.8);
  const frame = isWire ? brush.palette.metal : brush.palette.cloth;
  const tint = dice.weighted({ '#23282b': 3, '#4a3524': 1.5, '#e4e8ea': 2 });
  const arm = `M6.6 -1L${dice.within(2, 6)} ${-dice.within(1.4, 4.4)}q-.8 -.3 -1.4 1`;
  brush.mirrored(() => {
    brush.cord(arm, rim * 0.8, frame);
    brush.solid(lens, tint, () => brush.gleam('M2 1.5L4.5 -1.5', 1.6));
    brush.cord(`${lens}M0 -.9Q.6 -.9 1 -.5M6.2 -1h.6`, rim, frame);
  });
};
