import type { Pair, Point } from '../../geometry';
import { Part, type Shape } from '../reading';

/** The side of the square that the parts network looks at. */
export const VIEW_SIDE = 128;

/** What the network tells apart within a cut-out. `none` is backdrop that the mask let through. */
export const Label = { ...Part, hanger: 5 } as const;
export type Label = (typeof Label)[keyof typeof Label];
export const LABEL_COUNT = Object.keys(Label).length;

/** In training these are sometimes wrong, so they only sway the network where it is unsure. */
export const SLEEVE_HINTS = ['longSleeves', 'shortSleeves', 'noSleeves'] as const;

/** What the network is told of a view: the kind of garment, or that it is a close-up of a neck. */
export const HINTS = ['unknown', 'torso', 'trousers', 'skirt', 'neck', ...SLEEVE_HINTS] as const;
export type Hint = (typeof HINTS)[number];

/** Tops without sleeves go by what they hang from. `other` is no whole, upright garment. */
export const FORMS = [
  'sleeved',
  'shoulders',
  'straps',
  'neck',
  'bust',
  'trousers',
  'skirt',
  'other',
] as const;
export type Form = (typeof FORMS)[number];

const PAIRED = [
  'neck',
  'shoulder',
  'armpit',
  'hem',
  'outerCuff',
  'innerCuff',
  'waist',
  'innerHem',
] as const;
export type PairedLandmark = (typeof PAIRED)[number];

/** Pairs come first, left before right, which the training loop relies on to mirror a view. */
export const LANDMARKS = [
  ...PAIRED.flatMap(name => [`${name}.left`, `${name}.right`] as const),
  'neckline',
  'crotch',
] as const;
export type Landmark = (typeof LANDMARKS)[number];

/** A shape that is cut from cloth, and so has parts. */
export type ClothShape = Exclude<Shape, { kind: 'solid' }>;

export function formOf(shape: ClothShape): Form {
  if (shape.kind !== 'torso') return shape.kind;
  return shape.cuffs ? 'sleeved' : shape.hangsFrom;
}

export function landmarksOf(shape: ClothShape): Partial<Record<Landmark, Point>> {
  const both = (name: PairedLandmark, { left, right }: Pair<Point>) => ({
    [`${name}.left`]: left,
    [`${name}.right`]: right,
  });
  const cuffs = (name: PairedLandmark, end: 'outer' | 'inner') =>
    shape.kind !== 'skirt' && shape.cuffs
      ? both(name, { left: shape.cuffs.left[end], right: shape.cuffs.right[end] })
      : {};

  switch (shape.kind) {
    case 'torso':
      return {
        neckline: shape.neckline,
        ...both('neck', shape.neck),
        ...both('shoulder', shape.shoulder),
        ...both('armpit', shape.armpit),
        ...both('hem', shape.hem),
        ...cuffs('outerCuff', 'outer'),
        ...cuffs('innerCuff', 'inner'),
      };
    case 'trousers':
      return {
        crotch: shape.crotch,
        ...both('waist', shape.waist),
        ...cuffs('hem', 'outer'),
        ...cuffs('innerHem', 'inner'),
      };
    case 'skirt':
      return { ...both('waist', shape.waist), ...both('hem', shape.hem) };
  }
}
