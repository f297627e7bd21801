// The build and the phone, from react-native-device-info.

import { Platform } from 'react-native';
import type { DeviceService } from './types';

function runtime(): string {
  const { major, minor, patch } = Platform.constants.reactNativeVersion;
  const engine = 'HermesInternal' in globalThis ? ' on Hermes' : '';
  return `React Native ${major}.${minor}.${patch}${engine}`;
}

export function createPhoneDevice(): DeviceService {
  return {
    async describe() {
      // Loading it contacts Google Play on Android, so that waits until now.
      const { default: info } = await import('react-native-device-info');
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
