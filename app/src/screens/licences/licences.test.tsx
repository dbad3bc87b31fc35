import { userEvent } from '@testing-library/react-native';
import { openApp, press, screen } from '../../../jest';

test('a package’s full licence text opens from Profile', async () => {
  await openApp({ at: ['Profile'] });
  await press('profile-licences');
  await userEvent.press(screen.getByRole('button', { name: '@expo-google-fonts/inter' }));

  expect(await screen.findByTestId('licence-screen')).toHaveTextContent(/SIL OPEN FONT LICENSE/);
});
