import { minIndex } from 'd3-array';
import { add, between, distance, evenSteps, mix, scale, smoothstep } from '../../../src/geometry';
import type { Curve, Path, Point } from '../../../src/geometry';
import type { Cuff } from '../../../src/garment/reading';
import type { LimbPose, SleeveCut } from './cuts';
import type { Dice } from '../../common/dice';
import { at, beside, DEGREE, lastOf, shift, strip } from './lines';
import type { Piece } from './sketch';
import { creasesBetween } from './trimmings';

export interface Sleeve {
  piece: Omit<Piece, 'label'>;
  cuff: Cuff;
  inFront: boolean;
}

interface Step {
  point: Point;
  /** The unit vector across the sleeve, toward the body. */
  across: Point;
  along: number;
}

const STEPS = 22;

interface Arm extends LimbPose {
  /** The heading at the shoulder seam, in degrees. */
  start: number;
  elbow: number;
}

/** The outer edge leaves along the shoulder, rounds the cap over `cap` cm, and bends at the elbow. */
function outerEdge(
  shoulder: Point,
  length: number,
  { start, angle, bend, elbow }: Arm,
  cap: number,
): Step[] {
  let point = shoulder;
  return evenSteps(0, 1, STEPS).map((share, i) => {
    const along = length * share ** 1.4;
    const rounded = mix(Math.max(start, angle), angle, 1 - Math.exp(-along / cap));
    const heading = (rounded + bend * smoothstep(elbow - 8, elbow + 8, along)) * DEGREE;
    const stride = along - length * (Math.max(0, i - 1) / (STEPS - 1)) ** 1.4;
    point = add(point, scale(at(Math.sin(heading), Math.cos(heading)), stride));
    return { point, across: at(-Math.cos(heading), Math.sin(heading)), along };
  });
}

/** A right sleeve on an armhole that runs from the shoulder to the armpit. */
export function drawSleeve(
  cut: SleeveCut,
  pose: LimbPose,
  armhole: Path,
  bodyWidth: Curve,
  dice: Dice,
): Sleeve {
  const armpit = lastOf(armhole);
  const arm = { ...pose, start: cut.puff ? 75 : dice.within(42, 70), elbow: dice.within(28, 40) };
  const { fullness = 0 } = cut;
  const narrowest = dice.within(4, 9) + (cut.inFront ? 2 : 0) + fullness / 2;
  const nearest = (steps: Step[]) => minIndex(steps, ({ point }) => distance(point, armpit));
  const clearsBody = (cap: number) => {
    const level = outerEdge(armhole[0], 60, { ...arm, bend: 0 }, cap).find(
      ({ point }) => point.y > armpit.y,
    );
    return !level || level.point.x - armpit.x > narrowest;
  };
  const cap = evenSteps(2.5, 14, 12).find(clearsBody) ?? 14;
  const steps = outerEdge(armhole[0], cut.length, arm, cap);
  const pit = nearest(steps);
  const visible = distance(steps[pit].point, armpit);
  const upperArm = Math.max(visible, 10 + fullness);
  const gathered = cut.cuffBand > 3 ? dice.within(0, 0.3) : 0;
  const cuffWidth = Math.max(6, upperArm * cut.taper);
  const pinch = (along: number) =>
    (cuffWidth *
      gathered *
      smoothstep(cut.length - cut.cuffBand - 5, cut.length - cut.cuffBand, along)) /
    2;
  const puff = (along: number) =>
    (cut.puff ?? 0) * Math.sin(Math.PI * Math.min(1, along / Math.min(cut.length, 30)) ** 0.6);

  const outer = steps.map(({ point, across, along }) =>
    add(point, scale(across, pinch(along) - puff(along))),
  );
  const inner = [
    armpit,
    ...steps.slice(pit + 1).map(({ point, across, along }) => {
      const share = (along - steps[pit].along) / (cut.length - steps[pit].along);
      const width = mix(upperArm, cuffWidth, share ** 1.4) - pinch(along);
      const easing = cut.inFront ? smoothstep(0, 14, along - steps[pit].along) : 1;
      return add(point, scale(across, mix(visible, width, easing)));
    }),
  ];
  const opening = [lastOf(outer), lastOf(inner)];
  const clearance = ({ x, y }: Point) => x - bodyWidth(y);
  const isHidden = outer.some(point => point.y > armpit.y && clearance(point) < 3.5);
  const inFront = Boolean(cut.inFront) || isHidden;
  const across = evenSteps(1, 0, 20).map(share => between(opening[0], opening[1], share));
  const innerEnd = inFront
    ? opening[1]
    : (across.find(point => clearance(point) > -0.3) ?? opening[1]);
  const edge = [...outer, ...inner.toReversed()];
  const cuffLine = [between(opening[0], opening[1], -0.4), between(opening[0], opening[1], 1.4)];

  return {
    cuff: { outer: opening[0], inner: innerEnd },
    inFront,
    piece: {
      outline: [...edge, ...shift(armhole, -0.4, 0.1).toReversed()],
      cloth: 'sleeve',
      edges: [edge],
      patches: [
        { outline: strip(cuffLine, cut.cuffBand), cloth: cut.cuffBand > 2.5 ? 'trim' : 'sleeve' },
        ...(cut.raglan && dice.chance(0.4)
          ? [{ outline: strip(beside(outer, 0.7), 1.5), cloth: 'tag' as const }]
          : []),
      ],
      seams: inFront && !cut.raglan ? [armhole] : [],
      folds: creasesBetween(
        outer.slice(Math.min(pit, STEPS - 8)),
        [armpit, ...inner],
        cut.length / 7,
        dice,
      ),
    },
  };
}
