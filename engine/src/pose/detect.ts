import { distance, sigmoid, type Point } from '../geometry';
import type { Picture } from '../raster/raster';
import { frameAround, outOfFrame, viewThrough } from './frame';
import { DETECTOR_SIDE, type PoseNetworks } from './networks';

/** The detector finds heads, and from each one guesses the circle that holds the whole body. */
export interface Detection {
  score: number;
  face: Point;
  faceSize: number;
  hips: Point;
  /** On the circle, straight above the head. */
  crown: Point;
}

const MIN_SCORE = 0.3;
const VALUES_PER_BOX = 12;

const ANCHORS: Point[] = [
  { cells: 28, perCell: 2 },
  { cells: 14, perCell: 2 },
  { cells: 7, perCell: 6 },
].flatMap(({ cells, perCell }) =>
  Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    const stride = DETECTOR_SIDE / cells;
    return { x: ((cell % cells) + 0.5) * stride, y: (Math.floor(cell / cells) + 0.5) * stride };
  }),
);

/** One detection for each head, the surest first. */
export async function detectPeople(picture: Picture, networks: PoseNetworks): Promise<Detection[]> {
  const step = Math.max(picture.width, picture.height) / DETECTOR_SIDE;
  const centre = { x: (picture.width - 1) / 2, y: (picture.height - 1) / 2 };
  const frame = frameAround(centre, { width: DETECTOR_SIDE, height: DETECTOR_SIDE }, step);
  const { boxes, logits } = await networks.detect(viewThrough(picture, frame));

  const candidates = ANCHORS.flatMap((anchor, index): Detection[] => {
    const score = sigmoid(logits[index]);
    if (score < MIN_SCORE) return [];
    const box = boxes.subarray(index * VALUES_PER_BOX);
    const pointAt = (at: number) =>
      outOfFrame(frame, { x: anchor.x + box[at] - 0.5, y: anchor.y + box[at + 1] - 0.5 });
    return [
      { score, face: pointAt(0), faceSize: box[2] * step, hips: pointAt(4), crown: pointAt(6) },
    ];
  });

  const kept: Detection[] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    const seen = kept.some(other => distance(other.face, candidate.face) < 0.6 * other.faceSize);
    if (!seen) kept.push(candidate);
  }
  return kept;
}
