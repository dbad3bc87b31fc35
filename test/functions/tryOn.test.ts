import { randomUUID } from 'node:crypto';
import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import {
  creditLedger,
  discardTryOnCall,
  garments,
  submitTryOnCall,
  tryOnFolder,
  tryOns,
} from '@hemline/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { redeliver } from '../emulators';
import {
  admin,
  expectCredits,
  expectNoUploads,
  expectRefusal,
  PERSON,
  readyShopper,
  stack,
} from './harness';

const sizeChart = ['XS', 'S', 'M', 'L', 'XL'].map((size, step) => ({
  size,
  chestCm: 88 + 6 * step,
  lengthCm: 60 + 2 * step,
}));

async function submission(shopper, garment) {
  const uploadId = await shopper.upload('referencePhoto', PERSON);
  return { requestId: randomUUID(), garmentIds: [garment.id], uploadId, photoId: 'sample' };
}

const heightOf = async (shopper, path) =>
  (await sharp(await shopper.download(path)).metadata()).height;

test('one credit draws the recommended size first, then its neighbours, and leaves no photo', async () => {
  const { shopper, tee } = await readyShopper();
  await shopper.saveMeasurements({ chestCm: 97 });
  await admin.update(garments, tee.id, { sizeChart });
  const before = await admin.files(shopper.profileId);

  const tryOn = await admin.ended(await shopper.submitTryOn(PERSON, [tee]));
  expect(tryOn).toMatchObject({
    status: 'done',
    stage: null,
    fit: 'regular',
    recommendedSize: 'M',
    sizes: ['S', 'M', 'L'],
    results: ['M', 'S', 'L'].map(size => ({
      size,
      hdPath: null,
      fits: [{ hasChart: true, estimatedGirths: expect.arrayContaining(['waistCm']) }],
    })),
  });
  expect(await heightOf(shopper, tryOn.resultUrl)).toBe(640);
  await expectCredits(shopper, 2);
  await expectNoUploads(shopper);
  const pictures = tryOn.results.map(({ path }) => path);
  expect(await admin.files(shopper.profileId)).toEqual([...before, ...pictures].sort());
});

test('a task that comes again after its worker died draws only what is missing', async () => {
  const { shopper, tee } = await readyShopper();
  await admin.update(garments, tee.id, { sizeChart: sizeChart.slice(2, 3) });
  const { id, results } = await admin.ended(await shopper.submitTryOn(PERSON, [tee]));

  await admin.update(garments, tee.id, { sizeChart: sizeChart.slice(2, 4) });
  const uploadId = await shopper.upload('referencePhoto', PERSON);
  await admin.update(tryOns, id, { uploadId, stage: 'otherSizes', deadlineAt: Date.now() + 6e5 });
  await redeliver(stack.ports, 'renderStandard', { tryOnId: id });

  const resumed = { stage: null, results: [...results, { size: 'L' }] };
  expect(await admin.get(tryOns, id)).toMatchObject(resumed);
  await expectCredits(shopper, 2);
  await expectNoUploads(shopper);
});

test('a double tap, a retry and a repeated task charge and draw once', async () => {
  const { shopper, tee } = await readyShopper();
  const request = await submission(shopper, tee);
  const [submitted] = await Promise.all([1, 2].map(() => shopper.call(submitTryOnCall, request)));
  const tryOn = await admin.ended(submitted);

  expect(await shopper.submitTryOn(PERSON, [tee], request.requestId)).toEqual(tryOn);
  await redeliver(stack.ports, 'renderStandard', { tryOnId: tryOn.id });
  expect(await admin.list(tryOns, shopper.profileId)).toEqual([tryOn]);
  expect(await admin.files(tryOnFolder(tryOn))).toEqual([tryOn.resultUrl]);
  await expectCredits(shopper, 2);
  await expectNoUploads(shopper);
});

test('of two submissions at once on the last credit, one is drawn', async () => {
  const { shopper, tee } = await readyShopper();
  await admin.setCredits(shopper.profileId, 1);
  const request = await submission(shopper, tee);
  const outcomes = await Promise.allSettled(
    [1, 2].map(() => shopper.call(submitTryOnCall, { ...request, requestId: randomUUID() })),
  );

  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['no_credits']);
  const { value } = outcomes.find(({ status }) => status === 'fulfilled');
  expect((await admin.ended(value)).status).toBe('done');
  await expectCredits(shopper, 0);
  await expectNoUploads(shopper);
});

test('an outfit costs one credit, and discarding deletes it without a refund', async () => {
  const { shopper, tee } = await readyShopper();
  const jeans = await shopper.addGarment((await sampleGarment('jeans')).photo);
  const tryOn = await admin.ended(await shopper.submitTryOn(PERSON, [tee, jeans]));
  expect(tryOn).toMatchObject({ status: 'done', garmentIds: [tee.id, jeans.id] });
  expect(tryOn.results[0].fits).toMatchObject([{ hasChart: false }, { hasChart: false }]);

  await shopper.call(discardTryOnCall, { tryOnId: tryOn.id });
  expect(await admin.get(tryOns, tryOn.id)).toMatchObject({ status: 'discarded', results: [] });
  expect(await admin.files(tryOnFolder(tryOn))).toEqual([]);
  await expectCredits(shopper, 2);
});

test('Premium is not charged and gets HD, until it lapses', async () => {
  const { shopper, tee } = await readyShopper();
  await admin.makePremium(shopper.profileId);
  const large = await drawFigure({ height: 2000 });
  const { results } = await admin.ended(await shopper.submitTryOn(large, [tee]));
  expect(await heightOf(shopper, results[0].path)).toBe(1280);
  expect(await heightOf(shopper, results[0].hdPath)).toBe(2000);

  const failed = await admin.ended(await shopper.submitTryOn(Buffer.from('no picture'), [tee]));
  expect(failed.status).toBe('failed');
  await expectCredits(shopper, 3);

  await admin.makePremium(shopper.profileId, Date.now() - 1);
  const lapsed = await admin.ended(await shopper.submitTryOn(PERSON, [tee]));
  expect(lapsed).toMatchObject({ quality: 'standard', creditCharged: true });
});

test('a failed render says why, is refunded once and leaves no photo', async () => {
  const { shopper, tee } = await readyShopper();
  const attempt = async photo => admin.ended(await shopper.submitTryOn(photo, [tee]));
  const nobody = await attempt(await drawFigure({ framing: 'empty' }));
  expect(nobody).toMatchObject({ status: 'failed', failure: 'no_person', results: [] });

  await admin.spoilGarment(tee);
  const crashed = await attempt(PERSON);
  expect(crashed).toMatchObject({ status: 'failed', failure: 'render_failed' });
  await redeliver(stack.ports, 'renderStandard', { tryOnId: crashed.id });

  const ledger = await admin.list(creditLedger, shopper.profileId);
  expect(ledger.filter(({ reason }) => reason === 'refund')).toHaveLength(2);
  await expectCredits(shopper, 3);
  await expectNoUploads(shopper);
});

test('a refused submission costs nothing and leaves no photo', async () => {
  const { shopper, tee } = await readyShopper();
  const other = await readyShopper();
  await expectRefusal(shopper.submitTryOn(PERSON, [tee, other.tee]), 'not_found');
  const theirPhoto = await submission(other.shopper, tee);
  await expectRefusal(shopper.call(submitTryOnCall, theirPhoto), 'upload_missing');
  const theirs = await other.shopper.submitTryOn(Buffer.from('no picture'), [other.tee]);
  await expectRefusal(shopper.submitTryOn(PERSON, [tee], theirs.id), 'invalid_request');
  await expectRefusal(shopper.call(discardTryOnCall, { tryOnId: theirs.id }), 'not_found');

  await admin.update(garments, tee.id, { cutout: { ...tee.cutout, placement: 'undrawable' } });
  await expectRefusal(shopper.submitTryOn(PERSON, [tee]), 'garment_undrawable');
  await admin.update(garments, tee.id, { category: 'bottom', subtype: 'jeans' });
  await expectRefusal(shopper.submitTryOn(PERSON, [tee]), 'garment_changed');
  await expectCredits(shopper, 3);

  await admin.setCredits(shopper.profileId, 0);
  await expectRefusal(shopper.submitTryOn(PERSON, [tee]), 'no_credits');
  expect(await admin.list(tryOns, shopper.profileId)).toEqual([]);
  await expectNoUploads(shopper);
});
