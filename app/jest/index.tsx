import { profiles } from '@hemline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { navigator } from '@/navigation/routes';
import { useSessionStore } from '@/queries/cache/account';
import { changeDeviceRecord, eraseDeviceRecord } from '@/stores/deviceRecord';
import { saveReferencePhoto } from '@/stores/referencePhoto';
import { aProfile, AUTH_ID, PROFILE_ID } from './documents';
import { JPEG, phone } from './phone';
import { server } from './server';

export * from './documents';
export { TRANSPARENT_PNG } from './phone';
export { JPEG, phone, screen, server };

// The checker's page needs a browser, and is tested in one.
jest.mock('@/services/photoChecker', () => ({
  usePhotoChecker: () => ({
    host: null,
    async check() {
      const { verdict } = require('./phone').phone;
      if (verdict instanceof Error) throw verdict;
      return verdict;
    },
  }),
}));

jest.useFakeTimers();

beforeEach(async () => {
  server.reset();
  phone.reset();
  eraseDeviceRecord(PROFILE_ID);
  await AsyncStorage.clear();
});

/** Lets time pass on the phone, and all that was waiting for it happen. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app, with whatever login the phone has kept. */
export async function launch() {
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<App />);
  await wait();
}

/** Starts the app signed in and past onboarding. `at` is a route's name and parameters. */
export async function openApp({ at, profile, photo = false, email = 'ada@example.com' } = {}) {
  server.user = { uid: AUTH_ID, email };
  server.put(profiles, aProfile(profile));
  const account = { authId: AUTH_ID, profileId: PROFILE_ID, email };
  await AsyncStorage.setItem('hemline.account.v1', JSON.stringify(account));
  changeDeviceRecord(PROFILE_ID, () => ({ onboarded: true }));

  await launch();
  if (photo) await act(() => saveReferencePhoto({ bytes: JPEG }));
  await wait();
  if (at) act(() => navigator.navigate(...at));
  await wait();
}

export async function press(testID) {
  await userEvent.press(await screen.findByTestId(testID));
  await wait();
}

export async function fill(testID, text) {
  fireEvent.changeText(await screen.findByTestId(testID), text);
  await wait();
}

/** Gives a size to a view that measures itself, since nothing is laid out here. */
export async function layOut(testID, width, height) {
  fireEvent(await screen.findByTestId(testID), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
  await wait();
}
