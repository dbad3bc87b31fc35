import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { legMiddle, legOutline, onArm, type Body } from './body';
import { corner, fillRounded, line, smudge, symmetric, withMirror, type Spot } from './paint';

export type TopStyle = 'vest' | 'tee';
export type BottomStyle = 'shorts' | 'leggings';

const WAISTBAND = 69;

const waistbandHalf = (body: Body) => body.waist + (body.hip - body.waist) * 0.3 + 0.2;

function vestShoulder(body: Body): Spot[] {
  const strap = 5.6 + 2 * body.limbs;
  return [
    [strap - 1, 39],
    ...corner([strap, 28.8]),
    ...corner([strap + 4, 30.1]),
    [strap + 4, 40],
    ...corner([body.chest + 0.2, 46]),
  ];
}

function teeShoulder(body: Body): Spot[] {
  const neck = 3.8 + 2 * body.limbs;
  return [
    [neck - 1, 33.5],
    ...corner([neck, 27.4]),
    [neck + 5, 29.8],
    onArm(body, -3.2, 4.2),
    onArm(body, 5, 5.3),
    ...corner(onArm(body, 14, 5)),
    ...corner(onArm(body, 14, -4.6)),
    ...corner([body.chest - 0.2, 47]),
  ];
}

export function drawTop(pen: SKRSContext2D, body: Body, style: TopStyle, colour: string): void {
  const outline = symmetric([
    ...(style === 'vest' ? vestShoulder(body) : teeShoulder(body)),
    [body.chest + 0.3, 51],
    [body.waist - 0.2, 63],
    ...corner([waistbandHalf(body), WAISTBAND + 1]),
  ]);
  smudge(pen, outline, '#2a140830', 1);
  fillRounded(pen, outline, colour, () => {
    withMirror(pen, () => smudge(pen, new Path2D('M3 52Q8 54.5 13 51'), '#00000010', 7));
    smudge(pen, new Path2D('M-9 60l2 9M-2 63l.5 6M8 58l-3 11M11 63l-1 6'), '#00000014', 2.4);
    line(pen, outline, '#00000012', 1.8);
  });
}

export function drawBottom(
  pen: SKRSContext2D,
  body: Body,
  style: BottomStyle,
  colour: string,
): void {
  const legs = style === 'shorts' ? legOutline(body, 108, 0.6) : legOutline(body, 156, 0.2);
  const outline = symmetric([
    [5, WAISTBAND + 0.8],
    ...corner([waistbandHalf(body), WAISTBAND]),
    ...legs,
  ]);
  fillRounded(pen, outline, colour, () => {
    line(pen, new Path2D(`M-24 ${WAISTBAND + 3}q24 3 48 0`), '#00000040', 0.3);
    line(pen, new Path2D(`M0 ${WAISTBAND + 4.5}V90`), '#00000030', 0.25);
    withMirror(pen, () => {
      const crest = `M${legMiddle(body, 82)} 82L${legMiddle(body, 150)} 150`;
      smudge(pen, new Path2D(crest), '#ffffff1c', 9);
    });
  });
}

export function drawShoes(pen: SKRSContext2D, body: Body): void {
  withMirror(pen, () => {
    pen.save();
    pen.translate(legMiddle(body, 161), 160);
    const shoe = new Path2D('M-3.3 0Q0 2.5 3.3 0Q4 4 6 8Q7 12 1.5 12Q-4.4 12 -4.2 8Z');
    fillRounded(pen, shoe, '#8a6248', () => {
      line(pen, new Path2D('M-5 9.6Q1 13 7.5 10'), '#f4f0e8', 2);
      line(pen, new Path2D('M-1.3 3h3M-1.1 4.4h3.2M-.9 5.8h3.4'), '#f4f0e8', 0.4);
    });
    pen.restore();
  });
}
