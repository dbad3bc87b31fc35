import { distance, middleOf, pairOf, type Pair, type Point } from '../geometry';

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

/** The same pose with every joint moved. Depths stay as they were. */
export function movePose({ nose, ...pairs }: Pose, move: (point: Point) => Point): Pose {
  const moved = (joint: Joint): Joint => {
    const { x, y } = move(joint);
    return { x, y, z: joint.z, visibility: joint.visibility, presence: joint.presence };
  };
  const pose = { nose: moved(nose), ...pairs };
  for (const name of Object.keys(pairs) as (keyof typeof pairs)[]) {
    pose[name] = pairOf(side => moved(pairs[name][side]));
  }
  return pose;
}

/** From the shoulders to the hips: about 50 cm on an adult, and the yardstick for all else. */
export const torsoLength = ({ shoulder, hip }: Pose): number =>
  distance(middleOf(shoulder), middleOf(hip));
