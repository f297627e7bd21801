// What each alert says.

import { minutesLeft } from '../countdown';
import { formatClock, formatMinutes, formatTravel, shortName } from '../format';
import type { AlertText } from '../plan/types';
import type { AlertKind, Trip } from '../records/trip';
import type { Zone } from '../time';
import { staleAt } from '../trips/cadence';

export const TEST_ALERT_TEXT: AlertText = {
  title: 'Test alert',
  body: 'This is how Doorcue will tell you to leave.',
};

/**
 * A running app rebooks the reminder after each refresh, which removes the
 * invitation. It is only seen if nothing has kept the traffic live.
 */
function invitation(trip: Trip, shownAt: number): string {
  if ((staleAt(trip) ?? 0) <= shownAt) return ' Tap for live traffic.';
  return trip.confirmed ? '' : ' Tap to see the countdown.';
}

export function alertText(
  kind: AlertKind,
  trip: Trip,
  destination: string,
  shownAt: number,
  zone: Zone
): AlertText {
  const name = shortName(destination);
  const leaveAt = trip.leaveAt ?? shownAt;
  const clock = (instant: number): string => formatClock(instant, zone);
  const timeLeft = formatMinutes(minutesLeft(leaveAt, shownAt));
  const travel = `${formatTravel(trip.estimate?.travelSec ?? 0)} ${trip.mode}`;

  switch (kind) {
    case 'reminder30':
    case 'reminder10':
      return {
        title: `Leave in ${timeLeft}`,
        body: `Leave at ${clock(leaveAt)} for the ${travel} to ${name}.${invitation(trip, shownAt)}`,
      };
    case 'leaveNow':
      return {
        title: 'Leave now',
        body: `${travel} to ${name}. You are due at ${clock(trip.arriveBy)}.`,
      };
    case 'earlier':
      return {
        title: `Leave earlier, in ${timeLeft}`,
        body: `Leave at ${clock(leaveAt)} for the ${travel} to ${name}.`,
      };
    case 'weatherPrep':
      return {
        title: `${trip.weather?.condition === 'snow' ? 'Snow' : 'Rain'} is likely`,
        body: `Leave for ${name} at ${clock(leaveAt)}, which allows ${trip.buffer.weather} min for the weather.`,
      };
    case 'stillGoing':
      return {
        title: 'Still going?',
        body: `If you are not on your way to ${name}, it is time to leave.`,
      };
    case 'checkAddress':
      return {
        title: 'Check the address',
        body: `“${shortName(trip.event?.title || name)}” at ${clock(trip.arriveBy)} gets no alert until you confirm where it is.`,
      };
    case 'noEstimate':
      return {
        title: 'No travel time yet',
        body: `You are due at ${name} at ${clock(trip.arriveBy)}. Open Doorcue to get a leave time.`,
      };
  }
}
