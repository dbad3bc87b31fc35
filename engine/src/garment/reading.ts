import type { Category, Subtype } from '@hemline/domain';
import type { Pair, Point } from '../geometry';
import type { Mask, Picture } from '../raster';

export const Part = {
  none: 0,
  /** The front of a top with its collar or hood, a whole skirt, or trousers above the crotch. */
  body: 1,
  /** A sleeve from its armhole, or a leg from the crotch down. */
  leftLimb: 2,
  rightLimb: 3,
  /** The inside of the back, seen through the neck, an open front or under the hem. A wearer hides it. */
  innerBack: 4,
} as const;
export type Part = (typeof Part)[keyof typeof Part];

/** The two ends of a sleeve's or leg's opening. */
export interface Cuff {
  outer: Point;
  inner: Point;
}

/** Tops, dresses and jackets. */
export interface TorsoShape {
  kind: 'torso';
  /** Halters hang from the neck and strapless pieces from the bust. */
  hangsFrom: 'shoulders' | 'straps' | 'neck' | 'bust';
  /**
   * Where the shoulder seam meets the neck opening, at the base of any collar or hood. On straps,
   * their inner top ends; on a strapless piece, its top corners.
   */
  neck: Pair<Point>;
  /** The lowest point of the front neck opening. */
  neckline: Point;
  /** The top of each armhole: the outer end of the shoulder seam or strap. */
  shoulder: Pair<Point>;
  /** The bottom of each armhole. */
  armpit: Pair<Point>;
  hem: Pair<Point>;
  cuffs: Pair<Cuff> | null;
}

export interface TrousersShape {
  kind: 'trousers';
  waist: Pair<Point>;
  crotch: Point;
  cuffs: Pair<Cuff>;
}

export interface SkirtShape {
  kind: 'skirt';
  waist: Pair<Point>;
  hem: Pair<Point>;
}

/** Shoes and accessories, which are placed whole. */
export interface SolidShape {
  kind: 'solid';
}

export type Shape = TorsoShape | TrousersShape | SkirtShape | SolidShape;

/** All that the renderer needs of a garment. Points are in the cut-out's pixels. */
export interface GarmentReading<S extends Shape = Shape> {
  category: Category;
  subtype: Subtype;
  /** Upright and cropped close, with no hanger and no fringe of the backdrop's colour. */
  cutout: Picture;
  /** A `Part` for each pixel of the cut-out; `none` only where it is fully transparent. */
  parts: Mask;
  shape: S;
  /** Set for a piece lifted off a model, whose body gives the scale and rounds the cloth. */
  worn: { pixelsPerCm: number } | null;
}
