import { drawFigure } from '@hemline/dev/samples/figure';
import { expect, test, vi } from 'vitest';
import { runMobilenet } from '../models/mobilenet';
import { decodePicture } from '../raster';
import { assertSafe } from '.';

vi.mock('../models/mobilenet', { spy: true });

const picture = await decodePicture(await drawFigure({ bottom: 'shorts' }), 640);

const scoreNext = ({ hentai = 0, porn = 0, sexy = 0 }) =>
  runMobilenet.mockResolvedValueOnce([[0, hentai, 1 - hentai - porn - sexy, porn, sexy]]);

test('the network lets someone in a vest and shorts through', async () => {
  await expect(assertSafe(picture)).resolves.toBeUndefined();
});

test('the two explicit scores count together', async () => {
  scoreNext({ hentai: 0.4, porn: 0.5 });
  await expect(assertSafe(picture)).rejects.toMatchObject({ code: 'unsafe_picture' });
});

test('close-fitting clothes are no reason to refuse', async () => {
  scoreNext({ sexy: 0.99 });
  await expect(assertSafe(picture)).resolves.toBeUndefined();
});
