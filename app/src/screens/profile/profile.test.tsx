import { garments, profiles, setPhotoConsentCall } from '@hemline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { palettes } from '@/theme';
import { aGarment, openApp, phone, press, PROFILE_ID, screen, server, wait } from '../../../jest';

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
