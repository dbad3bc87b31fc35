import type { Subtype } from '@hemline/domain';
import type { Pattern, Surface } from '../../src/garment/describe/vocabulary';
import type { Picture } from '../../src/raster';
import type { Dice } from '../garment/drawing';

/** Each label lists all that the piece may be, so a missing one teaches nothing. */
export interface Labels {
  subtype: readonly Subtype[];
  pattern?: readonly Pattern[];
  surface?: readonly Surface[];
}

export interface Example extends Labels {
  /** Unique, and the seed of the dice that `cutOut` is given. */
  name: string;
  /** How often training samples it, relative to the others. */
  samplingWeight: number;
  isValidation?: boolean;
  cutOut: (dice: Dice) => Picture | Promise<Picture>;
}
