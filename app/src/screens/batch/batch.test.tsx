import {
  batches,
  batchTerms,
  cancelBatchCall,
  garments,
  queueBatchCall,
  reviewBatchCall,
  timetableOf,
  tryOns,
} from '@hemline/domain';
import notifee from '@notifee/react-native';
import { act, fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  aGarment,
  aProfile,
  aTryOn,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  wait,
} from '../../../jest';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-05T12:00Z')));

const aBatch = (pieces, changes) => ({
  ...timetableOf(batchTerms(aProfile(), [], Date.now()).night, 'UTC'),
  id: 'tonight',
  profileId: PROFILE_ID,
  photoId: 'elsewhere',
  uploadId: randomUUID(),
  itemIds: pieces.map(({ id }) => id),
  status: 'open',
  skipped: [],
  drawn: null,
  dueAt: null,
  readyAt: null,
  ...changes,
});

const someGarments = count =>
  Array.from({ length: count }, (_, index) =>
    server.put(garments, aGarment({ name: `Tee ${index}` })),
  );

function finishNight(count) {
  const pieces = someGarments(count);
  const results = pieces.map(piece => server.put(tryOns, aTryOn(piece, { batchId: 'tonight' })));
  const skipped = [{ name: 'Coat', cause: 'no_credits' }];
  server.put(
    batches,
    aBatch(pieces, { status: 'ready', drawn: count, readyAt: Date.now(), skipped }),
  );
  return results;
}

async function swipe(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('morning-swipe'), [
      { translationY: 0 },
      { translationY, velocityY: 0 },
    ]),
  );
  await wait();
}

test('confirming sends the photo and sets a reminder, and cancelling undoes both', async () => {
  const [tee] = someGarments(1);
  const queue = server.answer(queueBatchCall, () => aBatch([tee]));
  const cancel = server.answer(cancelBatchCall, () => null);
  await openApp({ at: ['Garment', { id: tee.id }], photo: true });
  await press('garment-add-to-batch');
  expect(screen.getByText(/Your photo is sent now/)).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);

  await press('batch-confirm');
  expect(server.uploads).toEqual(['referencePhoto']);
  expect(queue).toHaveBeenCalledWith(expect.objectContaining({ itemIds: [tee.id] }));
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'tonight' }, { timestamp: Date.parse('2027-01-06T08:00Z') }],
  ]);

  await press('batch-cancel');
  expect(cancel).toHaveBeenCalledWith({ night: '2027-01-05' });
  expect(notifee.cancelNotification).toHaveBeenCalledWith('tonight');
  expect(screen.getByTestId('batch-confirm')).toHaveTextContent('Confirm 1 piece');
});

test('with notifications denied, the batch is confirmed all the same', async () => {
  const [tee] = someGarments(1);
  server.answer(queueBatchCall, () => aBatch([tee]));
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  await openApp({ at: ['Garment', { id: tee.id }], photo: true });
  await press('garment-add-to-batch');
  await press('batch-confirm');
  expect(screen.getByTestId('toast')).toHaveTextContent(/when you next open/);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a full queue takes no sixth piece, and warns of too few credits', async () => {
  const [sixth, ...five] = someGarments(6);
  server.put(batches, aBatch(five));
  await openApp({ at: ['Garment', { id: sixth.id }] });
  await press('garment-add-to-batch');
  expect(screen.getByTestId('toast')).toHaveTextContent(/holds 5 pieces/);
  expect(screen.getAllByTestId('batch-piece')).toHaveLength(5);
  expect(screen.getByTestId('batch-short')).toHaveTextContent(/2 credits short/);
});

test('a ready batch opens with the app, and its swipes are sent only on closing', async () => {
  const [first, second, third] = finishNight(3);
  const review = server.answer(reviewBatchCall, () => null);
  await openApp();
  await screen.findByText('1 of 3');
  await swipe(40);
  expect(screen.getByTestId('morning-undo')).toBeDisabled();
  await swipe(400);
  await press('morning-undo');
  await swipe(-400);
  await press('morning-discard');
  await press('morning-discard');
  fireEvent(screen.getByTestId('morning-pager'), 'pageSelected', { nativeEvent: { position: 2 } });
  await press('morning-keep');
  expect(review).not.toHaveBeenCalled();

  phone.setOnline(false);
  await press('morning-done');
  await press('dialog-cancel');
  phone.setOnline(true);
  await press('header-back');
  const decisions = { [first.id]: 'kept', [second.id]: 'discarded', [third.id]: 'kept' };
  expect(review.mock.calls).toEqual([[{ night: '2027-01-05', decisions }]]);
  expect(screen.queryByTestId('morning-screen')).toBeNull();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a batch that ends while the app is open notifies, and says what was left out', async () => {
  const review = server.answer(reviewBatchCall, () => null);
  await openApp();
  finishNight(0);
  await press('batch-ready-action');
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('morning-skipped')).toHaveTextContent(/Coat.*credits didn’t cover/);
  await press('morning-done');
  expect(review).toHaveBeenCalledWith({ night: '2027-01-05', decisions: {} });
});
