import { between, distance, sigmoid, type Pair, type Point } from '../geometry';
import { blankField, type Field, type Picture } from '../raster/raster';
import { valueAt } from '../raster/sample';
import { frameAround, intoFrame, outOfFrame, viewThrough, type Frame } from './frame';
import { LANDMARK_SIDE, type PoseNetworks } from './networks';
import type { Joint, Pose } from './pose';

/** The circle around a body, by its centre and the point of it above the head. */
export interface BodyCircle {
  hips: Point;
  crown: Point;
}

export interface Figure {
  pose: Pose;
  /** The chance that there is a person here at all. */
  confidence: number;
  /** Coverage from 0 to 1 in the pixels of `frame`. It is coarse, and fills narrow gaps. */
  matte: Field;
  frame: Frame;
  /** A better circle than the one the figure was looked for in. */
  circle: BodyCircle;
}

export function covers({ matte, frame }: Figure, point: Point): boolean {
  const { x, y } = intoFrame(frame, point);
  return valueAt(matte, x, y) > 0.5;
}

const VALUES_PER_LANDMARK = 5;
/** Beyond this, the sigmoid is within 0.001 of 0 or 1. */
const SATURATED_LOGIT = 7;
const FRAME_SIDE_IN_RADII = 2.5;

/** One pass of the landmark model over the body in the circle. */
export async function locateFigure(
  picture: Picture,
  { hips, crown }: BodyCircle,
  networks: PoseNetworks,
): Promise<Figure> {
  const step = (Math.max(1, distance(hips, crown)) * FRAME_SIDE_IN_RADII) / LANDMARK_SIDE;
  const lean = Math.atan2(crown.x - hips.x, hips.y - crown.y);
  const frame = frameAround(hips, { width: LANDMARK_SIDE, height: LANDMARK_SIDE }, step, lean);
  const { landmarks, confidence, matteLogits } = await networks.locate(viewThrough(picture, frame));

  const joint = (index: number): Joint => {
    const [u, v, z, visibility, presence] = landmarks.subarray(index * VALUES_PER_LANDMARK);
    const { x, y } = outOfFrame(frame, { x: u - 0.5, y: v - 0.5 });
    return {
      x,
      y,
      z: z * step,
      visibility: sigmoid(visibility),
      presence: sigmoid(presence),
    };
  };
  return {
    pose: poseOf(joint),
    confidence,
    matte: decodeMatte(matteLogits, frame),
    frame,
    circle: { hips: joint(33), crown: joint(34) },
  };
}

function decodeMatte(logits: Float32Array, frame: Frame): Field {
  const matte = blankField(frame);
  for (let pixel = 0; pixel < matte.data.length; pixel++) {
    const logit = logits[pixel];
    if (logit > -SATURATED_LOGIT) matte.data[pixel] = logit > SATURATED_LOGIT ? 1 : sigmoid(logit);
  }
  return matte;
}

/** The model names sides as the person does, so its right is the picture's left. */
function poseOf(joint: (index: number) => Joint): Pose {
  const pair = (left: number, right: number): Pair<Joint> => ({
    left: joint(left),
    right: joint(right),
  });
  const midway = (a: number, b: number) => ({ ...joint(a), ...between(joint(a), joint(b), 0.5) });
  return {
    nose: joint(0),
    eye: pair(5, 2),
    ear: pair(8, 7),
    mouth: pair(10, 9),
    shoulder: pair(12, 11),
    elbow: pair(14, 13),
    wrist: pair(16, 15),
    knuckles: { left: midway(18, 20), right: midway(17, 19) },
    hip: pair(24, 23),
    knee: pair(26, 25),
    ankle: pair(28, 27),
    heel: pair(30, 29),
    toe: pair(32, 31),
  };
}
