import { describe, expect, test } from 'vitest';
import { drawFigure } from '../../../dev/samples/figure';
import { mix } from '../geometry';
import { decodePicture, encodeJpeg } from '../raster';
import { checkReferencePhoto, readPerson } from '.';

const check = async options => checkReferencePhoto(await drawFigure({ height: 640, ...options }));

describe('passes', () => {
  test('someone who follows the guide, with no advice', async () => {
    expect(await check({})).toEqual({ passed: true, failures: [], advice: [] });
  });

  test('dark skin and black clothes against a white wall', async () => {
    const clothes = { topColour: '#151515', bottomColour: '#151515' };
    const verdict = await check({ skin: 'dark', hair: 'black', backdrop: '#ffffff', ...clothes });
    expect(verdict.failures).toEqual([]);
  });

  test('light skin and a white top against a white wall', async () => {
    const verdict = await check({ skin: 'light', backdrop: '#ffffff', topColour: '#fafafa' });
    expect(verdict.failures).toEqual([]);
  });

  test('a large body, without calling its clothes bulky', async () => {
    expect(await check({ build: 'large' })).toMatchObject({ passed: true, advice: [] });
  });

  test('loose hair, with advice', async () => {
    const verdict = await check({ hairStyle: 'long' });
    expect(verdict).toMatchObject({ passed: true, advice: ['hair_over_shoulders'] });
  });
});

describe('fails', () => {
  test.each([
    ['cropped_legs', { framing: 'kneeCropped' }],
    ['cropped_head', { framing: 'headCropped' }],
    ['cropped_side', { framing: 'sideCropped' }],
    ['too_far', { framing: 'distant' }],
    ['several_people', { framing: 'twoPeople' }],
    ['no_person', { framing: 'empty' }],
    ['too_dark', { exposure: 0.12 }],
    ['too_bright', { exposure: 3 }],
  ])('with %s alone', async (failure, options) => {
    expect(await check(options)).toEqual({ passed: false, failures: [failure], advice: [] });
  });

  test('someone in shadow before a bright window', async () => {
    const photo = await decodePicture(await drawFigure({ height: 640 }), 640);
    const { matte } = await readPerson(photo);
    const data = photo.data.map((value, at) =>
      at % 4 === 3 ? value : value * mix(1.2, 0.25, matte.data[at >> 2] / 255),
    );
    const verdict = await checkReferencePhoto(await encodeJpeg({ ...photo, data }));
    expect(verdict.failures).toEqual(['backlit']);
  });
});
