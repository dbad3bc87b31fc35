import { Path2D, PathOp, type SKRSContext2D } from '@napi-rs/canvas';

/** Centimetres on a 170 cm figure: x from its middle, y down from the crown. */
export type Spot = readonly [x: number, y: number];

/** A closed curve that rounds off each spot. A spot given twice stays a corner. */
export function curveAround(spots: readonly Spot[]): Path2D {
  const path = new Path2D();
  [...spots, ...spots.slice(0, 1)].forEach(([x, y], index) => {
    const [nextX, nextY] = spots[(index + 1) % spots.length] ?? [x, y];
    if (index === 0) path.moveTo((x + nextX) / 2, (y + nextY) / 2);
    else path.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
  });
  path.closePath();
  return path;
}

export const corner = (spot: Spot): Spot[] => [spot, spot];

export const mirrored = (spots: readonly Spot[]): Spot[] =>
  spots.map(([x, y]): Spot => [-x, y]).reverse();

/** The whole of a shape from its right half, listed from top to bottom. */
export const symmetric = (half: readonly Spot[]): Path2D =>
  curveAround([...half, ...mirrored(half)]);

export const onBothSides = (spots: readonly Spot[]): Path2D[] =>
  [spots, mirrored(spots)].map(curveAround);

export const unite = (...paths: Path2D[]): Path2D =>
  paths.reduce((whole, path) => whole.op(path, PathOp.Union), new Path2D()).asWinding();

export function oval([x, y]: Spot, halfWidth: number, halfHeight = halfWidth): Path2D {
  const path = new Path2D();
  path.ellipse(x, y, halfWidth, halfHeight, 0, 0, 2 * Math.PI);
  return path;
}

export function fill(pen: SKRSContext2D, path: Path2D, colour: string): void {
  pen.fillStyle = colour;
  pen.fill(path);
}

export function line(pen: SKRSContext2D, path: Path2D, colour: string, width: number): void {
  Object.assign(pen, { strokeStyle: colour, lineWidth: width, lineCap: 'round' });
  pen.stroke(path);
}

/** A line that fades outward, as faint strokes of growing width: far quicker than a blur. */
export function smudge(pen: SKRSContext2D, path: Path2D, colour: string, width: number): void {
  const layers = 10;
  pen.save();
  Object.assign(pen, { globalAlpha: 1 / layers, lineJoin: 'round' });
  for (let layer = 1; layer <= layers; layer++) {
    line(pen, path, colour, width * (layer / layers) ** 1.5);
  }
  pen.restore();
}

/** Fills a shape and darkens it toward its edges. `details` are clipped to it. */
export function fillRounded(
  pen: SKRSContext2D,
  path: Path2D,
  colour: string,
  details?: () => void,
): void {
  fill(pen, path, colour);
  pen.save();
  pen.clip(path);
  details?.();
  pen.translate(-0.4, -0.2);
  smudge(pen, path, '#2a14083c', 6);
  pen.restore();
}

export function withMirror(pen: SKRSContext2D, drawRightHalf: () => void): void {
  drawRightHalf();
  pen.scale(-1, 1);
  drawRightHalf();
  pen.scale(-1, 1);
}
