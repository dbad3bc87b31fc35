import { randomColour } from '../../garment/random/look';
import { oval, type Brush, type Design } from './brush';

// Each is seen from the side with its toe to the right, standing on y = 0.

const LINING = '#c9a888';

function laces(brush: Brush, x: number, y: number, count: number, colour: string): void {
  for (let i = 0; i < count; i++) {
    brush.solid(oval(x + i * 1.4 - 0.7, y + i * 0.72 + 1.5, 0.24), '#222');
    brush.cord(`M${x + i * 1.4} ${y + i * 0.72}l-.7 1.5`, 0.36, colour);
  }
}

function welted(brush: Brush, heel: number): void {
  const sole = `M-14 ${-heel}Q-6 ${-heel} 0 -1.2Q8 -.7 14.4 -1.9v.8Q8 .3 0 -.2L-7 ${0.9 - heel}V0H-13.6Z`;
  brush.solid(sole, '#33241b');
}

export const trainer: Design = (brush, dice) => {
  const [sole, collar] = [dice.within(2.4, 3.8), dice.within(10, 12)];
  const upper = `M-13.6 -2Q-14.4 -7 -12.8 ${-collar}C-10 ${-collar} -8 -7 -4.6 -10.4L-3.4 -12Q-2 -12 -1 -10.4Q4 -7.4 9 -6.2Q14 -5.4 14 -2Z`;
  brush.solid(upper, undefined, () => {
    brush.solid('M-15 -9Q-9 -8 -8 -1H-15Z', brush.toned(dice.around(0.4) - 0.1));
    brush.solid('M9 -8Q7 -4 8 -1H15V-8Z', brush.toned(-0.06));
    brush.line('M-6 -3Q-2 -4 -1 -7M-3 -3Q1 -3.4 2 -5.8', 0.8, brush.toned(dice.around(0.8)));
    brush.seam('M-5 -10Q-4 -8 5 -5.2L6 -7');
  });
  laces(brush, -1.2, -10.4, 5, '#f3f1ec');
  const base = `M-14 ${-sole - 0.4}Q0 ${0.6 - sole} 14.3 ${-sole}Q15 -.4 10 0H-12.5Q-14.6 0 -14 ${-sole - 0.4}Z`;
  brush.solid(base, dice.chance(0.8) ? '#f3f1ec' : brush.toned(-0.3), () =>
    brush.line('M-15 -.2H15', 0.9, '#b9a88f'),
  );
};

/** A running shoe or a high-top, with a wedge of foam and contrasting panels. */
export const sportsShoe: Design = (brush, dice) => {
  const heel = dice.within(3, 5.6);
  const toeSpring = dice.within(0.6, 2.8);
  const toe = toeSpring + dice.within(1.4, 2.6);
  const collar = heel + dice.within(6.5, 8.5) + dice.sometimes(0.3, 2, 5);
  const dip = collar - dice.within(1, 4.5);
  const sampleAccent = () =>
    dice.chance(0.5) ? randomColour(dice) : brush.toned(dice.around(0.9));
  const opening = `C-10 ${-collar} -8 ${-dip} -4.6 ${-collar}L-3.4 ${-collar - 1.4}`;
  const vamp = `Q2 ${-heel - 5} 9 ${-toe - 2.8}Q14.4 ${-toe - 2} 14 ${1 - toe}`;
  const upper = `M-13.4 -2Q-14.6 ${-heel - 3} -12.6 ${-collar}${opening}${vamp}L6 -1Z`;
  brush.solid(oval(-8, 0.8 - collar, 4.4, 1.3), brush.toned(-0.6));
  brush.solid(upper, undefined, () => {
    brush.solid(`M-15 ${-heel - 5}Q-9 ${-heel - 4} ${dice.within(-9, -4)} -1H-15Z`, sampleAccent());
    brush.solid(`M${dice.within(8, 12)} -10Q6 -5 ${dice.within(3, 9)} -1H15V-10Z`, sampleAccent());
    const [stripeColour, slant] = [sampleAccent(), dice.within(-6, 4)];
    dice.several(0, 4, index =>
      brush.line(`M${2 * index - 4} ${-heel}q1 -2 ${slant} -4.6`, 0.9, stripeColour),
    );
    brush.stitches(`M-5 ${1 - collar}Q-3 ${-heel - 4} 6 ${-toe - 2}`);
  });
  laces(brush, -1.6, -heel - 7, 6, dice.chance(0.5) ? '#f3f1ec' : brush.toned(-0.2));
  const topEdge = `M-14 ${-heel}C-7 ${-heel - dice.within(0, 2)} 3 -1 14.4 ${-toe}`;
  const tread = `Q15 ${-toeSpring} 6 0H-12Q${dice.within(-16.5, -14.5)} 0 -14 ${-heel}`;
  brush.solid(`${topEdge}${tread}Z`, dice.chance(0.7) ? '#f3f1ec' : sampleAccent(), () => {
    brush.line(`M-15 0H6Q12 0 15 ${-toe}`, 1.4, sampleAccent(), [dice.within(1, 6), 1.6]);
    brush.seam(`M-14 ${-heel / 2}Q-6 ${-heel} 4 -1.4`);
  });
};

export const derby: Design = (brush, dice) => {
  const toe = dice.within(3.8, 5.4);
  brush.solid(oval(-7.6, -8.5, 5.2, 1.1), LINING);
  const upper = `M-13.6 -2Q-14.4 -6 -12.8 -9Q-8 -7 -3.6 -9.2L-2.4 -10Q3 -6.4 8 ${-toe - 0.4}Q14 ${-toe} 14 -1.5L2 -.6Z`;
  brush.solid(upper, undefined, () => {
    brush.seam('M3 -7Q1 -3.6 -4 -1.4M9 -6Q8 -3 8.6 -1M-13.6 -6.6Q-9 -6 -8 -2');
    brush.gleam('M5 -4.6L12 -3.4M-11 -5.4H-5', 1.8);
  });
  if (dice.chance(0.7)) laces(brush, -2, -9.6, 4, brush.toned(-0.5));
  welted(brush, 2.6);
};

export const boot: Design = (brush, dice) => {
  const heel = dice.within(2.8, 4) + dice.sometimes(0.35, 1, 4);
  const top = heel + dice.within(13, 17) + dice.sometimes(0.25, 6, 18);
  const shaft = `M-13.6 ${-heel}Q-14.6 ${-heel - 4} -12.6 ${-heel - 9}L-13.2 ${-top}Q-8 ${1 - top} -2.4 ${-top}`;
  const upper = `${shaft}L-2.2 ${-heel - 10}Q0 -7.4 8 -5.8Q14 -5.4 14 -1.5L1 -.6L-7 ${0.6 - heel}Z`;
  brush.cord(`M-12.6 ${1 - top}l-.5 -2.6`, 0.8, brush.toned(-0.4));
  brush.solid(upper, undefined, () => {
    const gusset = `M-10.4 ${-top}l.6 8q2.2 2.6 4.4 0l.4 -8Z`;
    if (dice.chance(0.5)) brush.solid(gusset, brush.toned(-0.55));
    else brush.seam(`M-8 ${-top}V-2M-1 -11Q-3 -5 -8 -4`);
    brush.gleam(`M-4 ${3 - top}Q-4 -7 11 -4`, 2.2);
  });
  welted(brush, heel);
};

export const court: Design = (brush, dice) => {
  const [rise, tip] = [dice.within(6.5, 11), dice.within(0.7, 1) + dice.sometimes(0.3, 1, 2.4)];
  const heel = `M-11.6 ${-rise - 1}Q-10 ${-rise / 2} -10.2 0h${tip}Q${tip - 10.2} ${1 - rise} -6 ${1 - rise}Z`;
  brush.solid(heel, brush.toned(-0.2));
  brush.solid(`M-10 ${-rise - 5.6}Q-2 ${-rise - 1} 6 -4L2 -2L-9 ${-rise}Z`, LINING);
  const arch = `Q4 .4 1 -.2C-3 -1 -4 ${2 - rise} -11.4 ${-rise}`;
  const upper = `M-10 ${-rise - 6}C-4 ${-rise - 1} -1 -2 6 -4Q10 -2.6 12.6 -.6${arch}Q-12.6 ${-rise - 3} -10 ${-rise - 6}Z`;
  brush.solid(upper, undefined, () => {
    brush.gleam(`M-10 ${-rise - 3}l3 2M4 -2.2l5 .4`, 1.8);
    brush.line(`M12.6 -.6${arch}`, 0.6, '#33241b');
  });
};

export const sandal: Design = (brush, dice) => {
  const width = dice.within(0.9, 2.6);
  const bed = 'M-13 -3Q-13 -5.4 -6 -5Q4 -6.4 10 -5.4Q15 -3.6 11 -1.8Q5 -.4 -4 -1.4Q-13 -.6 -13 -3Z';
  brush.moved(
    pen => pen.translate(0, dice.within(0.7, 1.6)),
    () => brush.solid(bed, '#4a3526'),
  );
  brush.solid(bed, LINING);
  brush.cord('M7 -5.4Q8.6 -8 7.4 -1.8', width);
  brush.cord('M1 -5.4Q3.4 -11 2 -1.8', width);
  if (!dice.chance(0.7)) return;
  brush.cord('M-9 -1.8L-8 -9M-12.4 -3.4L-12 -10', 1);
  brush.cord(oval(-8, -10.4, 4.4, 1.3), 1);
  brush.cord(oval(-7, -9.1, 0.7), 0.3, brush.palette.metal);
};
