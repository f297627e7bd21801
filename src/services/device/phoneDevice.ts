// The build and the phone, from react-native-device-info.

import { Platform } from 'react-native';
import type * as DeviceInfo from 'react-native-device-info';
import type { DeviceService } from './types';

/** Loading it contacts Google Play on Android, so that waits until it is used. */
function loadDeviceInfo(): typeof DeviceInfo {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-device-info') as typeof DeviceInfo;
}

function runtime(): string {
  const { major, minor, patch } = Platform.constants.reactNativeVersion;
  const engine = 'HermesInternal' in globalThis ? ' on Hermes' : '';
  return `React Native ${major}.${minor}.${patch}${engine}`;
}

export function createPhoneDevice(): DeviceService {
  return {
    async describe() {
      const info = loadDeviceInfo();
      return {
        version: info.getVersion(),
        build: info.getBuildNumber(),
        system: `${info.getSystemName()} ${info.getSystemVersion()}`,
        model: info.getModel(),
        runtime: runtime(),
      };
    },
  };
}
