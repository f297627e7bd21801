// The app's state as the developer panel lists it. It reads only the view, which
// holds no key.

import { totalBufferMin } from '../domain/countdown';
import { formatMinutes } from '../domain/format';
import { NO_VALUE } from '../domain/history/wording';
import { canAutoEnd } from '../domain/permissions';
import { wallClock } from '../domain/time';
import type { AppView } from '../domain/view';
import { FAILURE_WORDS } from './freshness';

export type Facts = Record<string, string>;

const yesNo = (flag: boolean): string => (flag ? 'yes' : 'no');

function stamp(instant: number | null | undefined, { zone }: AppView): string {
  return typeof instant === 'number'
    ? wallClock(instant, zone).format('YYYY-MM-DD HH:mm:ss')
    : NO_VALUE;
}

function lastFailure(view: AppView): string {
  const [latest] = view.queue
    .flatMap(({ failure, attempts }) =>
      failure ? { failure, at: attempts.at(-1) } : []
    )
    .sort((a, b) => (b.at ?? 0) - (a.at ?? 0));
  if (!latest) return 'none';
  const { label } = FAILURE_WORDS[latest.failure];
  return latest.at ? `${label}, ${stamp(latest.at, view)}` : label;
}

export function tripFacts(view: AppView): Facts {
  const { active } = view;
  return {
    State: active?.state ?? 'no active trip',
    ...(active && {
      Source: active.source,
      'Leave at': stamp(active.leaveAt, view),
      'Arrive by': stamp(active.arriveBy, view),
      Travel: active.estimate
        ? `${Math.round(active.estimate.travelSec)} s`
        : NO_VALUE,
      Buffer: formatMinutes(totalBufferMin(active.buffer)),
      'Estimated at': stamp(active.estimate?.fetchedAt, view),
      'Stale from': stamp(active.staleAt, view),
    }),
    'Last failure': lastFailure(view),
    Waiting: String(view.queue.length),
    'Under way': String(view.underWay.length),
  };
}

export function locationFacts(view: AppView): Facts {
  const { position } = view;
  if (!position) return { Position: 'no fix yet' };
  return {
    Position: `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
    Accuracy: `${Math.round(position.accuracyM)} m`,
    Speed:
      position.speedMps === null
        ? NO_VALUE
        : `${position.speedMps.toFixed(1)} m/s`,
    'Fixed at': stamp(position.at, view),
  };
}

export function permissionFacts({ permissions }: AppView): Facts {
  return {
    Location: permissions.location,
    'Location always': permissions.locationAlways,
    'Precise location': permissions.preciseLocation,
    Notifications: permissions.notifications,
    Alarms: permissions.alarms,
    Calendar: permissions.calendar,
    'Lock screen': permissions.lockScreen,
    'Background refresh': permissions.backgroundRefresh,
  };
}

export function flagFacts(view: AppView): Facts {
  const { settings, problems } = view;
  const { quietStart, quietEnd } = settings;
  return {
    'Paid access': view.proSource,
    'Auto-end': yesNo(canAutoEnd(view.permissions)),
    'Calendar auto-start': yesNo(settings.calendarAutoStart),
    Weather: yesNo(settings.weatherOn),
    'Calm mode': yesNo(view.calm),
    'Quiet hours': quietStart && quietEnd ? `${quietStart}–${quietEnd}` : 'no',
    'Unsaved changes': yesNo(problems.unsaved),
    'Unbooked alerts': yesNo(problems.alertsUnbooked),
    'Unreadable calendar': yesNo(problems.calendarUnreadable),
    'Records set aside': String(problems.setAside),
  };
}
