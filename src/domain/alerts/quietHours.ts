// The paid quiet hours, which may span midnight.

import type { Situation, State } from '../state';
import { isProAt } from '../tier';
import { instantAt, localDay, timeOfDay } from '../time';

/** The instant itself, or the end of the quiet hours that it falls in. */
export function afterQuietHours(
  state: State,
  instant: number,
  { now, zone }: Situation
): number {
  const { quietStart, quietEnd } = state.settings;
  if (!quietStart || !quietEnd || !isProAt(state.entitlement, now)) {
    return instant;
  }
  const time = timeOfDay(instant, zone);
  const isQuiet =
    quietStart <= quietEnd
      ? time >= quietStart && time < quietEnd
      : time >= quietStart || time < quietEnd;
  if (!isQuiet) return instant;
  const endDay = localDay(instant, zone) + (time < quietEnd ? 0 : 1);
  return Math.max(instant, instantAt(endDay, quietEnd, zone));
}
