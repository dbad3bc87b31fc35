import { distance, middleOf, type Point } from '../../geometry';
import type { Picture } from '../../raster/raster';
import { findFigure, type People } from '../findPeople';
import type { BodyCircle } from '../locate';
import type { PoseNetworks } from '../networks';
import { torsoLength } from '../pose';

/** Anyone smaller than this share of the main person is a passer-by. */
const COMPANION_SCALE = 0.7;
const SURE_HEAD = 0.65;
const MAX_LOOKS = 3;

const radiusOf = ({ hips, crown }: BodyCircle) => distance(hips, crown);

export async function hasCompany(
  picture: Picture,
  { main, others }: People,
  networks: PoseNetworks,
): Promise<boolean> {
  const torso = torsoLength(main.pose);
  const inView = ({ x }: Point) => Math.min(x, picture.width - x) > 0.35 * torso;
  for (const other of others.slice(0, MAX_LOOKS)) {
    // With two people side by side, the landmark model settles on one of them from either guess.
    const asTall =
      radiusOf(other) > 0.8 * radiusOf(main.circle) &&
      other.face.y < main.pose.nose.y + 0.5 * torso;
    if (asTall && other.score > SURE_HEAD && inView(other.face)) return true;

    const pose = (await findFigure(picture, other, networks))?.pose;
    if (!pose || torsoLength(pose) < COMPANION_SCALE * torso) continue;
    const apart = distance(middleOf(pose.shoulder), middleOf(main.pose.shoulder)) > 0.35 * torso;
    if (apart && inView(middleOf(pose.shoulder))) return true;
  }
  return false;
}
