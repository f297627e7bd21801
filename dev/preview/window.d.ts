// What the preview and the tests that drive it hand to each other.

import type { PhoneOptions } from '../phone/types';
import type { VirtualPhone } from '../phone/virtualPhone';

declare global {
  interface Window {
    /** Set once the app has started. */
    phone: VirtualPhone;
    /** Set before the page loads to start from a fixed time, paused. */
    phoneOptions?: PhoneOptions;
  }
}
