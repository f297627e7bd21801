// Remembers the events and occurrences whose trips have ended, so that the next
// sync does not make them again.

import { foldText } from '../foldText';
import type { EventLink, Trip } from '../records/trip';
import type { State } from '../state';
import { DAY } from '../time';

/** Longer than any change of zone can move an occurrence. */
const KEPT_FOR = 3 * DAY;
/** A skipped event stays skipped when it is postponed. */
const SKIP_KEPT_FOR = 60 * DAY;

export function occurrenceKey(templateId: string, day: number): string {
  return `occurrence ${templateId} ${day}`;
}

/** The same for every copy of an event, also after a resync has changed its id. */
export function visitKey(event: EventLink): string {
  return `visit ${event.startsAt} ${foldText(event.where)}`;
}

function skipKey(event: EventLink): string {
  return `event ${event.id}`;
}

export function isEventSpent(state: State, event: EventLink): boolean {
  return skipKey(event) in state.spent || visitKey(event) in state.spent;
}

export function markSpent(
  state: State,
  trips: Trip[],
  how: 'skipped' | 'finished'
): State {
  const added: Record<string, number> = {};
  for (const { event, occurrence } of trips) {
    if (occurrence) {
      added[occurrenceKey(occurrence.templateId, occurrence.day)] =
        occurrence.at + KEPT_FOR;
    }
    if (event) added[visitKey(event)] = event.startsAt + KEPT_FOR;
    if (event && how === 'skipped') {
      added[skipKey(event)] = event.startsAt + SKIP_KEPT_FOR;
    }
  }
  return Object.keys(added).length === 0
    ? state
    : { ...state, spent: { ...state.spent, ...added } };
}

export function forgetOldSpent(state: State, now: number): State {
  const entries = Object.entries(state.spent);
  const kept = entries.filter(([, until]) => until > now);
  return kept.length === entries.length
    ? state
    : { ...state, spent: Object.fromEntries(kept) };
}
