// On a packed or distant rail, a piece is only a few pixels wide in the usual view.
import { median } from 'd3-array';
import type { PlacedFrame } from './camera';
import { gatherPieces } from './gather';
import { separatePieces } from './separate';
import { loadView, survey } from './survey';

const ZOOM = 2;
/** In the usual view's pixels. */
const MIN_PIECE_WIDTH = 22;
/** As shares of the video's length. */
const PROBE_POSITIONS = [0.15, 0.5, 0.85];
/** Between two frames that are kept, as a share of the frame's width. */
const MAX_TRAVEL = 0.15;

async function measurePieceWidths({ view }: PlacedFrame): Promise<number[]> {
  const seen = await survey(view);
  const pieces = gatherPieces(separatePieces(seen.cloth, seen.edge), { view, seen });
  return pieces.map(({ pixels, bounds }) => pixels.length / bounds.height);
}

/** Keeps one frame in every `interval`, and more where the camera moves fast. */
export function thinFrames(frames: PlacedFrame[], interval: number): PlacedFrame[] {
  const kept = [frames[0]];
  let lastIndex = 0;
  frames.forEach((frame, index) => {
    const travel = Math.abs(frame.origin.x - frames[lastIndex].origin.x) / frame.view.width;
    const isLast = index === frames.length - 1;
    if (index - lastIndex < interval && travel < MAX_TRAVEL && !isLast) return;
    const correlations = frames.slice(lastIndex + 1, index + 1).map(other => other.correlation);
    kept.push({ ...frame, correlation: Math.min(...correlations) });
    lastIndex = index;
  });
  return kept;
}

async function enlargeFrame(frame: PlacedFrame): Promise<PlacedFrame> {
  const view = await loadView(frame.path, ZOOM);
  const origin = {
    x: (frame.origin.x * view.width) / frame.view.width,
    y: (frame.origin.y * view.height) / frame.view.height,
  };
  return { ...frame, view, origin };
}

/** Where the pieces are narrow, returns fewer frames with larger views, which cost about the same. */
export async function zoomToPieces(frames: PlacedFrame[]): Promise<PlacedFrame[]> {
  const widths: number[] = [];
  for (const position of PROBE_POSITIONS)
    widths.push(...(await measurePieceWidths(frames[Math.floor(position * frames.length)])));
  if ((median(widths) ?? Infinity) >= MIN_PIECE_WIDTH) return frames;
  return Promise.all(thinFrames(frames, ZOOM ** 2).map(enlargeFrame));
}
