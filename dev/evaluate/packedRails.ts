import { join } from 'node:path';
import { renderSweep } from '@hemline/engine/railRendering';
import type { Mask, Picture } from '@hemline/engine/raster';
import { greatest, max, median, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { encodeFrames } from '../samples/sweeps';
import { matchUp, summariseMatches } from './scanMatching';
import { scanVideo } from './scanVideo';

const SWEEPS_PER_FILMING = 4;
const FILMINGS = [
  { size: { width: 396, height: 704 }, frameCount: 25 },
  { size: { width: 704, height: 396 }, frameCount: 17 },
];
/** A piece that never shows this share of the median piece's area counts as hidden. */
const MIN_VISIBLE_SHARE = 0.3;

function listVisibleLabels(masks: Mask[]): number[] {
  const histograms = masks.map(({ data }) => {
    const counts = new Uint32Array(256);
    for (const label of data) counts[label] = (counts[label] ?? 0) + 1;
    return counts;
  });
  const getArea = (label: number) => max(histograms, counts => counts[label]) ?? 0;
  const labels = range(1, 256).filter(label => getArea(label) > 0);
  const minArea = MIN_VISIBLE_SHARE * (median(labels, getArea) ?? 0);
  return labels.filter(label => getArea(label) > minArea);
}

async function evaluateSweep(scenes: ReturnType<typeof renderSweep>, sheet: string) {
  const found = await scanVideo(await encodeFrames(scenes.map(({ view }) => view)), sheet);
  const labels = listVisibleLabels(scenes.map(({ pieces }) => pieces));
  const candidates = scenes.flatMap(({ view, pieces }) => {
    const data = pieces.data.map(label => labels.indexOf(label) + 1);
    return matchUp(found, { picture: view, pieces: { ...pieces, data } }, labels.length);
  });
  const matches = found.flatMap(piece => {
    const inEachFrame = candidates.filter(match => match.piece === piece);
    return greatest(inEachFrame, ({ fit }) => fit) ?? [];
  });
  return labels.map((_, index) => ({ finds: matches.filter(match => match.index === index) }));
}

/** Walks along rails that are rendered in three dimensions, so that every piece's mask is known. */
export async function evaluatePackedRails(
  cutouts: Picture[],
  outputDirectory: string,
  seed: number,
): Promise<void> {
  const random = randomLcg(seed);
  const outcomes = [];
  const filmings = range(SWEEPS_PER_FILMING).flatMap(() => FILMINGS);
  for (const [index, filming] of filmings.entries()) {
    const scenes = renderSweep(cutouts, { ...filming, seed: random() ** 2 });
    outcomes.push(...(await evaluateSweep(scenes, join(outputDirectory, `packed-${index}`))));
  }
  console.log('Walks along rendered packed rails');
  console.table({
    ...summariseMatches(outcomes),
    'cut-outs': outcomes.flatMap(({ finds }) => finds).length,
  });
}
