// Tracking follows a camera that moves along the rail. One that zooms or swings about loses its
// position, and finds the same pieces again.
import { max, mean, median, sort, sum } from 'd3-array';
import { isAligned } from './consensus';
import type { Track } from './follow';
import type { Frame } from './sightings';

/** Below this correlation with the frame before, a frame's position is unknown. */
const LOST_CORRELATION = 0.6;
/** In levels of 255, for each of red, green and blue. */
const MAX_COLOUR_DIFFERENCE = 30;
/** As a share of the frame's width or height. */
const DETAIL_EXTENT = 0.8;

const isLost = ({ correlation }: Frame) => correlation < LOST_CORRELATION;
const countAlignedFrames = (track: Track) => track.filter(({ frame }) => isAligned(frame)).length;
const getFirstIndex = (track: Track) => track[0].frame.index;
const getLastIndex = (track: Track) => track[track.length - 1].frame.index;

/** A print or a weave from close by. A wide piece also fills the frame, but in frames that align. */
function isDetail(track: Track): boolean {
  const extent = median(track, ({ bounds, frame: { view } }) =>
    Math.max(bounds.width / view.width, bounds.height / view.height),
  );
  return (extent ?? 0) > DETAIL_EXTENT && countAlignedFrames(track) < Math.max(2, track.length / 4);
}

/** Splits the tracks wherever the position was lost and no piece stayed in view. */
function groupIntoShots(tracks: Track[], frames: Frame[]): Track[][] {
  const shots: Track[][] = [];
  for (const track of sort(tracks, getFirstIndex)) {
    const shot = shots.at(-1);
    const gap = frames.slice((max(shot ?? [], getLastIndex) ?? 0) + 1, getFirstIndex(track) + 1);
    if (shot && !gap.some(isLost)) shot.push(track);
    else shots.push([track]);
  }
  return shots.map(shot => tracks.filter(track => shot.includes(track)));
}

function haveSameColour(first: Track, second: Track): boolean {
  return [0, 1, 2].every(channel => {
    const getLevel = (track: Track) => mean(track, ({ colour }) => colour[channel]) ?? 0;
    return Math.abs(getLevel(first) - getLevel(second)) < MAX_COLOUR_DIFFERENCE;
  });
}

/** True if `other` has a run of neighbours with the colours of all of `shot`, in order. */
function isContainedIn(shot: Track[], other: Track[]): boolean {
  return other.some(
    (_, start) =>
      start + shot.length <= other.length &&
      shot.every((track, index) => haveSameColour(track, other[start + index])),
  );
}

/** Removes close-up details, and shots that repeat a steadier one. `tracks` are in rail order. */
export function removeRevisits(tracks: Track[], frames: Frame[]): Track[] {
  const shots = sort(groupIntoShots(tracks, frames), shot => -sum(shot, countAlignedFrames));
  const isRedundant = (shot: Track[], steadier: Track[][]) =>
    // One colour alone is too weak a match: it could be another black top.
    steadier.some(other => shot.every(isDetail) || (shot.length > 1 && isContainedIn(shot, other)));
  const redundant = shots.filter((shot, rank) => isRedundant(shot, shots.slice(0, rank))).flat();
  return tracks.filter(track => !redundant.includes(track));
}
