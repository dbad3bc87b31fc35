import { Path2D } from '@napi-rs/canvas';
import { formatHex, interpolate } from 'culori';
import type { Dice, Pen } from '../../garment/drawing';

type Paint = Pen['fillStyle'];

export interface Palette {
  /** The main colour, and the same with its print if it has one. */
  colour: string;
  cloth: Paint;
  metal: string;
}

/** Draws one thing about the origin, in centimetres. */
export type Design = (brush: Brush, dice: Dice) => void;

export const oval = (x: number, y: number, across: number, down = across): string =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0Z`;

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const path = new Path2D();
  path.roundRect(x, y, width, height, radius);
  return path.toSVGString();
}

/** Paints SVG paths so that they look rounded and lit from the upper left. */
export class Brush {
  constructor(
    private readonly pen: Pen,
    readonly palette: Palette,
  ) {}

  /** The main colour, toward black below zero and toward white above it. */
  toned(by: number): string {
    return formatHex(interpolate([this.palette.colour, by < 0 ? '#000' : '#fff'])(Math.abs(by)));
  }

  /** `details` are clipped to the shape, and share its light. */
  solid(outline: string, paint = this.palette.cloth, details?: () => void): void {
    const { pen } = this;
    const path = new Path2D(outline);
    const [left, top, right, bottom] = path.computeTightBounds();
    pen.save();
    pen.fillStyle = paint;
    pen.fill(path);
    pen.clip(path);
    details?.();
    const light = pen.createLinearGradient(left, top, (left + right) / 2, bottom);
    light.addColorStop(0, '#ffffff26');
    light.addColorStop(0.5, '#80808000');
    light.addColorStop(1, '#00000024');
    pen.fillStyle = light;
    pen.fill(path);
    const reach = Math.min(right - left, bottom - top, 12) / 4;
    for (let coat = 1; coat <= 8; coat++) this.line(outline, reach * (coat / 8) ** 2, '#00000008');
    pen.restore();
  }

  line(path: string, width: number, paint = this.palette.cloth, dashes: number[] = []): void {
    const { pen } = this;
    Object.assign(pen, {
      strokeStyle: paint,
      lineWidth: width,
      lineCap: 'round',
      lineJoin: 'round',
    });
    pen.setLineDash(dashes);
    pen.stroke(new Path2D(path));
    pen.setLineDash([]);
  }

  /** A line with darker edges, such as a handle or a chain. */
  cord(path: string, width: number, paint = this.palette.cloth, dashes: number[] = []): void {
    this.line(path, width, paint, dashes);
    this.line(path, width, '#00000040', dashes);
    this.line(path, width * 0.7, paint, dashes);
    this.line(path, width * 0.25, '#ffffff22', dashes);
  }

  seam(path: string): void {
    this.line(path, 0.14, '#00000050');
  }

  stitches(path: string): void {
    this.line(path, 0.08, '#ffffff60', [0.3, 0.3]);
  }

  /** A soft highlight, or in black a soft fold. */
  gleam(path: string, width: number, colour = '#ffffff'): void {
    for (let coat = 1; coat <= 6; coat++) this.line(path, (width * coat) / 6, `${colour}09`);
  }

  moved(change: (pen: Pen) => void, draw: () => void): void {
    this.pen.save();
    change(this.pen);
    draw();
    this.pen.restore();
  }

  mirrored(drawHalf: () => void): void {
    drawHalf();
    this.moved(pen => pen.scale(-1, 1), drawHalf);
  }
}

export function anyOf(...designs: Design[]): Design {
  return (brush, dice) => designs[dice.whole(0, designs.length - 1)](brush, dice);
}
