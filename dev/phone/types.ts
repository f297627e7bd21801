// What a virtual phone is set up with, and what its parts have in common.

import type { Point } from '../../src/domain/geo';
import type { Permissions } from '../../src/domain/permissions';
import type { Services } from '../../src/services/types';

export type Platform = 'ios' | 'android';

/** The public fields of each part, by the part's name. */
export type SavedPhone = Record<string, object>;

export interface PhoneOptions {
  /** iOS unless set. */
  platform?: Platform;
  /** Monday 12 April 2027, 08:00 in London, unless set. */
  now?: number;
  /** An IANA name. Europe/London unless set. */
  zone?: string;
  uses24Hour?: boolean;
  position?: Point;
  /** Any that are left out are granted. */
  permissions?: Partial<Permissions>;
  /** The store knows of a lifetime purchase. */
  paid?: boolean;
  /** Real adapters in place of stand-ins. Time waits for their answers. */
  services?: Partial<Services>;
  /** What an earlier phone's `save` returned. It overrides the rest. */
  saved?: SavedPhone;
}

/** A part of the phone that acts by itself as time passes. */
export interface Timed {
  /** Infinity with nothing to do. */
  nextDueAt(): number;
  runDue(): void;
}
