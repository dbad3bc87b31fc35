import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { clamp, evenSteps } from '../../../src/geometry';
import { Dice } from '../../common/dice';

export interface Print {
  kind: 'stripes' | 'checks' | 'dots' | 'flowers' | 'blotches';
  inks: string[];
  repeatCm: number;
  degrees: number;
  seed: number;
}

export interface Fabric {
  colour: string;
  print?: Print;
}

type Pen = SKRSContext2D;

/** Drawn again across each edge that it passes, so that the tiles join up. */
function spot(pen: Pen, x: number, y: number, width: number, height = width, turn = 0): void {
  const reach = Math.max(width, height);
  const copies = (place: number) =>
    [place - 1, place, place + 1].filter(copy => copy > -reach && copy < 1 + reach);
  for (const across of copies(x)) {
    for (const down of copies(y)) {
      pen.beginPath();
      pen.ellipse(across, down, width, height, turn, 0, 2 * Math.PI);
      pen.fill();
    }
  }
}

/** Each draws one ink's share of a tile of side 1. */
const PRINTS: Record<Print['kind'], (pen: Pen, offset: number, share: number, dice: Dice) => void> =
  {
    stripes: (pen, offset, share, dice) =>
      pen.fillRect(0, offset, 1, share * dice.within(0.2, 0.6)),
    checks(pen, offset, share, dice) {
      const width = share * dice.within(0.15, 0.6);
      pen.globalAlpha = 0.55;
      pen.fillRect(0, offset, 1, width);
      pen.fillRect(offset, 0, width, 1);
    },
    dots(pen, offset, _, dice) {
      const radius = dice.within(0.06, 0.18);
      for (const place of [0.25, 0.75]) spot(pen, place + offset / 2, place, radius);
    },
    flowers(pen, offset, _, dice) {
      for (const row of [0.17, 0.5, 0.83]) {
        const [x, y, size] = [
          (offset + 2 * row + dice.around(0.1)) % 1,
          row + dice.around(0.12),
          dice.within(0.03, 0.075),
        ];
        for (const angle of evenSteps(x, x + 1.6 * Math.PI, 5)) {
          spot(
            pen,
            x + size * Math.cos(angle),
            y + size * Math.sin(angle),
            size * 0.75,
            size * 0.5,
            angle,
          );
        }
      }
    },
    blotches(pen, _, __, dice) {
      dice.several(3, 8, () =>
        spot(
          pen,
          dice.roll(),
          dice.roll(),
          dice.within(0.04, 0.25),
          dice.within(0.01, 0.12),
          dice.around(3),
        ),
      );
    },
  };

export function fillStyleOf(
  pen: Pen,
  { colour, print }: Fabric,
  pixelsPerCm: number,
): Pen['fillStyle'] {
  if (!print) return colour;
  const side = Math.round(clamp(print.repeatCm * pixelsPerCm, 3, 512));
  const tile = createCanvas(side, side);
  const tilePen = tile.getContext('2d');
  const dice = new Dice(print.seed);
  tilePen.scale(side, side);
  tilePen.fillStyle = colour;
  tilePen.fillRect(0, 0, 1, 1);
  print.inks.forEach((ink, i, inks) => {
    tilePen.fillStyle = ink;
    PRINTS[print.kind](tilePen, i / inks.length, 1 / inks.length, dice);
  });
  const pattern = pen.createPattern(tile, 'repeat');
  const turn = (print.degrees * Math.PI) / 180;
  const [a, b] = [Math.cos(turn), Math.sin(turn)].map(term => (term * print.repeatCm) / side);
  pattern?.setTransform({ a, b, c: -b, d: a, e: 0, f: 0 });
  return pattern ?? colour;
}
