import type { PhotoFailure, PhotoVerdict } from '@hemline/domain';
import type { Picture } from '../../raster/raster';
import { findHeadlessFigure, findPeople } from '../findPeople';
import type { PoseNetworks } from '../networks';
import { adviceFor } from './advice';
import { hasCompany } from './company';
import { framingFailures } from './framing';
import { lightFailures } from './light';
import { stanceFailures } from './stance';

/** The long side that a photo is scaled to for checking. */
export const CHECK_SIDE = 640;

const failed = (failures: PhotoFailure[]): PhotoVerdict => ({
  passed: false,
  failures,
  advice: [],
});

/** Whether a photo can serve as the reference photo, and what would make it better. */
export async function checkPhoto(picture: Picture, networks: PoseNetworks): Promise<PhotoVerdict> {
  const people = await findPeople(picture, networks);
  const figure = people?.main ?? (await findHeadlessFigure(picture, networks));
  const light = lightFailures(picture, figure);
  // In the dark there is no telling whether anyone is there.
  if (!figure) return failed(light.includes('too_dark') ? light : ['no_person', ...light]);
  if (people && (await hasCompany(picture, people, networks))) {
    return failed(['several_people', ...light]);
  }

  const framing = framingFailures(figure, picture);
  // Without a face, front and back look alike.
  const stance = framing.includes('cropped_head')
    ? []
    : stanceFailures(figure.pose, !framing.includes('cropped_legs'));
  const failures = [...framing, ...stance, ...light];
  if (failures.length > 0) return failed(failures);
  return { passed: true, failures, advice: adviceFor(picture, figure) };
}
