import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The libraries' own stand-ins.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Ours, for the libraries that have none.
jest.mock('@gorhom/bottom-sheet', () => require('./nativeModules').bottomSheet);
jest.mock('expo-camera', () => require('./nativeModules').camera);
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => require('./phone').phone.clipboard,
  getUrlAsync: async () => null,
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-device', () => ({ modelName: 'iPhone 17', osName: 'iOS', osVersion: '26.0' }));
jest.mock('expo-image-manipulator', () => require('./nativeModules').imageManipulator);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-image-picker', () => require('./nativeModules').imagePicker);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

jest.mock('@/services/media/request', () => ({
  requestMedia: request => require('./server').server.transfer(request),
}));
