import { createProfileCall, garments, profileIdFor, profiles } from '@hemline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendPasswordResetEmail } from 'firebase/auth';
import {
  aGarment,
  aProfile,
  fill,
  launch,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  wait,
} from '../../../jest';

beforeEach(() => {
  server.answer(createProfileCall, () => server.put(profiles, aProfile()));
});

async function submitCredentials(email, password) {
  await fill('credentials-email', email);
  await fill('credentials-password', password);
  await press('credentials-submit');
}

test('a new account is offered the photo guide, and "Later" leads to an empty wardrobe', async () => {
  await launch();
  await press('welcome-create');
  await submitCredentials(' ada@example.com ', 'long enough');

  expect(await screen.findByText('One photo, head to feet')).toBeOnTheScreen();
  expect(server.user.email).toBe('ada@example.com');
  await press('onboarding-later');
  expect(await screen.findByText('Add your first garment')).toBeOnTheScreen();
});

test('a bad address and a short password are each explained beside their field', async () => {
  await launch();
  await press('welcome-create');
  await submitCredentials('ada.example.com', 'short');

  expect(screen.getByTestId('credentials-email-error')).toHaveTextContent(/name@example.com/);
  expect(screen.getByTestId('credentials-password-error')).toHaveTextContent(/8 characters/);
  expect(server.user).toBeNull();
});

test('a sign-in that cannot reach the server can be retried without typing again', async () => {
  server.signInError = 'auth/network-request-failed';
  await launch();
  await press('welcome-sign-in');
  await submitCredentials('ada@example.com', 'secret');
  expect(screen.getByTestId('credentials-error')).toHaveTextContent(/can’t reach Hemline/);
  expect(screen.getByTestId('credentials-submit')).toHaveTextContent('Try again');

  server.signInError = null;
  await press('credentials-submit');
  expect(await screen.findByTestId('photo-guide')).toBeOnTheScreen();
});

test('a password reset goes to the address already typed', async () => {
  await launch();
  await press('welcome-sign-in');
  await fill('credentials-email', 'ada@example.com');
  await press('credentials-forgot');
  await press('reset-send');

  expect(sendPasswordResetEmail).toHaveBeenCalledWith(expect.anything(), 'ada@example.com');
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

/** Restarts the app with a cached garment and a reference photo, and its login refused. */
async function launchWithExpiredSession() {
  server.put(garments, aGarment());
  await openApp({ photo: true });
  await wait(5000);
  screen.unmount();
  server.user = null;
  await launch();
}

test('a refused login leaves the wardrobe readable, and signing in again returns to it', async () => {
  await launchWithExpiredSession();
  expect(await screen.findByLabelText('Navy T-shirt')).toBeOnTheScreen();

  await press('lapsed-notice-action');
  await press('welcome-sign-in');
  await submitCredentials('ada@example.com', 'secret');
  expect(await screen.findByLabelText('Navy T-shirt')).toBeOnTheScreen();
  expect(screen.queryByTestId('lapsed-notice')).toBeNull();
  expect(phone.referencePhotoIds()).toHaveLength(1);
});

test('another account that replaces an expired session deletes its cache and photo', async () => {
  await launchWithExpiredSession();
  const otherId = profileIdFor('other');
  const otherProfile = aProfile({ id: otherId, profileId: otherId, authId: 'other' });
  server.signInAuthId = 'other';
  server.answer(createProfileCall, () => server.put(profiles, otherProfile));

  await press('lapsed-notice-action');
  expect(screen.getByTestId('welcome-replaces-account')).toBeOnTheScreen();
  await press('welcome-guest');
  await wait(5000);

  expect(screen.getByTestId('photo-guide')).toBeOnTheScreen();
  expect(phone.documents()).toEqual([]);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(PROFILE_ID);
});
