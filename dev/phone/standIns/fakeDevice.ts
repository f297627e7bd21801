// Describes the virtual phone to the developer panel.

import { version } from '../../../package.json';
import type {
  DeviceFacts,
  DeviceService,
} from '../../../src/services/device/types';
import type { FakeLifecycle } from './fakeLifecycle';

export class FakeDevice implements DeviceService {
  readonly #lifecycle: FakeLifecycle;

  constructor(lifecycle: FakeLifecycle) {
    this.#lifecycle = lifecycle;
  }

  async describe(): Promise<DeviceFacts> {
    return {
      version,
      build: 'preview',
      system: this.#lifecycle.platform === 'ios' ? 'iOS 26' : 'Android 16',
      model: 'Virtual phone',
      runtime: 'Preview',
    };
  }
}
