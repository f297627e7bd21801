// One calendar event, added while the phone is locked with auto-start on.

import * as z from 'zod';
import { pointOf, type Point } from '../../src/domain/geo';
import { createVirtualPhone } from '../phone/virtualPhone';

export const calendarCaseSchema = z.object({ location: z.string() });

interface CalendarResult {
  /** Every text that was sent to the geocoder. */
  queries: string[];
  /** The queued trip's destination. */
  place: Point | null;
}

export async function replayCalendar({
  location,
}: z.infer<typeof calendarCaseSchema>): Promise<CalendarResult> {
  const phone = createVirtualPhone({ platform: 'android' });
  await phone.user.onboard({ calendarAutoStart: true });
  await phone.lock();
  phone.calendar.add({ title: 'Appointment', location });
  await phone.settle();

  const place = phone.view.queue[0]?.place;
  return {
    queries: phone.log.geocodes.map(({ query }) => query),
    place: place ? pointOf(place) : null,
  };
}
