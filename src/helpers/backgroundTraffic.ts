// Whether traffic stays live once the user leaves the app, and if not, the one
// step that would fix it.

import { LIVE_WINDOW } from '../domain/countdown';
import type { Permissions } from '../domain/permissions';
import type { Zone } from '../domain/time';
import { formatMoment } from './freshness';
import { isWithheld, type Remedy } from './permissionNotices';

interface Circumstances {
  permissions: Permissions;
  wakesUnattended: boolean;
  leaveAt: number;
  now: number;
  zone: Zone;
}

interface BackgroundTraffic {
  isLive: boolean;
  message: string;
  /** Null when nothing is wrong, or when the step is not a permission. */
  fix: Remedy | null;
}

const live = (message: string): BackgroundTraffic => ({
  isLive: true,
  message,
  fix: null,
});
const paused = (
  message: string,
  fix: Remedy | null = null
): BackgroundTraffic => ({
  isLive: false,
  message,
  fix,
});

export function backgroundTraffic({
  permissions,
  wakesUnattended,
  leaveAt,
  now,
  zone,
}: Circumstances): BackgroundTraffic {
  const windowOpensAt = leaveAt - LIVE_WINDOW;
  const hasLocation = permissions.location === 'granted';
  // A location session begun on screen keeps either platform awake.
  const isKeptAwake = hasLocation && now >= windowOpensAt;

  if (wakesUnattended) {
    if (isWithheld(permissions.backgroundRefresh)) {
      return paused('The phone restricts Doorcue to save battery.', {
        permission: 'backgroundRefresh',
        label: 'Lift the restriction',
      });
    }
    return isKeptAwake || !isWithheld(permissions.alarms)
      ? live('You can put the phone away.')
      : paused("Doorcue can't wake itself on time to check it.", {
          permission: 'alarms',
          label: 'Allow alarms',
        });
  }

  if (isKeptAwake) return live("Lock the phone, but don't swipe Doorcue away.");
  return hasLocation
    ? paused(
        `To keep it live, open Doorcue once after ${formatMoment(windowOpensAt, now, zone)}.`
      )
    : paused(
        'The phone lets Doorcue keep checking only while it uses location.',
        {
          permission: 'location',
          label: 'Allow location',
        }
      );
}
