// The views that a phone draws for itself. Only a phone's entry point imports
// this, and through it the map and date picker libraries.

import PhoneMap from './PhoneMap';
import PhoneWhenField from './PhoneWhenField';
import type { NativeViews } from './types';

/** Android's map crashes the app if it mounts without a key. */
export function createPhoneViews({ hasMap }: { hasMap: boolean }): NativeViews {
  return { RouteMap: hasMap ? PhoneMap : null, WhenField: PhoneWhenField };
}
