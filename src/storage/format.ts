// The stored format: one JSON record under each key. A change that older records
// do not fit must raise FORMAT_VERSION and migrate them on load.

import * as z from 'zod';
import { PERMISSION_NAMES, PERMISSION_STATUSES } from '../domain/permissions';
import { lookupSchema } from '../domain/records/lookup';
import { placeSchema } from '../domain/records/place';
import { routeLineSchema } from '../domain/records/routeLine';
import { settingsSchema } from '../domain/records/settings';
import { templateSchema } from '../domain/records/template';
import { tripSchema } from '../domain/records/trip';
import { whereaboutsSchema } from '../domain/records/whereabouts';
import type { State } from '../domain/state';
import { cachedEntitlementSchema } from '../domain/tier';

export const FORMAT_VERSION = 1;
export const FORMAT_KEY = 'format';
export const formatSchema = z.object({ version: z.int().min(1) });

/** A write and a removal cannot be one transaction, so deleting writes this first. */
export const DELETED = 'null';

export type Entries = Record<string, string>;

/** Parts of the state that are one record each, stored under their own name. */
export const SINGLES = {
  settings: settingsSchema,
  permissions: z.record(z.enum(PERMISSION_NAMES), z.enum(PERMISSION_STATUSES)),
  entitlement: cachedEntitlementSchema,
  whereabouts: whereaboutsSchema,
  spent: z.record(z.string(), z.number()),
  handedOver: z.array(z.string()),
  testAlertAt: z.number(),
  setAside: z.int(),
} satisfies { [Name in keyof State]?: z.ZodType<State[Name]> };
export const SINGLE_NAMES = Object.keys(SINGLES) as (keyof typeof SINGLES)[];

export interface Collection<T> {
  /** A record's key is this and its id. */
  prefix: string;
  schema: z.ZodType<T>;
}

export const COLLECTIONS = {
  trips: { prefix: 'trip:', schema: tripSchema },
  lines: { prefix: 'line:', schema: routeLineSchema },
  places: { prefix: 'place:', schema: placeSchema },
  templates: { prefix: 'template:', schema: templateSchema },
  lookups: { prefix: 'lookup:', schema: lookupSchema },
} satisfies { [Name in keyof State]?: Collection<{ id: string }> };
export const COLLECTION_NAMES = Object.keys(
  COLLECTIONS
) as (keyof typeof COLLECTIONS)[];

export const HISTORY_PREFIX = 'history:';
export const SET_ASIDE_PREFIX = 'unreadable:';

/** A later version of the app wrote the data. Nothing may touch it. */
export class NewerFormatError extends Error {}
