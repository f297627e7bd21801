// One trip on a recorded track of fixes, with the phone locked. The drive takes a
// day, so that the trip is not missed before the track ends.

import * as z from 'zod';
import { fixSchema } from '../../src/domain/geo';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { DAY, MINUTE, SECOND } from '../../src/domain/time';
import { createVirtualPhone } from '../phone/virtualPhone';
import { pointFrom } from '../phone/world/geometry';
import { START_TIME } from '../phone/world/zones';

const COUNTDOWN_MIN = 10;
const DRIVE_MIN = DAY / MINUTE;
const DRIVE_M = 1_500_000;

const readingSchema = fixSchema.omit({ at: true }).extend({ tSec: z.number() });

export const trackCaseSchema = z.object({
  fixes: z.tuple([readingSchema], readingSchema),
});

export async function replayTrack({
  fixes: [first, ...later],
}: z.infer<typeof trackCaseSchema>): Promise<{ departedSec: number | null }> {
  const phone = createVirtualPhone({ platform: 'android', position: first });
  phone.location.hasSignal = false;
  phone.routing.setDriveMinutes(DRIVE_MIN);

  async function play({ tSec, ...fix }: typeof first): Promise<void> {
    const at = START_TIME + Math.round((tSec - first.tSec) * SECOND);
    await phone.advanceTo(at);
    await phone.deliverFix({ ...fix, at });
  }

  await play(first);
  await phone.user.onboard();
  const towardsEquator = pointFrom(first, DRIVE_M, first.lat > 0 ? 180 : 0);
  await phone.user.addTrip({
    to: { ...towardsEquator, name: 'Far away', address: '' },
    inMin: COUNTDOWN_MIN + DEFAULT_SETTINGS.defaultBufferMin + DRIVE_MIN,
  });
  await phone.lock();

  for (const reading of later) {
    await play(reading);
    if (phone.view.underWay.length > 0) return { departedSec: reading.tSec };
  }
  return { departedSec: null };
}
