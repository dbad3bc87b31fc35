import { randomUUID } from 'node:crypto';
import { localReceipt, signUpAsGuest } from '@hemline/dev/clients';
import {
  adTickets,
  createProfileCall,
  deleteAccountCall,
  profiles,
  redeemPurchaseCall,
  rewardAdCall,
  startAdCall,
  tryOns,
  uploadDocumentId,
  uploadFolder,
  uploads,
} from '@hemline/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { avoidMidnight } from '../clock/midnight';
import {
  admin,
  expectCredits,
  expectNoUploads,
  expectRefusal,
  newShopper,
  PERSON,
  readyShopper,
  stack,
} from './harness';
import { buildInstance, requestFrom } from './instance';

const runAsReleased = await buildInstance();
const inDays = days => Date.now() + days * 24 * 60 * 60_000;

test('a pack is granted once, to one account, even after that account is deleted', async () => {
  const [buyer, other] = [await newShopper(), await newShopper()];
  const receipt = localReceipt('credits_30');
  const grants = await Promise.all([1, 2].map(() => buyer.call(redeemPurchaseCall, receipt)));
  expect(grants.map(({ granted }) => granted).sort()).toEqual([false, true]);
  await expectCredits(buyer, 33);

  await expectRefusal(other.call(redeemPurchaseCall, receipt), 'receipt_used');
  await buyer.call(deleteAccountCall, {});
  await expectRefusal(other.call(redeemPurchaseCall, receipt), 'receipt_used');
  await expectCredits(other, 3);
});

test('Premium runs to the latest expiry paid for, and can move on from a deleted account', async () => {
  const [buyer, other] = [await newShopper(), await newShopper()];
  const redeem = expiry => buyer.call(redeemPurchaseCall, localReceipt('premium_monthly', expiry));
  expect(await redeem(inDays(-1))).toMatchObject({ granted: false, plan: 'free' });

  const premiumUntil = inDays(60);
  const renewal = localReceipt('premium_monthly', premiumUntil);
  await buyer.call(redeemPurchaseCall, renewal);
  await redeem(inDays(30));
  expect(await admin.get(profiles, buyer.profileId)).toMatchObject({
    plan: 'premium',
    premiumUntil,
  });

  await expectRefusal(other.call(redeemPurchaseCall, renewal), 'receipt_used');
  await buyer.call(deleteAccountCall, {});
  expect(await other.call(redeemPurchaseCall, renewal)).toMatchObject({ premiumUntil });
});

test('an unknown receipt and a guest are refused, and change nothing', async () => {
  const [shopper, guest] = [await newShopper(), await signUpAsGuest(stack)];
  for (const receipt of [{ receipt: 'paid' }, localReceipt('credits_9000')]) {
    await expectRefusal(shopper.call(redeemPurchaseCall, receipt), 'receipt_refused');
  }
  await expectRefusal(guest.call(redeemPurchaseCall, localReceipt('credits_10')), 'account_needed');
  await expectRefusal(guest.call(startAdCall, {}), 'account_needed');
  await expectCredits(shopper, 3);
  await expectCredits(guest, 3);
});

test('with the release settings, local receipts are refused and no video is paid for', async () => {
  const shopper = await newShopper();
  const receipts = [localReceipt('credits_10'), localReceipt('premium_yearly', inDays(365))];
  expect(
    await runAsReleased(
      'redeemPurchase',
      receipts.map(receipt => requestFrom(shopper, receipt)),
    ),
  ).toEqual(receipts.map(() => ({ refusal: 'receipt_refused' })));
  expect(await runAsReleased('startAd', [requestFrom(shopper, {})])).toEqual([
    { refusal: 'no_ads' },
  ]);
  await expectCredits(shopper, 3);
});

test('a ticket pays its owner once, after the watch time and before its expiry', async () => {
  const [viewer, other] = [await newShopper(), await newShopper()];
  const early = await viewer.call(startAdCall, {});
  await admin.update(adTickets, viewer.profileId, { payableAt: inDays(1) });
  await expectRefusal(viewer.call(rewardAdCall, early), 'ad_unfinished');

  const late = await viewer.watchAd();
  await expectRefusal(viewer.call(rewardAdCall, early), 'ad_expired');
  await admin.update(adTickets, viewer.profileId, { expiresAt: 1 });
  await expectRefusal(viewer.call(rewardAdCall, late), 'ad_expired');

  const ticket = await viewer.watchAd();
  await expectRefusal(other.call(rewardAdCall, ticket), 'ad_expired');
  await Promise.all([1, 2].map(() => viewer.call(rewardAdCall, ticket)));
  await expectCredits(viewer, 4);
  await expectCredits(other, 3);
});

test('five videos pay in a day, whatever the time zone, and none for Premium', async () => {
  await avoidMidnight();
  const viewer = await newShopper();
  for (let video = 0; video < 5; video++) await viewer.call(rewardAdCall, await viewer.watchAd());
  for (const timeZone of ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    await viewer.call(createProfileCall, { timeZone, units: 'cm' });
    await expectRefusal(viewer.call(startAdCall, {}), 'ad_cap');
  }

  const adsRewarded = { startsOn: '2020-01-01', endsAt: 1, count: 5 };
  await admin.update(profiles, viewer.profileId, { adsRewarded });
  const ticket = await viewer.watchAd();
  await admin.makePremium(viewer.profileId);
  await expectRefusal(viewer.call(rewardAdCall, ticket), 'no_ads');
  await expectRefusal(viewer.call(startAdCall, {}), 'no_ads');
  await expectCredits(viewer, 8);
});

/** Uploads a reference photo, and copies it on the server until there are `count` uploads. */
async function createPhotoUploads({ profileId, upload }, count) {
  await upload('referencePhoto', PERSON);
  const [original] = await admin.list(uploads, profileId);
  const copies = Array.from({ length: count - 1 }, () => {
    const key = { profileId, uploadId: randomUUID() };
    return { ...original, ...key, id: uploadDocumentId(key) };
  });
  await Promise.all(
    copies.map(copy => admin.copyFiles(uploadFolder(original), uploadFolder(copy))),
  );
  await admin.setAll(uploads, copies);
  return [original, ...copies];
}

test('50 submissions at once, over two instances, on 3 credits charge exactly 3', async () => {
  const { shopper, tee } = await readyShopper();
  // One upload each, since the first render to end would delete a shared one.
  const requests = (await createPhotoUploads(shopper, 50)).map(({ uploadId }) =>
    requestFrom(shopper, { requestId: randomUUID(), garmentIds: [tee.id], uploadId, photoId: 'a' }),
  );
  const halves = [requests.slice(0, 25), requests.slice(25)];
  const outcomes = (
    await Promise.all(halves.map(half => runAsReleased('submitTryOn', half)))
  ).flat();

  const admitted = await Promise.all(
    outcomes.flatMap(({ result }) => result ?? []).map(admin.ended),
  );
  expect(admitted.map(({ status }) => status)).toEqual(['done', 'done', 'done']);
  expect(outcomes.filter(({ refusal }) => refusal === 'no_credits')).toHaveLength(47);
  expect(await admin.list(tryOns, shopper.profileId)).toHaveLength(3);
  await expectCredits(shopper, 0);
  await expectNoUploads(shopper);
});

test('the balance equals the ledger’s sum throughout a seeded random run', async () => {
  const { shopper, tee } = await readyShopper();
  const expected = { credits: 3, videos: 0, premium: false };
  const sent = [];
  const send = async request => {
    const answer = await request();
    sent.push(request);
    return answer;
  };
  async function tryOn(photo) {
    const id = randomUUID();
    const submission = send(() => shopper.submitTryOn(photo, [tee], id));
    if (expected.credits === 0 && !expected.premium) return expectRefusal(submission, 'no_credits');
    await admin.ended(await submission);
    if (photo === PERSON && !expected.premium) expected.credits--;
  }
  const operations = [
    () => tryOn(PERSON),
    () => tryOn(Buffer.from('no picture')),
    async function buy() {
      const receipt = localReceipt('credits_10');
      await send(() => shopper.call(redeemPurchaseCall, receipt));
      expected.credits += 10;
    },
    async function watch() {
      if (expected.premium || expected.videos === 5)
        return expect(shopper.watchAd()).rejects.toThrow();
      const ticket = await shopper.watchAd();
      await send(() => shopper.call(rewardAdCall, ticket));
      expected.credits++;
      expected.videos++;
    },
    function changePlan() {
      expected.premium = !expected.premium;
      return admin.makePremium(shopper.profileId, inDays(expected.premium ? 1 : -1));
    },
    roll => sent[roll % sent.length]?.(),
    () => admin.runSchedule('sweep'),
  ];

  const steps = fc.tuple(fc.constantFrom(...operations), fc.nat());
  const run = fc.sample(steps, { numRuns: 24, seed: 7, unbiased: true });
  expect(new Set(run.map(([operate]) => operate)).size).toBe(operations.length);
  for (const [operate, roll] of run) {
    await operate(roll);
    await expectCredits(shopper, expected.credits);
  }
});
