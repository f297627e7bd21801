// What Home's cards take.

import type { Estimate } from '../../domain/records/estimate';
import type { TripView } from '../../domain/view';

/** A trip whose travel time is known, so that it can count down. */
export interface TimedTrip extends TripView {
  estimate: Estimate;
  leaveAt: number;
}
