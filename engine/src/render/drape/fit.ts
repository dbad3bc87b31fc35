import { bodyLandmarkSchema, easeCm, fitForEase, girthSchema } from '@hemline/domain';
import type { DrawnFit, Girth } from '@hemline/domain';
import { least } from 'd3-array';
import type { Body } from '../body/body';
import { GIRTH_LEVEL, type Cut } from './cut';

/** A hem this near above the hips still has to go round them. */
const HEM_REACH_CM = 6;

/** Puts into numbers how a cut sits on a body. */
export function describeFit(cut: Cut, { levels, measures, pixelsPerCm }: Body): DrawnFit {
  const hem = cut.top + cut.lengthCm * pixelsPerCm;
  const easeAt = (girth: Girth) => easeCm(cut.girthAt(levels[GIRTH_LEVEL[girth]]), measures[girth]);
  const covered = girthSchema.options.filter(girth => {
    const level = levels[GIRTH_LEVEL[girth]];
    return girth === cut.decidedBy || (level > cut.top && level < hem + HEM_REACH_CM * pixelsPerCm);
  });
  const landmark = least(bodyLandmarkSchema.options, name => Math.abs(levels[name] - hem)) ?? 'hip';
  return {
    fit: fitForEase(easeAt(cut.decidedBy)),
    ease: Object.fromEntries(covered.map(girth => [girth, easeAt(girth)])),
    hem: { landmark, aboveCm: Math.round((levels[landmark] - hem) / pixelsPerCm) || 0 },
    approximate: cut.approximate,
  };
}
