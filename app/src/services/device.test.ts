import DeviceInfo from 'react-native-device-info';
// The extension selects the Android module, since Jest resolves for iOS.
import { deviceDetails } from './device.ts';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('an Android device is named by its brand and model', () => {
  DeviceInfo.getBrand.mockReturnValueOnce('Google');
  DeviceInfo.getModel.mockReturnValueOnce('Pixel 9');
  expect(deviceDetails().model).toBe('Google Pixel 9');
});
