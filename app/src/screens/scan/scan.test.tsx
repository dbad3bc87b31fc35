import { randomUUID } from 'node:crypto';
import {
  analyseScanCall,
  confirmScanCall,
  discardScanCall,
  garments,
  replaceGarmentPhotoCall,
  scanJobs,
  UPLOAD_PART_BYTES,
} from '@hemline/domain';
import { userEvent } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { aGarment, openApp, phone, press, PROFILE_ID, screen, server, wait } from '../../../jest';

const aPiece = changes => ({
  id: randomUUID(),
  name: 'Red tee',
  category: 'top',
  imageUrl: 'scans/piece.webp',
  duplicateOf: null,
  needsFrontPhoto: false,
  ...changes,
});

const putScan = changes =>
  server.put(scanJobs, {
    id: randomUUID(),
    profileId: PROFILE_ID,
    videoPath: null,
    status: 'review',
    failure: null,
    expected: null,
    detected: [],
    chosenIds: [],
    createdAt: 1,
    expiresAt: 2,
    ...changes,
  });

const aVideo = (duration, bytes = 100) => ({
  assets: [{ uri: phone.writeTemporary(new Uint8Array(bytes)), duration }],
});

beforeEach(() => {
  server.answer(analyseScanCall, ({ scanId }) => putScan({ id: scanId, status: 'analysing' }));
  server.answer(discardScanCall, ({ scanId }) => server.remove(scanJobs, scanId) ?? null);
});

test('a filmed rail is sent in parts, carries on from the one that failed, and is then deleted', async () => {
  const transfer = jest.spyOn(server, 'transfer');
  transfer.mockResolvedValueOnce().mockRejectedValueOnce({ code: 'unavailable' });
  launchCamera.mockResolvedValueOnce(aVideo(20.4, UPLOAD_PART_BYTES + 5));
  await openApp({ at: ['Scan'] });
  await press('scan-record');
  await press('scan-error-action');

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ durationLimit: 20 }));
  expect(transfer.mock.calls.map(([{ query, body }]) => [query.part, body.length])).toEqual([
    ['0', UPLOAD_PART_BYTES],
    ['1', 5],
    ['1', 5],
  ]);
  expect(screen.getByTestId('scan-steps')).toHaveAccessibleName('Analysing');
  expect(phone.temporaryFiles()).toEqual([]);
});

test('cancelling an upload starts no analysis, and deletes what was sent', async () => {
  const discard = server.answer(discardScanCall, () => null);
  jest
    .spyOn(server, 'transfer')
    .mockImplementationOnce(() => new Promise(sent => setTimeout(sent, 5000)));
  launchImageLibrary.mockResolvedValueOnce(aVideo(5));
  await openApp({ at: ['Scan'] });
  await press('scan-choose');
  await press('scan-cancel');
  await wait(5000);

  expect(screen.getByTestId('scan-guide')).toBeOnTheScreen();
  expect(screen.queryByTestId('scan-error')).toBeNull();
  expect(discard).toHaveBeenCalledTimes(1);
  expect([...server.list(scanJobs), ...phone.temporaryFiles()]).toEqual([]);
});

test('a scan that failed while the app was closed says why, and offline none can start', async () => {
  putScan({ status: 'failed', failure: 'empty_rail' });
  await openApp();
  await press('wardrobe-scan-action');
  expect(screen.getByTestId('scan-error')).toHaveTextContent(/found no clothes/);
  expect(server.list(scanJobs)).toEqual([]);

  phone.setOnline(false);
  expect(screen.getByTestId('needs-connection')).toBeOnTheScreen();
  expect(screen.getByTestId('scan-record')).toBeDisabled();
});

test('a free account chooses which ten, and may take a duplicate after all', async () => {
  const confirm = server.answer(confirmScanCall, () => null);
  const owned = server.put(garments, aGarment());
  const detected = [
    ...Array.from({ length: 10 }, () => aPiece()),
    aPiece({ duplicateOf: owned.id }),
  ];
  putScan({ detected });
  await openApp({ at: ['Scan'] });
  expect(screen.getByTestId('scan-cap')).toHaveTextContent(/Premium/);
  expect(screen.getByText('Already in your wardrobe')).toBeOnTheScreen();
  expect(screen.getByTestId('scan-duplicate')).toBeDisabled();

  await userEvent.press(screen.getAllByTestId('scan-piece')[0]);
  await press('scan-duplicate');
  await press('scan-confirm');
  expect(confirm.mock.calls[0][0].pieceIds).toEqual(detected.slice(1).map(({ id }) => id));
  expect(await screen.findByText('10 pieces added')).toBeOnTheScreen();
});

test('a piece seen edge-on asks for a front photo in place of Try on', async () => {
  const garment = server.put(garments, aGarment({ needsFrontPhoto: true }));
  server.answer(replaceGarmentPhotoCall, () => ({ ...garment, needsFrontPhoto: false }));
  await openApp({ at: ['Garment', { id: garment.id }] });
  expect(screen.queryByTestId('garment-try-on')).toBeNull();
  await press('garment-front-photo');
  await press('add-camera');
  expect(await screen.findByTestId('garment-try-on')).toBeOnTheScreen();
});
