import type { HandleName, Handles } from '@hemline/domain';
import { add, between, clamp, pairOf, subtract, type Pair, type Point } from '../geometry';
import { recutHem, recutTorso, recutTrousers, recutWaist } from './parts/recut';
import type { Cuff, GarmentReading, Shape } from './reading';

type PairName = 'neck' | 'armpit' | 'waist' | 'hem';

const SUFFIXES = { left: 'Left', right: 'Right' } as const;

const middlesOf = (cuffs: Pair<Cuff>) =>
  pairOf(side => between(cuffs[side].outer, cuffs[side].inner, 0.5));

function handlePoints(shape: Shape): Handles {
  const both = (name: PairName, { left, right }: Pair<Point>) => ({
    [`${name}Left`]: left,
    [`${name}Right`]: right,
  });
  switch (shape.kind) {
    case 'torso':
      return {
        ...both('neck', shape.neck),
        neckline: shape.neckline,
        ...both('armpit', shape.armpit),
        ...both('hem', shape.hem),
      };
    case 'trousers':
      return {
        ...both('waist', shape.waist),
        crotch: shape.crotch,
        ...both('hem', middlesOf(shape.cuffs)),
      };
    case 'skirt':
      return { ...both('waist', shape.waist), ...both('hem', shape.hem) };
    case 'solid':
      return {};
  }
}

/** The key points that the owner may drag. */
export function handlesOf({ shape, cutout }: GarmentReading): Handles {
  return Object.fromEntries(
    Object.entries(handlePoints(shape)).map(([name, { x, y }]) => [
      name,
      { x: clamp(x / cutout.width, 0, 1), y: clamp(y / cutout.height, 0, 1) },
    ]),
  );
}

/** Moves key points to where they were dragged, and the borders between parts with them. */
export function applyHandles(reading: GarmentReading, handles: Handles): GarmentReading {
  const { shape: before, cutout } = reading;
  if (before.kind === 'solid' || Object.keys(handles).length === 0) return reading;
  const one = (name: HandleName, point: Point) => {
    const handle = handles[name];
    return handle ? { x: handle.x * cutout.width, y: handle.y * cutout.height } : point;
  };
  const both = (name: PairName, pair: Pair<Point>) =>
    pairOf(side => one(`${name}${SUFFIXES[side]}`, pair[side]));
  const parts = { ...reading.parts, data: reading.parts.data.slice() };

  switch (before.kind) {
    case 'torso': {
      const shape = {
        ...before,
        neck: both('neck', before.neck),
        neckline: one('neckline', before.neckline),
        armpit: both('armpit', before.armpit),
        hem: both('hem', before.hem),
      };
      recutTorso(parts, before, shape);
      recutHem(parts, before.hem, shape.hem);
      return { ...reading, parts, shape };
    }
    case 'trousers': {
      const hem = middlesOf(before.cuffs);
      const dragged = both('hem', hem);
      const cuffs = pairOf(side => {
        const by = subtract(dragged[side], hem[side]);
        return {
          outer: add(before.cuffs[side].outer, by),
          inner: add(before.cuffs[side].inner, by),
        };
      });
      const shape = {
        ...before,
        waist: both('waist', before.waist),
        crotch: one('crotch', before.crotch),
        cuffs,
      };
      recutTrousers(parts, before, shape);
      recutWaist(parts, before.waist, shape.waist);
      return { ...reading, parts, shape };
    }
    case 'skirt': {
      const shape = { ...before, waist: both('waist', before.waist), hem: both('hem', before.hem) };
      recutWaist(parts, before.waist, shape.waist);
      recutHem(parts, before.hem, shape.hem);
      return { ...reading, parts, shape };
    }
  }
}
