import { pairOf, type Pair, type Point, type Warp } from '../geometry';
import type { Cuff, Shape } from './reading';

/** The same shape with every key point moved. */
export function moveShape<S extends Shape>(shape: S, move: Warp): S;
export function moveShape(shape: Shape, move: Warp): Shape {
  const both = (pair: Pair<Point>) => pairOf(side => move(pair[side]));
  const cuffs = (pair: Pair<Cuff>) =>
    pairOf(side => ({ outer: move(pair[side].outer), inner: move(pair[side].inner) }));

  switch (shape.kind) {
    case 'torso':
      return {
        ...shape,
        neck: both(shape.neck),
        neckline: move(shape.neckline),
        shoulder: both(shape.shoulder),
        armpit: both(shape.armpit),
        hem: both(shape.hem),
        cuffs: shape.cuffs && cuffs(shape.cuffs),
      };
    case 'trousers':
      return {
        ...shape,
        waist: both(shape.waist),
        crotch: move(shape.crotch),
        cuffs: cuffs(shape.cuffs),
      };
    case 'skirt':
      return { ...shape, waist: both(shape.waist), hem: both(shape.hem) };
    case 'solid':
      return shape;
  }
}
