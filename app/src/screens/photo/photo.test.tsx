import { checkPhotoCall, garments, setPhotoConsentCall, tryOns } from '@hemline/domain';
import { File } from 'expo-file-system';
import {
  aGarment,
  aTryOn,
  JPEG,
  layOut,
  openApp,
  phone,
  press,
  screen,
  server,
  TRANSPARENT_PNG,
  wait,
} from '../../../jest';

const openGuide = options => openApp({ at: ['ReferencePhoto'], ...options });

test('a photo that passes is kept on the phone, with no upload and no stray copy', async () => {
  phone.verdict = { passed: true, failures: [], advice: ['hair_over_shoulders'] };
  await openGuide();
  await press('photo-gallery');
  expect(await screen.findByText('Hair tied back works better')).toBeOnTheScreen();
  await press('photo-save');

  expect(await screen.findByText('How tall are you?')).toBeOnTheScreen();
  expect(phone.referencePhotoIds()).toHaveLength(1);
  expect(phone.temporaryFiles()).toEqual([]);
  expect(server.uploads).toEqual([]);
});

test('a transparent photo is stored as a PNG', async () => {
  phone.picture = { bytes: TRANSPARENT_PNG, width: 900, height: 1200 };
  await openGuide();
  await press('photo-gallery');
  await press('photo-save');

  const uri = phone.documents().find(uri => uri.includes('/reference/'));
  expect(uri).toMatch(/\.png$/);
  expect(await new File(uri).bytes()).toEqual(TRANSPARENT_PNG);
});

test('each failed check has its own tip, and the photo cannot be saved', async () => {
  phone.verdict = { passed: false, failures: ['cropped_legs', 'too_dark'], advice: [] };
  await openGuide();
  await press('photo-gallery');

  expect(await screen.findByText('Full body must be visible')).toBeOnTheScreen();
  expect(screen.getByText('The photo is too dark')).toBeOnTheScreen();
  expect(screen.queryByTestId('photo-save')).toBeNull();
  await press('photo-retake');
  expect(screen.getByTestId('photo-guide')).toBeOnTheScreen();
});

test.each([
  ['cut short', { bytes: JPEG.slice(0, -2), width: 10, height: 10 }, /cut short/],
  ['too large', { bytes: JPEG, width: 9000, height: 9000 }, /64 megapixels/],
])('a picture that is %s is refused with the reason', async (_, picture, reason) => {
  phone.picture = picture;
  await openGuide();
  await press('photo-gallery');
  expect(screen.getByTestId('photo-error')).toHaveTextContent(reason);
});

test('the camera counts ten seconds down before it takes the photo', async () => {
  await openGuide();
  await press('photo-camera');
  await layOut('camera-finder', 390, 560);
  await press('camera-shutter');
  for (let left = 10; left > 0; left--) {
    expect(screen.getByTestId('camera-count')).toHaveTextContent(String(left));
    await wait(1000);
  }
  expect(await screen.findByText('This photo works')).toBeOnTheScreen();
});

test('with the camera denied, the gallery and the settings are offered', async () => {
  phone.cameraAllowed = false;
  await openGuide();
  await press('photo-camera');

  expect(screen.getByTestId('photo-error')).toHaveTextContent(/gallery instead/);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  await press('photo-gallery');
  expect(await screen.findByText('This photo works')).toBeOnTheScreen();
});

test('where the phone cannot check, the server does, but only with consent', async () => {
  phone.verdict = new Error('The page crashed twice.');
  server.answer(setPhotoConsentCall, () => ({ photoConsentAt: 5 }));
  server.answer(checkPhotoCall, () => ({ passed: true, failures: [], advice: [] }));
  await openGuide({ profile: { photoConsentAt: null } });
  await press('photo-gallery');

  await press('photo-server-check');
  await press('dialog-cancel');
  expect(server.uploads).toEqual([]);

  await press('photo-server-check');
  await press('dialog-confirm');
  expect(await screen.findByText('This photo works')).toBeOnTheScreen();
  expect(server.uploads).toEqual(['referencePhoto']);
});

test('a replaced photo stays for as long as a look was made from it', async () => {
  await openGuide({ photo: true });
  const [photoId] = phone.referencePhotoIds();
  const look = server.put(tryOns, aTryOn(server.put(garments, aGarment()), { photoId }));

  await press('photo-retake');
  await press('photo-gallery');
  await press('photo-save');
  expect(phone.referencePhotoIds()).toHaveLength(2);

  server.remove(tryOns, look.id);
  await wait();
  expect(phone.referencePhotoIds()).toHaveLength(1);
  expect(phone.referencePhotoIds()).not.toContain(photoId);
});
