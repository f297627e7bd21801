// The phone's clock and time zone.

import type { Zone } from '../../domain/time';

export interface ClockService {
  now(): number;
  /** The same object until the zone or the 12- or 24-hour setting changes. */
  zone(): Zone;
  /** Calls about once a second, for drawing only. Returns how to stop. */
  onTick(listener: () => void): () => void;
}
