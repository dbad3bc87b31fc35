import type { Pair, Point } from '../geometry';

export interface Joint extends Point {
  /** Depth in pixels, relative to the hips; smaller is nearer the camera. */
  z: number;
  /** The chance that nothing hides the joint. It stays high outside the frame. */
  visibility: number;
  /** The chance that the joint is inside the frame. */
  presence: number;
}

/** For someone facing the camera, `left` is on the picture's left. From behind, the two swap. */
export interface Pose {
  nose: Joint;
  eye: Pair<Joint>;
  ear: Pair<Joint>;
  mouth: Pair<Joint>;
  shoulder: Pair<Joint>;
  elbow: Pair<Joint>;
  wrist: Pair<Joint>;
  /** Midway between the knuckles of the index and little fingers. */
  knuckles: Pair<Joint>;
  hip: Pair<Joint>;
  knee: Pair<Joint>;
  ankle: Pair<Joint>;
  heel: Pair<Joint>;
  toe: Pair<Joint>;
}
