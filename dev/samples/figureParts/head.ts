import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { fill, fillRounded, line, oval, smudge, withMirror } from './paint';

/** What shows behind the head, as SVG paths. */
const HAIR_BEHIND = {
  short: 'M-7.8 11Q-9.5 -.6 0 -.6Q9.5 -.6 7.8 11Z',
  bun: 'M-7.8 13Q-10 -.6 0 -.6Q10 -.6 7.8 13Q11 19 7 21.5Q3 23 2 18Z',
  bob: 'M-9.4 21Q-11.5 -.8 0 -.8Q11.5 -.8 9.4 21Q0 24 -9.4 21Z',
  afro: 'M-7 18C-16 14 -14 -3.5 0 -3.5C14 -3.5 16 14 7 18Z',
  long: 'M-10.5 32Q-12 -.8 0 -.8Q12 -.8 10.5 32Z',
};
export type HairStyle = keyof typeof HAIR_BEHIND;

const FACE = 'M0 1C6 1 7.5 6 7.2 12C7 18 3.6 22.6 0 22.6C-3.6 22.6 -7 18 -7.2 12C-7.5 6 -6 1 0 1Z';
const FRINGE =
  'M-7.3 12.5C-9 3 -5 0 0 0C5 0 9 3 7.3 12.5Q6.4 7 2.4 4.6Q-1 7 -5.4 7.6Q-6.8 9 -7.3 12.5Z';
const LOCK = 'M7.2 9Q10 12 10.6 26Q12.5 36 10 45Q6 40 5.6 30Q5.4 22 7.2 9Z';

export function drawHairBehind(pen: SKRSContext2D, style: HairStyle, colour: string): void {
  fillRounded(pen, new Path2D(HAIR_BEHIND[style]), colour);
}

function drawEye(pen: SKRSContext2D): void {
  const lid = 'M1.7 12.1Q3.1 10.7 4.7 12';
  fill(pen, new Path2D(`${lid}Q3.2 13.1 1.7 12.1Z`), '#f6f1ea');
  fill(pen, oval([3.15, 11.95], 0.62), '#4a3020');
  fill(pen, oval([3.15, 11.95], 0.3), '#120c08');
  line(pen, new Path2D(lid), '#24160f', 0.26);
  line(pen, new Path2D('M1.6 10.1Q3.4 9.2 5.2 10.1'), '#2c1a10c0', 0.42);
}

export function drawHead(pen: SKRSContext2D, skin: string, style: HairStyle, hair: string): void {
  withMirror(pen, () => fillRounded(pen, oval([7.2, 13.4], 1.1, 2.2), skin));
  fillRounded(pen, new Path2D(FACE), skin, () => {
    withMirror(pen, () => {
      smudge(pen, new Path2D('M2 11.3H4.4'), '#2a140830', 3);
      smudge(pen, new Path2D('M4 15.6h.6'), '#d0504028', 4.5);
      smudge(pen, new Path2D('M1 12.4Q.8 14 1.4 15.6'), '#2a140828', 1);
      drawEye(pen);
    });
    line(pen, new Path2D('M-1.3 15.9Q0 16.9 1.3 15.9'), '#2a140860', 0.3);
    const lips = 'M-2.4 18.2Q-.8 17.6 0 18Q.8 17.6 2.4 18.2Q0 20.8 -2.4 18.2Z';
    fill(pen, new Path2D(lips), '#a0403c90');
    line(pen, new Path2D('M-2.4 18.2Q0 19.2 2.4 18.2'), '#401810a0', 0.2);
  });
  fillRounded(pen, new Path2D(FRINGE), hair, () => {
    smudge(pen, new Path2D('M1.5 2.4Q-3 3 -5.5 6M3.5 2.6Q6 4 6.6 7'), '#ffffff30', 1.6);
  });
  if (style === 'long') withMirror(pen, () => fillRounded(pen, new Path2D(LOCK), hair));
}
