import { createProfileCall, garments, profiles } from '@hemline/domain';
import { sendPasswordResetEmail } from 'firebase/auth';
import {
  aGarment,
  aProfile,
  fill,
  launch,
  openApp,
  press,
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

test('a refused login leaves the wardrobe readable, and signing in again returns to it', async () => {
  server.put(garments, aGarment());
  await openApp();
  await wait(5000);
  screen.unmount();

  server.user = null;
  await launch();
  expect(await screen.findByLabelText('Navy T-shirt')).toBeOnTheScreen();

  await press('lapsed-notice-action');
  await press('welcome-sign-in');
  await submitCredentials('ada@example.com', 'secret');
  expect(await screen.findByLabelText('Navy T-shirt')).toBeOnTheScreen();
  expect(screen.queryByTestId('lapsed-notice')).toBeNull();
});
