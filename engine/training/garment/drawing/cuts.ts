import type { Pair } from '../../../src/geometry';
import type { TorsoShape } from '../../../src/garment/reading';

// Lengths are centimetres as photographed, and widths across the body run from its middle line.

export interface NeckCut {
  finish: 'band' | 'stand' | 'collar' | 'lapel' | 'hood';
  width: number;
  depth: number;
  backDepth: number;
  /** 1 for a V, 2 for a round neck, more for a square one. */
  squareness: number;
  /** The width of a band, or how far a collar or hood rises. */
  height: number;
}

/** In degrees, outward from straight down. */
export interface LimbPose {
  angle: number;
  bend: number;
}

export interface SleeveCut {
  length: number;
  /** The cuff's width as a share of the upper arm's. */
  taper: number;
  cuffBand: number;
  pose: Pair<LimbPose>;
  /** Width beyond that of a slim sleeve. */
  fullness?: number;
  puff?: number;
  raglan?: boolean;
  inFront?: boolean;
}

export interface HemCut {
  /** How far the middle hangs below the corners. */
  dip: number;
  /** How far the back shows below the front. */
  tail?: number;
  ripple?: number;
  band?: number;
}

export type Detail =
  | 'buttons'
  | 'doubleButtons'
  | 'placket'
  | 'zip'
  | 'chestPocket'
  | 'hipPockets'
  | 'pouch'
  | 'belt'
  | 'waistSeam'
  | 'yoke'
  | 'panel'
  | 'darts'
  | 'quilting'
  | 'pleats'
  | 'tiers'
  | 'wrap'
  | 'cowl'
  | 'ties';

export interface TorsoCut {
  kind: 'torso';
  hangsFrom: TorsoShape['hangsFrom'];
  neck: NeckCut;
  shoulder: number;
  shoulderDrop: number;
  chest: number;
  armpitDepth: number;
  waist: number;
  waistDepth: number;
  /** The width gained for each centimetre from the waist to the hips, and below them. */
  flare: [number, number];
  length: number;
  hem: HemCut;
  sleeve: SleeveCut | null;
  /** The fronts part from this share of the way down, to `gap` at the hem. */
  opening?: { from: number; gap: number };
  details: Detail[];
}

interface WaistCut {
  waist: number;
  hips: number;
  band: number;
  /** How far the front of the waistband sits below its back. */
  sag: number;
  details: Detail[];
}

export interface TrousersCut extends WaistCut {
  kind: 'trousers';
  rise: number;
  inseam: number;
  /** Widths at the knee and the ankle, as shares of the thigh's. */
  taper: [number, number];
  cuffBand: number;
  pose: Pair<LimbPose>;
}

export interface SkirtCut extends WaistCut {
  kind: 'skirt';
  length: number;
  flare: number;
  hem: HemCut;
  slit?: number;
}

export type Cut = TorsoCut | TrousersCut | SkirtCut;
