import { cross, least, max, mean, median, sort, sum } from 'd3-array';
import { subtract } from '../geometry';
import { getSteadiness, type Frame, type Sighting } from './sightings';

/** One piece's sightings, in order, at most one a frame. */
export type Track = Sighting[];

const LONGEST_GAP = 4;
const MIN_LINK_COVERAGE = 0.55;
const MIN_CERTAINTY = 0.8;
/** How much of a track nearby frames must see as cloth, and may see as pieces already accepted. */
const MIN_CLOTH_OVERLAP = 0.5;
const MAX_PIECE_OVERLAP = 0.4;

/** In levels of 255. Past this, another piece has been slid into the same place. */
const OTHER_COLOUR = 45;

/** Pairs each sampled pixel with where it lies in another frame, if that is within the frame. */
function project({ frame, sample }: Sighting, onto: Frame): [number, number][] {
  const { width, height } = frame.view;
  const shift = subtract(frame.origin, onto.origin);
  const pairs: [number, number][] = [];
  if (Math.abs(shift.x) >= width) return pairs;
  for (const pixel of sample) {
    const x = Math.round((pixel % width) + shift.x);
    const y = Math.round(Math.floor(pixel / width) + shift.y);
    if (x >= 0 && y >= 0 && x < width && y < height) pairs.push([pixel, y * width + x]);
  }
  return pairs;
}

const latest = (track: Track) => track[track.length - 1];
const leftOf = ({ frame, bounds }: Sighting) => frame.origin.x + bounds.left;

/** Of the part of one sighting that the other's frame shows, the share that lies on the other. */
function coverage(one: Sighting, other: Sighting): number {
  const lead = leftOf(other) - leftOf(one);
  if (lead > one.bounds.width || -lead > other.bounds.width) return 0;
  const inView = project(one, other.frame);
  const hits = inView.filter(([, pixel]) => other.frame.labels.data[pixel] === other.label);
  const [before, after] = [one.frame.view.data, other.frame.view.data];
  const changeIn = (channel: number) =>
    Math.abs(mean(hits, ([from, to]) => before[from * 4 + channel] - after[to * 4 + channel]) ?? 0);
  const isAlike = [0, 1, 2].every(channel => changeIn(channel) < OTHER_COLOUR);
  return isAlike ? hits.length / Math.max(inView.length, one.sample.length / 20) : 0;
}

function link(frames: Frame[]): Track[] {
  const tracks: Track[] = [];
  for (const { index, sightings } of frames) {
    const open = tracks.filter(track => index - latest(track).frame.index <= LONGEST_GAP);
    const matches = cross(open, sightings, (track, sighting) => {
      const fit = Math.min(coverage(latest(track), sighting), coverage(sighting, latest(track)));
      return { track, sighting, fit };
    }).filter(({ fit }) => fit > MIN_LINK_COVERAGE);

    const unclaimed = new Set(sightings);
    for (const { track, sighting } of sort(matches, ({ fit }) => -fit)) {
      if (latest(track).frame.index < index && unclaimed.delete(sighting)) track.push(sighting);
    }
    tracks.push(...[...unclaimed].map(sighting => [sighting]));
  }
  return tracks;
}

function nearestIn(track: Track, { index }: Frame): Sighting {
  return least(track, ({ frame }) => Math.abs(frame.index - index)) ?? track[0];
}

/** Frames vote: one that shows both tracks says no, and one with either in the other's place yes. */
function areOnePiece(one: Track, other: Track): boolean {
  const votes = (track: Track, rival: Track) =>
    sum(track, sighting => {
      const nearest = nearestIn(rival, sighting.frame);
      if (nearest.frame === sighting.frame) return -0.5;
      return Math.max(coverage(sighting, nearest), coverage(nearest, sighting)) > 0.6 ? 1 : 0;
    });
  return votes(one, other) + votes(other, one) > 0;
}

/** Over the nearby frames that show the track's position, the mean share of it that lies on `sightings`. */
function measureOverlap(track: Track, frames: Frame[], sightings: Set<Sighting>): number {
  const nearby = frames.slice(
    Math.max(0, track[0].frame.index - 2 * LONGEST_GAP),
    latest(track).frame.index + 2 * LONGEST_GAP,
  );
  const shares = nearby.flatMap(frame => {
    const sighting = nearestIn(track, frame);
    const inView = project(sighting, frame);
    if (inView.length < sighting.sample.length / 2) return [];
    const hits = inView.filter(([, pixel]) =>
      sightings.has(frame.sightings[frame.labels.data[pixel] - 1]),
    );
    return hits.length / inView.length;
  });
  return mean(shares) ?? 0;
}

/** A shadow or a shelf passes for cloth now and then; a garment does for as long as it is in view. */
function listSteadyTracks(frames: Frame[]): Track[] {
  const allSightings = new Set(frames.flatMap(({ sightings }) => sightings));
  return link(frames).filter(
    track =>
      (mean(track, ({ certainty }) => certainty) ?? 0) > MIN_CERTAINTY &&
      measureOverlap(track, frames, allSightings) > MIN_CLOTH_OVERLAP,
  );
}

const areaOf = (track: Track) => max(track, ({ area }) => area) ?? 0;
const heightOf = (track: Track) => max(track, ({ bounds }) => bounds.height) ?? 0;

/** Follows each piece across the frames. The pieces come in the order that the camera met them. */
export function followPieces(frames: Frame[]): Track[] {
  const steady = listSteadyTracks(frames);
  const weightOf = (track: Track) =>
    sum(track, ({ bounds, frame }) => bounds.height * getSteadiness(frame));
  const pieces: Track[] = [];
  for (const track of sort(steady, track => -weightOf(track))) {
    if (pieces.some(piece => areOnePiece(piece, track))) continue;
    if (measureOverlap(track, frames, new Set(pieces.flat())) < MAX_PIECE_OVERLAP)
      pieces.push(track);
  }

  // A cuff that peeps out between others, or a shoe on the floor, is far smaller than what hangs.
  const shortest = Math.max(0.4 * (median(pieces, heightOf) ?? 0), 0.1 * frames[0].view.height);
  const smallest = 0.3 * (median(pieces, areaOf) ?? 0);
  const way = frames[frames.length - 1].origin.x < -frames[0].view.width / 4 ? -1 : 1;
  return sort(
    pieces.filter(track => heightOf(track) > shortest && areaOf(track) > smallest),
    track => way * (mean(track, seen => leftOf(seen) + seen.bounds.width / 2) ?? 0),
  );
}
