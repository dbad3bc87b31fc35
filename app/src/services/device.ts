import type { DeviceDetails } from '@hemline/domain';
import DeviceInfo from 'react-native-device-info';

export function deviceDetails(): DeviceDetails {
  return {
    model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}`,
    system: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    app: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
  };
}
