import '@/translations';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

test('a render error shows the crash screen, whose button renders the app again', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  render(<Content />, { wrapper: CrashBoundary });

  shouldThrow = false;
  fireEvent.press(screen.getByTestId('crash-restart'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
