// Switches the launcher icon through our native module.

import NativeIcon from '../../specs/NativeIcon';
import type { IconService } from './types';

export function createPhoneIcon(): IconService {
  return {
    choose: (variant, palette) => NativeIcon.chooseIcon(variant, palette),
  };
}
