// How one permission is read and asked for, whichever library knows it.

import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/permissions';

export interface Access {
  check(): Promise<PermissionStatus>;
  /** On Android only this can tell `blocked` from `askable`. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export const FROM_LIBRARY: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  // Every phone has location and notifications: this is a parental restriction.
  unavailable: 'blocked',
};
