// The order of onboarding. Each of its three cards asks for one permission, and
// may follow that with a second question, depending on the answer.

import type { Permissions } from '../domain/permissions';

export type PermissionStep =
  'location' | 'locationAlways' | 'notifications' | 'alarms' | 'calendar';
export type OnboardingStep = PermissionStep | 'startAddress';

export const CARD_COUNT = 3;

export const CARD_OF: Record<OnboardingStep, number> = {
  location: 1,
  locationAlways: 1,
  startAddress: 1,
  notifications: 2,
  alarms: 2,
  calendar: 3,
};

/** Null when onboarding is over. */
export function stepAfter(
  step: OnboardingStep,
  permissions: Permissions
): OnboardingStep | null {
  switch (step) {
    case 'location':
      if (permissions.location !== 'granted') return 'startAddress';
      return permissions.locationAlways === 'askable'
        ? 'locationAlways'
        : 'notifications';
    case 'locationAlways':
    case 'startAddress':
      return 'notifications';
    case 'notifications':
      return permissions.notifications === 'granted' &&
        permissions.alarms === 'askable'
        ? 'alarms'
        : 'calendar';
    case 'alarms':
      return 'calendar';
    case 'calendar':
      return null;
  }
}
