// Bad versions of a good reference photo, each with the failure that it should get.
import type { PhotoFailure } from '@hemline/domain';
import { middleOf, mix } from '@hemline/engine/geometry';
import type { PersonReading } from '@hemline/engine/person';
import { cropPicture, type Picture } from '@hemline/engine/raster';

/** `severity` runs from 0, plainly bad, to 1, far worse. */
export function spoil(
  { photo, pose, matte }: PersonReading,
  severity: number,
): [PhotoFailure, Picture][] {
  const ranging = (mild: number, severe: number) => mix(mild, severe, severity);
  const relit = (light: (value: number, coverage: number) => number): Picture => ({
    ...photo,
    data: photo.data.map((value, at) =>
      at % 4 === 3 ? value : light(value, (matte.data[at >> 2] ?? 0) / 255),
    ),
  });
  const rows = (top: number, bottom: number) =>
    cropPicture(photo, {
      left: 0,
      top: Math.round(top),
      width: photo.width,
      height: Math.round(bottom) - Math.round(top),
    });
  const [eyes, shoulders] = [middleOf(pose.eye).y, middleOf(pose.shoulder).y];
  const [knees, ankles] = [middleOf(pose.knee).y, middleOf(pose.ankle).y];

  return [
    ['too_dark', relit(value => value * ranging(0.3, 0.1))],
    ['too_bright', relit(value => value * ranging(2, 3.2) + 30)],
    ['backlit', relit((value, on) => mix(value * 1.2 + 110, value * ranging(0.35, 0.15), on))],
    ['cropped_legs', rows(0, ranging(mix(knees, ankles, 0.5), knees))],
    ['cropped_head', rows(ranging(eyes, mix(eyes, shoulders, 0.7)), photo.height)],
  ];
}
