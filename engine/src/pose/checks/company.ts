import { distance, middleOf } from '../../geometry';
import type { Picture } from '../../raster/raster';
import { findFigure, type People } from '../findPeople';
import type { PoseNetworks } from '../networks';
import { torsoLength } from '../pose';

/** Anyone smaller than this share of the main person is a passer-by. */
const COMPANION_SCALE = 0.7;
const MAX_LOOKS = 3;

export async function hasCompany(
  picture: Picture,
  { main, others }: People,
  networks: PoseNetworks,
): Promise<boolean> {
  const torso = torsoLength(main.pose);
  for (const other of others.slice(0, MAX_LOOKS)) {
    const pose = (await findFigure(picture, other, networks))?.pose;
    if (!pose || torsoLength(pose) < COMPANION_SCALE * torso) continue;
    const apart = distance(middleOf(pose.shoulder), middleOf(main.pose.shoulder)) > 0.35 * torso;
    const inView = [pose.shoulder.left, pose.shoulder.right].every(
      ({ x }) => x > 0 && x < picture.width,
    );
    if (apart && inView) return true;
  }
  return false;
}
