import {
  deleteAccountCall,
  exportAccountCall,
  garments,
  profiles,
  reportProblemCall,
  setPhotoConsentCall,
} from '@hemline/domain';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { palettes } from '@/theme';
import {
  aGarment,
  fill,
  JPEG,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  wait,
} from '../../../jest';

test('the theme and the unit are saved to the account', async () => {
  await openApp({ at: ['Profile'] });
  await press('profile-theme-dark');
  await press('profile-unit-in');

  expect(server.get(profiles, PROFILE_ID)).toMatchObject({ theme: 'dark', units: 'in' });
  expect(screen.getByTestId('profile-screen')).toHaveStyle({ backgroundColor: palettes.dark.page });
});

test('consent can be withdrawn', async () => {
  const consent = server.answer(setPhotoConsentCall, () => ({ photoConsentAt: null }));
  await openApp({ at: ['Profile'] });
  await press('profile-privacy');
  await press('privacy-withdraw');

  expect(consent).toHaveBeenCalledWith({ granted: false });
  expect(screen.getByText('Our server may not process your photo')).toBeOnTheScreen();
});

test('signing out warns, then leaves nothing of the account on the phone', async () => {
  server.put(garments, aGarment());
  await openApp({ at: ['Profile'], photo: true });
  await press('profile-sign-out');
  expect(phone.documents()).toHaveLength(2);
  await press('dialog-confirm');
  await wait(5000);

  expect(screen.getByTestId('welcome-screen')).toBeOnTheScreen();
  expect(phone.documents()).toEqual([]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(PROFILE_ID);
});

test('a picture that finishes downloading after sign-out is not kept', async () => {
  let finishDownload;
  const download = new Promise(resolve => (finishDownload = resolve));
  const transfer = jest.spyOn(server, 'transfer').mockReturnValue(download);
  server.put(garments, aGarment());
  await openApp({ at: ['Profile'] });
  await press('profile-sign-out');
  await press('dialog-confirm');
  expect(transfer).toHaveBeenCalled();
  transfer.mockRestore();

  finishDownload(JPEG);
  await wait();
  expect(phone.documents()).toEqual([]);
});

test('a guest adds an e-mail and stays in the same account', async () => {
  await openApp({ at: ['Profile'], email: null });
  await press('profile-link-action');
  await fill('credentials-email', ' ada@example.com ');
  await fill('credentials-password', 'long enough');
  await press('credentials-submit');

  expect(screen.getByTestId('profile-name')).toHaveTextContent('ada@example.com');
  expect(JSON.parse(await AsyncStorage.getItem('hemline.account.v1'))).toMatchObject({
    profileId: PROFILE_ID,
    email: 'ada@example.com',
  });
});

test('a report carries the device’s details, and a failed one keeps its text', async () => {
  await openApp({ at: ['Report'] });
  await press('report-send');
  expect(screen.getByTestId('report-text-error')).toHaveTextContent(/Describe the problem/);
  await fill('report-text', 'x'.repeat(2001));
  expect(screen.getByTestId('report-text-error')).toHaveTextContent(/2000 characters/);
  await fill('report-text', 'The hem is too low');
  await press('report-send');
  expect(screen.getByTestId('report-error')).toBeOnTheScreen();

  const report = server.answer(reportProblemCall, () => null);
  await press('report-send');
  expect(report.mock.calls).toMatchObject([
    [{ text: 'The hem is too low', device: { model: expect.stringContaining('iPhone 17') } }],
  ]);
  expect(screen.queryByTestId('report-screen')).toBeNull();
});

test('an export gathers every page, and deleting the account then clears the phone', async () => {
  server.answer(exportAccountCall, ({ after }) =>
    after
      ? { records: { outfits: [2] }, files: ['a/b.jpg'], next: null }
      : { records: { outfits: [1] }, files: [], next: { collection: 'outfits', id: '1' } },
  );
  await openApp({ at: ['DeleteAccount'], photo: true });
  await press('delete-export');
  await press('export-start');
  const zipped = unzipSync(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(Object.keys(zipped).sort()).toEqual([
    'files/a/b.jpg',
    'records/outfits.json',
    `your-photos/${phone.referencePhotoIds()}.jpg`,
  ]);
  expect(JSON.parse(strFromU8(zipped['records/outfits.json']))).toEqual([1, 2]);

  await press('header-back');
  await press('delete-account');
  await press('dialog-confirm');
  expect(screen.getByTestId('delete-error')).toBeOnTheScreen();
  expect(phone.referencePhotoIds()).toHaveLength(1);

  server.answer(deleteAccountCall, () => null);
  await press('delete-account');
  await press('dialog-confirm');
  await wait(2000);
  expect(screen.getByTestId('welcome-screen')).toBeOnTheScreen();
  expect([...phone.documents(), ...phone.temporaryFiles()]).toEqual([]);
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
