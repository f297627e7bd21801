// A trip that has not finished. Arrived and missed trips become results, and
// cancelled ones are dropped, so those states are never stored here.

import * as z from 'zod';
import { FAILURES } from '../errors';
import { fixSchema, pointSchema, spotSchema } from '../geo';
import { bufferSchema, estimateSchema, weatherCacheSchema } from './estimate';
import { bufferMinSchema, modeSchema, sourceSchema } from './fields';

export const ALERT_KINDS = [
  'reminder30',
  'reminder10',
  'leaveNow',
  'earlier',
  'weatherPrep',
  'stillGoing',
  'checkAddress',
  'noEstimate',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const bookingSchema = z.object({ at: z.number(), fired: z.boolean() });
export type Booking = z.infer<typeof bookingSchema>;

const eventLinkSchema = z.object({
  /** The calendar's event and occurrence. */
  id: z.string(),
  calendarId: z.string(),
  title: z.string(),
  /** The location as cleaned. The raw field can hold passcodes and is not kept. */
  where: z.string(),
  startsAt: z.number(),
  endsAt: z.number(),
});
export type EventLink = z.infer<typeof eventLinkSchema>;

export const tripSchema = z.object({
  id: z.string(),
  /** Null while a calendar event's location is not resolved. */
  placeId: z.string().nullable(),
  /** A typed origin. Null means the trip before it, or the phone's position. */
  origin: spotSchema.nullable(),
  arriveBy: z.number(),
  mode: modeSchema,
  state: z.enum(['queued', 'active', 'leaveNow', 'departed']),
  source: sourceSchema,
  event: eventLinkSchema.nullable(),
  occurrence: z
    .object({ templateId: z.string(), day: z.int(), at: z.number() })
    .nullable(),
  /** The user has seen it on the map. */
  confirmed: z.boolean(),
  important: z.boolean(),
  addressIssue: z.enum(['pending', 'notFound', 'area', 'tooFar']).nullable(),
  /**
   * An event that needs no journey: the user is `there`, is `expected` there by
   * then, or is `covered` by the alert of another trip to the same place.
   */
  dormant: z.enum(['there', 'expected', 'covered']).nullable(),
  /** Sorts the queue. It starts as arriveBy, and reordering swaps the values. */
  queueOrder: z.number(),
  routeIndex: z.int().min(0),
  /** The chosen alternate could no longer be timed, so the main route is. */
  routeChanged: z.boolean(),
  bufferOverrideMin: bufferMinSchema.nullable(),
  createdAt: z.number(),

  estimate: estimateSchema.nullable(),
  /** Why the last refresh failed, if it did. */
  failure: z.enum(FAILURES).nullable(),
  /** When the latest refreshes began, oldest first. */
  attempts: z.array(z.number()),
  /** The origin that was last asked about, so that a new one is noticed. */
  askedFrom: pointSchema.extend({ isPhone: z.boolean() }).nullable(),
  weather: weatherCacheSchema.nullable(),
  buffer: bufferSchema,
  /** Null with no estimate. It stays in the past once leave-now has fired. */
  leaveAt: z.number().nullable(),

  /** Grows with each edit, move or resume: alerts get new ids, old replies drop. */
  revision: z.int(),
  alerts: z.partialRecord(z.enum(ALERT_KINDS), bookingSchema),
  /** The leave time that the user last saw or was told. */
  toldLeaveAt: z.number().nullable(),

  /** Where departure is measured from. `reached` marks a typed or chained origin. */
  pin: pointSchema.extend({ at: z.number(), reached: z.boolean() }).nullable(),
  /** One fix outside the origin, awaiting a second, and the time of the one before. */
  outside: z.object({ fix: fixSchema, after: z.number() }).nullable(),
  departedAt: z.number().nullable(),
  /** When an early phone reached the door, while it may only be passing. */
  atDoorSince: z.number().nullable(),
  /** How far a departed phone has got: off the origin, then nearer the destination. */
  progress: z.enum(['none', 'away', 'nearer']),
});
export type Trip = z.infer<typeof tripSchema>;
