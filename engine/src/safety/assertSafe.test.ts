import { drawFigure } from '@hemline/dev/samples/figure';
import { expect, test } from 'vitest';
import { decodePicture } from '../raster';
import { assertSafe, judgeScores } from './assertSafe';

const picture = await decodePicture(await drawFigure({ bottom: 'shorts' }), 640);

const judging =
  ({ hentai = 0, porn = 0, sexy = 0 }) =>
  () =>
    judgeScores([0, hentai, 1 - hentai - porn - sexy, porn, sexy]);

test('the network lets someone in a vest and shorts through', async () => {
  await expect(assertSafe(picture)).resolves.toBeUndefined();
});

test('the two explicit scores count together', () => {
  expect(judging({ hentai: 0.4, porn: 0.5 })).toThrow(
    expect.objectContaining({ code: 'unsafe_picture' }),
  );
});

test('close-fitting clothes are no reason to refuse', () => {
  expect(judging({ sexy: 0.99 })).not.toThrow();
});
