import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { modelName, osName, osVersion } from 'expo-device';
import type * as android from './device';

// react-native-device-info is not linked on iOS, where it would bring in Core Location.
export const deviceDetails: typeof android.deviceDetails = () => ({
  model: `Apple ${modelName ?? 'device'}`,
  system: [osName, osVersion].join(' '),
  app: `${nativeApplicationVersion ?? '?'} (${nativeBuildVersion ?? '?'})`,
});
