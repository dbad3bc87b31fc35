import { clamp, pairOf, type Pair, type Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';
import { moveShape } from '../moveShape';
import { Part, type Cuff } from '../reading';
import type { ClothShape } from './vocabulary';

/** As a share of the cut-out's long side. */
const REACH = 0.035;

/** The nearest point on the border of a region, or the point itself if there is none within reach. */
function nearestBorder(parts: Mask, point: Point, isIn: (part: number) => boolean): Point {
  const reach = Math.ceil(REACH * Math.max(parts.width, parts.height));
  const holds = (x: number, y: number) => isIn(valueAt(parts, x, y));
  let [nearest, least] = [point, reach ** 2];
  for (let y = Math.round(point.y) - reach; y <= point.y + reach; y++) {
    for (let x = Math.round(point.x) - reach; x <= point.x + reach; x++) {
      const away = (x - point.x) ** 2 + (y - point.y) ** 2;
      if (away >= least || !holds(x, y)) continue;
      if (holds(x - 1, y) && holds(x + 1, y) && holds(x, y - 1) && holds(x, y + 1)) continue;
      [nearest, least] = [{ x, y }, away];
    }
  }
  return nearest;
}

/** Moves each key point on to the edge of the part that it belongs to. */
export function snapShape(rough: ClothShape, parts: Mask): ClothShape {
  const shape = moveShape(rough, ({ x, y }) => ({
    x: clamp(x, 0, parts.width - 1),
    y: clamp(y, 0, parts.height - 1),
  }));
  const onto = (wanted: Part, point: Point) => nearestBorder(parts, point, part => part === wanted);
  const onBody = (pair: Pair<Point>) => pairOf(side => onto(Part.body, pair[side]));
  const onLimbs = (cuffs: Pair<Cuff>) =>
    pairOf(side => ({
      outer: onto(Part[`${side}Limb`], cuffs[side].outer),
      inner: onto(Part[`${side}Limb`], cuffs[side].inner),
    }));

  switch (shape.kind) {
    case 'torso':
      return {
        ...shape,
        neck: onBody(shape.neck),
        neckline: onto(Part.body, shape.neckline),
        shoulder: pairOf(side =>
          nearestBorder(parts, shape.shoulder[side], part => part !== Part.none),
        ),
        armpit: onBody(shape.armpit),
        hem: onBody(shape.hem),
        cuffs: shape.cuffs && onLimbs(shape.cuffs),
      };
    case 'trousers':
      return { ...shape, waist: onBody(shape.waist), cuffs: onLimbs(shape.cuffs) };
    case 'skirt':
      return { ...shape, waist: onBody(shape.waist), hem: onBody(shape.hem) };
  }
}
