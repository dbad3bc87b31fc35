import type { Flanks } from '../body/trunk';
import type { Panel } from '../mesh';
import type { Cut } from './cut';

/** A garment hung on the body, ready to paint. */
export interface Draped {
  /** Back to front. */
  panels: Panel[];
  cut: Cut;
  outline: Flanks;
  /** The y where it ends. */
  hem: number;
  /** The share of the arm that its sleeves cover. */
  sleeves: number;
}
