// What the Places screens say of a saved place.

import { weekdayName } from '../domain/format';
import type { Place } from '../domain/records/place';
import type { AppView } from '../domain/view';
import { MONDAY_FIRST } from './week';

/** "Monday −4 min", for each weekday on which something was learned. */
export function describeLearned({
  learnedAdjustMin,
}: Pick<Place, 'learnedAdjustMin'>): string[] {
  return MONDAY_FIRST.flatMap(day => {
    const minutes = learnedAdjustMin[day];
    return minutes ? `${weekdayName(day)} −${-minutes} min` : [];
  });
}

/** What goes with a place when it is deleted. */
export function describeDeletion(
  placeId: string,
  {
    queue,
    underWay,
    templates,
  }: Pick<AppView, 'queue' | 'underWay' | 'templates'>
): string {
  function counted(
    records: { placeId: string | null }[],
    kind: string
  ): string[] {
    const count = records.filter(record => record.placeId === placeId).length;
    return count === 0
      ? []
      : [`${count} ${kind} ${count === 1 ? 'trip' : 'trips'}`];
  }

  const lost = [
    ...counted([...queue, ...underWay], 'upcoming'),
    ...counted(templates, 'repeating'),
  ];
  return lost.length === 0
    ? 'Its buffers go with it. History stays.'
    : `This also deletes ${lost.join(' and ')}, alerts included. History stays.`;
}
