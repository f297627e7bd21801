// One trip on a recorded series of travel times, with the phone locked and still.

import * as z from 'zod';
import { createVirtualPhone } from '../phone/virtualPhone';

export const trafficCaseSchema = z.object({
  confirmAt: z.number(),
  arriveBy: z.number(),
  series: z.array(z.tuple([z.number(), z.number().min(0)])).min(1),
});

interface TrafficResult {
  leaveNowAt: number[];
  /** Route requests up to the first leave-now. */
  requests: number;
}

export async function replayTraffic({
  confirmAt,
  arriveBy,
  series,
}: z.infer<typeof trafficCaseSchema>): Promise<TrafficResult> {
  const phone = createVirtualPhone({ platform: 'android', now: confirmAt });
  phone.routing.traffic = series.toSorted(([a], [b]) => a - b);
  await phone.user.onboard();
  await phone.user.addTrip({ arriveBy });
  await phone.lock();
  await phone.advanceTo(arriveBy);

  const leaveNowAt = phone.log.firedAt('leaveNow');
  const [until = arriveBy] = leaveNowAt;
  const requests = phone.log.routes.filter(({ at }) => at <= until).length;
  return { leaveNowAt, requests };
}
