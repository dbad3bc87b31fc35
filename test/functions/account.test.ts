import { randomUUID } from 'node:crypto';
import { localReceipt, runNight } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import * as domain from '@hemline/domain';
import { expect, test } from 'vitest';
import { redeliver } from '../emulators';
import {
  admin,
  expectRefusal,
  newShopper,
  PERSON,
  readyShopper,
  spendRate,
  stack,
} from './harness';

const { deleteAccountCall, exportAccountCall, profiles, reportProblemCall, tryOns } = domain;

const needsOwner = ({ schema }) => 'profileId' in schema.shape;
const COLLECTIONS = Object.values(domain).filter(value => value.read && value.write);
const OWNED = [...COLLECTIONS.filter(needsOwner).map(({ name }) => name), 'notYetInvented'].sort();

/** An account with real files, and a document in every collection that can hold one of its own. */
async function fullAccount() {
  const { shopper, tee } = await readyShopper();
  const { profileId } = shopper;
  await shopper.call(domain.redeemPurchaseCall, localReceipt('credits_10'));
  await shopper.queueBatch(PERSON, [tee]);
  for (const name of OWNED.filter(name => name !== profiles.name)) {
    await admin.firestore.collection(name).add({ profileId });
  }
  return shopper;
}

/** Whatever names the account in any field or id, and not only where a profile id is expected. */
async function tracesOf({ profileId, user }) {
  const snapshots = await Promise.all(
    (await admin.firestore.listCollections()).map(all => all.get()),
  );
  const mention = new RegExp(`${profileId}|${user.uid}`);
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .filter(stored => mention.test(stored.id + JSON.stringify(stored.data())));
  return {
    records: documents.map(({ ref }) => ref.path),
    files: await admin.files(profileId),
    logins: (await admin.auth.getUsers([{ uid: user.uid }])).users.length,
  };
}
const NO_TRACE = { records: [], files: [], logins: 0 };

test('only forecasts have no owner, and so escape export and deletion', () => {
  expect(COLLECTIONS.filter(collection => !needsOwner(collection))).toEqual([
    domain.forecastSnapshots,
  ]);
});

test('an export has every record and file of an account, and a deletion then leaves none', async () => {
  const [leaving, staying] = [await fullAccount(), await fullAccount()];
  const { profileId } = leaving;
  const plenty = admin.firestore.batch();
  for (let index = 0; index < 495; index++)
    plenty.create(admin.firestore.collection('outfits').doc(), { profileId });
  await plenty.commit();
  const untouched = await tracesOf(staying);

  const first = await leaving.call(exportAccountCall, { after: null });
  const {
    records: { login, ...rest },
    files,
    next,
  } = await leaving.call(exportAccountCall, { after: first.next });
  const held = await tracesOf(leaving);
  const exported = [first.records, rest].flatMap(records => Object.values(records).flat());
  expect(Object.keys({ ...first.records, ...rest })).toEqual(OWNED);
  expect(exported.map(record => record.profileId)).toEqual(held.records.map(() => profileId));
  expect({ login, files, next }).toMatchObject({
    login: [{ email: leaving.email }],
    files: held.files,
    next: null,
  });

  await leaving.call(deleteAccountCall, {});
  await leaving.call(deleteAccountCall, {});
  await expectRefusal(
    leaving.call(domain.createProfileCall, { timeZone: 'UTC', units: 'cm' }),
    'signed_out',
  );
  await expectRefusal(leaving.upload('garmentPhoto', PERSON), 'signed_out');
  expect(await tracesOf(leaving)).toEqual(NO_TRACE);
  expect(await tracesOf(staying)).toEqual(untouched);
});

test('a render that outlives its account leaves nothing behind', async () => {
  const { shopper, tee } = await readyShopper();
  const sizeChart = ['S', 'M', 'L'].map((size, step) => ({ size, chestCm: 90 + 6 * step }));
  await admin.update(domain.garments, tee.id, { sizeChart });
  await admin.makePremium(shopper.profileId);
  // Six pictures, three of them in HD, outlast the deletion.
  const photo = await drawFigure({ height: domain.RENDER_SIDE.hd });
  await runNight(admin, [await shopper.queueBatch(photo, [tee])], 'submitAt');
  const [{ id }] = await admin.list(tryOns, shopper.profileId);

  const begun = admin.until(tryOns, id, ({ stage }) => stage !== 'waiting' && stage !== 'reading');
  const rendering = redeliver(stack.ports, 'renderNight', { tryOnId: id });
  expect((await begun).deadlineAt).not.toBeNull();
  await shopper.call(deleteAccountCall, {});
  await rendering;
  expect(await tracesOf(shopper)).toEqual(NO_TRACE);
});

test('a problem report is stored once, as text, within its limits', async () => {
  const { call, profileId } = await newShopper();
  const device = { model: 'Pixel 9', system: 'Android 16', app: '1.0 (1)' };
  const report = { requestId: randomUUID(), text: '<b>"Hem"</b> 裾 👗'.padEnd(2000, '.'), device };
  await call(reportProblemCall, report);
  await call(reportProblemCall, report);
  expect(await admin.list(domain.problemReports, profileId)).toMatchObject([
    { text: report.text, device },
  ]);

  await expectRefusal(
    call(reportProblemCall, { ...report, text: 'x'.repeat(2001) }),
    'invalid_request',
  );
  await spendRate(profileId, 'problemReport');
  await expectRefusal(call(reportProblemCall, report), 'too_many_requests');
});
