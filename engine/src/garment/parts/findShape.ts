import { greatest } from 'd3-array';
import { between, distance, middleOf, mix, pairOf, smoothstep, spanOf } from '../../geometry';
import type { Pair, Point } from '../../geometry';
import type { Cuff, TorsoShape } from '../reading';
import { locate, locatePair, type Sighting } from './landmarks';
import type { Survey } from './survey';
import type { ClothShape, PairedLandmark } from './vocabulary';

const HANGINGS = ['shoulders', 'straps', 'neck', 'bust'] as const;

const mirrorAbout =
  (middle: number) =>
  ({ x, y }: Point) => ({ x: 2 * middle - x, y });

/** Where two points that should mirror each other don't, the surer one places both. */
function balanced(pair: Pair<Sighting>, middle: number, chest: number): Pair<Point> {
  const mirror = mirrorAbout(middle);
  const discord = smoothstep(0.08, 0.22, distance(pair.left, mirror(pair.right)) / chest);
  return pairOf(side => {
    const [own, twin] = side === 'left' ? [pair.left, pair.right] : [pair.right, pair.left];
    const doubt = twin.confidence ** 3 / (own.confidence ** 3 + twin.confidence ** 3);
    return between(own, mirror(twin), discord * doubt * smoothstep(0.85, 0.55, own.confidence));
  });
}

function cuffsAt(survey: Survey, outer: PairedLandmark, inner: PairedLandmark): Pair<Cuff> {
  return pairOf(side => ({
    outer: locate(survey, `${outer}.${side}`),
    inner: locate(survey, `${inner}.${side}`),
  }));
}

/** Sleeves are of one length, so where they seem far from it the surer is mirrored. */
function findCuffs(survey: Survey, shoulder: Pair<Point>): Pair<Cuff> {
  const cuffs = cuffsAt(survey, 'outerCuff', 'innerCuff');
  const { left, right } = pairOf(side => distance(shoulder[side], cuffs[side].outer));
  if (Math.abs(left - right) < 0.75 * spanOf(shoulder)) return cuffs;
  const outer = locatePair(survey, 'outerCuff');
  const surer = outer.left.confidence > outer.right.confidence ? 'left' : 'right';
  const mirror = mirrorAbout(middleOf(shoulder).x);
  const twin = { outer: mirror(cuffs[surer].outer), inner: mirror(cuffs[surer].inner) };
  return pairOf(side => (side === surer ? cuffs[side] : twin));
}

function findTorso(survey: Survey): TorsoShape {
  const { forms } = survey;
  const [neck, shoulder, armpit] = (['neck', 'shoulder', 'armpit'] as const).map(name =>
    locatePair(survey, name),
  );
  const hasSleeves = forms.sleeved > forms.shoulders + forms.straps + forms.neck + forms.bust;
  const likeliest = greatest(HANGINGS, form => forms[form]) ?? 'shoulders';
  const isHalter = likeliest !== 'bust' && spanOf(shoulder) < 0.6 * spanOf(armpit);
  const neckline = locate(survey, 'neckline');
  const hem = locatePair(survey, 'hem');
  const top = (neck.left.x + neck.right.x + neckline.x) / 3;
  return {
    kind: 'torso',
    hangsFrom: hasSleeves ? 'shoulders' : isHalter ? 'neck' : likeliest,
    neck: balanced(neck, top, spanOf(armpit)),
    neckline,
    shoulder: balanced(shoulder, top, spanOf(armpit)),
    armpit: balanced(armpit, mix(top, middleOf(hem).x, 0.3), spanOf(armpit)),
    hem,
    cuffs: hasSleeves ? findCuffs(survey, shoulder) : null,
  };
}

export function findShape(survey: Survey, kind: ClothShape['kind']): ClothShape {
  if (kind === 'torso') return findTorso(survey);
  const waist = locatePair(survey, 'waist');
  return kind === 'skirt'
    ? { kind, waist, hem: locatePair(survey, 'hem') }
    : { kind, waist, crotch: locate(survey, 'crotch'), cuffs: cuffsAt(survey, 'hem', 'innerHem') };
}

/** Takes the neck's points from a close-up, as far as it is sure of them and they lie within it. */
export function withNeckFrom(closeUp: Survey, shape: TorsoShape): TorsoShape {
  const { top, height } = closeUp.view;
  const closer = (point: Point, sighting: Sighting) =>
    point.y < top + 0.85 * height
      ? between(point, sighting, smoothstep(0.15, 0.4, sighting.confidence))
      : point;
  return {
    ...shape,
    neck: pairOf(side => closer(shape.neck[side], locate(closeUp, `neck.${side}`))),
    neckline: closer(shape.neckline, locate(closeUp, 'neckline')),
  };
}
