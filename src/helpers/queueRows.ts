// Lays the queue out as one flat list: each day's trips under its label, then
// the repeating trips.

import { formatDay } from '../domain/format';
import { localDay, type Zone } from '../domain/time';
import type { TemplateView, TripView } from '../domain/view';

export interface TripRow {
  kind: 'trip';
  key: string;
  trip: TripView;
  /** The ids of that day's trips, in order. */
  dayIds: string[];
  index: number;
  /** It starts where the trip above it ends. */
  joinsPrevious: boolean;
}

export type QueueRow =
  | TripRow
  | { kind: 'label'; key: string; text: string }
  | { kind: 'template'; key: string; template: TemplateView };

function tripRows(trips: TripView[]): TripRow[] {
  const dayIds = trips.map(trip => trip.id);
  return trips.map((trip, index) => ({
    kind: 'trip',
    key: `trip ${trip.id}`,
    trip,
    dayIds,
    index,
    joinsPrevious:
      trip.startsFrom?.kind === 'chained' &&
      trip.startsFrom.name === trips[index - 1]?.name,
  }));
}

function templateRows(templates: TemplateView[]): QueueRow[] {
  if (templates.length === 0) return [];
  return [
    { kind: 'label', key: 'templates', text: 'Repeating trips' },
    ...templates.map<QueueRow>(template => ({
      kind: 'template',
      key: `template ${template.id}`,
      template,
    })),
  ];
}

export function queueRows(
  queue: TripView[],
  templates: TemplateView[],
  now: number,
  zone: Zone
): QueueRow[] {
  const days = new Map<number, { text: string; trips: TripView[] }>();
  for (const trip of queue) {
    const day = localDay(trip.arriveBy, zone);
    const group = days.get(day) ?? {
      text: formatDay(trip.arriveBy, now, zone),
      trips: [],
    };
    group.trips.push(trip);
    days.set(day, group);
  }

  return [...days]
    .sort(([a], [b]) => a - b)
    .flatMap<QueueRow>(([day, { text, trips }]) => [
      { kind: 'label', key: `day ${day}`, text },
      ...tripRows(trips),
    ])
    .concat(templateRows(templates));
}
