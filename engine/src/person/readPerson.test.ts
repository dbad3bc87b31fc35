import { beforeAll, describe, expect, test } from 'vitest';
import { drawFigure } from '../../../dev/samples/figure';
import { between, middleOf } from '../geometry';
import { decodePicture, valueAt } from '../raster';
import { readPerson, Region } from '.';

const photoOf = async options => decodePicture(await drawFigure(options), 1280);

describe.each([
  ['light skin and blonde hair', { skin: 'light', hair: 'blonde', hairStyle: 'bob' }],
  ['dark skin and an afro', { skin: 'dark', hair: 'black', hairStyle: 'afro' }],
  ['a large body', { skin: 'brown', build: 'large' }],
])('someone with %s', (_, looks) => {
  const options = { bottom: 'shorts', ...looks };
  let person;
  beforeAll(async () => {
    person = await readPerson(await photoOf(options));
  });

  test('has each part of the body in its region', () => {
    const { nose, eye, shoulder, elbow, wrist, hip, knee, ankle } = person.pose;
    const regionAt = ({ x, y }) => valueAt(person.regions, x, y);
    expect({
      crown: regionAt(between(middleOf(shoulder), middleOf(eye), 1.32)),
      face: regionAt(nose),
      chest: regionAt(between(middleOf(shoulder), middleOf(hip), 0.35)),
      forearm: regionAt(between(elbow.left, wrist.left, 0.3)),
      hip: regionAt(hip.right),
      shin: regionAt(between(knee.right, ankle.right, 0.3)),
      underArm: regionAt(between(wrist.left, hip.left, 0.25)),
      betweenShins: regionAt(between(middleOf(knee), middleOf(ankle), 0.5)),
    }).toEqual({
      // The drawing's hair has no strands, so it can pass for a cap.
      crown: expect.toBeOneOf([Region.hair, Region.hat]),
      face: Region.skin,
      chest: Region.upper,
      forearm: Region.skin,
      hip: Region.lower,
      shin: Region.skin,
      underArm: Region.background,
      betweenShins: Region.background,
    });
  });

  test('has a matte that follows their outline', async () => {
    // Above the skirting board, the person is whatever stays the same when the wall is repainted.
    const repainted = await photoOf({ ...options, backdrop: '#101010' });
    let [both, either] = [0, 0];
    for (let pixel = 0; pixel < person.matte.data.length * 0.75; pixel++) {
      const truth = Math.abs(repainted.data[pixel * 4 + 1] - person.photo.data[pixel * 4 + 1]) < 90;
      const found = person.matte.data[pixel] >= 128;
      both += truth && found;
      either += truth || found;
    }
    expect(both / either).toBeGreaterThan(0.97);
  });

  test('has background exactly where the matte is under half', () => {
    const agrees = (region, pixel) =>
      (region === Region.background) === person.matte.data[pixel] < 128;
    expect(person.regions.data.every(agrees)).toBe(true);
  });
});

test('refuses a photo of nobody', async () => {
  const photo = await photoOf({ framing: 'empty' });
  await expect(readPerson(photo)).rejects.toMatchObject({ code: 'no_person' });
});
