// What the screens read. Each part keeps its identity until it changes.

import type { Failure } from './errors';
import type { Fix, Point } from './geo';
import type { Permissions } from './permissions';
import type { BufferBreakdown, Route, WeatherCache } from './records/estimate';
import type { Place } from './records/place';
import type { TripResult } from './records/result';
import type { Settings } from './records/settings';
import type { Template } from './records/template';
import type { Trip } from './records/trip';
import type { Entitlement } from './tier';
import type { Zone } from './time';

export interface Origin extends Point {
  kind: 'typed' | 'chained' | 'phone' | 'startAddress';
  /** Ready to follow "From". */
  name: string;
}

export interface TripView extends Trip {
  /** Null while a calendar event's location is not resolved. */
  place: Place | null;
  /** The place's name, or else the event's cleaned location. */
  name: string;
  /** Null when nothing says where the trip starts. */
  startsFrom: Origin | null;
  /** From this instant on, the estimate is stale. Null with no estimate. */
  staleAt: number | null;
  /** It stands after a trip that arrives later. */
  outOfOrder: boolean;
  /** The title of an event that it cannot be made together with. Paid. */
  conflictsWith: string | null;
}

export interface TemplateView extends Template {
  place: Place;
}

export interface HistoryView {
  status: 'loading' | 'ready' | 'failed';
  /** Latest arriveBy first. */
  results: TripResult[];
}

export interface Problems {
  /** The last write failed. The countdown goes on, and saving is retried. */
  unsaved: boolean;
  /** How many unreadable records were set aside since the user was last told. */
  setAside: number;
  calendarUnreadable: boolean;
  /** The OS refused an alert. It is retried. */
  alertsUnbooked: boolean;
}

export interface AppView {
  /** `failed`: storage could not be read. `newer`: a later version wrote it. */
  status: 'loading' | 'ready' | 'failed' | 'newer';
  zone: Zone;
  permissions: Permissions;
  settings: Settings;
  isPro: boolean;
  proSource: Entitlement['proSource'];
  /** Calm mode is on and paid for. */
  calm: boolean;
  /** The trip that is counting down. */
  active: TripView | null;
  /** Every trip that has not departed, the active one included, in order. */
  queue: TripView[];
  /** Departed trips that have not arrived. */
  underWay: TripView[];
  /** Saved places, most visited first. */
  places: Place[];
  templates: TemplateView[];
  /** Loading until `loadHistory` has been called and has finished. */
  history: HistoryView;
  position: Fix | null;
  problems: Problems;
}

/** A draft as the map confirmation shows it. */
export interface TripPreview {
  origin: Origin | null;
  /** The main route first. Empty exactly when there is a failure. */
  routes: Route[];
  failure: Failure | null;
  /** The route that an edited trip already follows, or else 0. */
  routeIndex: number;
  /** What an edited trip's last estimate says, if it still applies. */
  knownTravelSec: number | null;
  buffer: BufferBreakdown;
  weather: WeatherCache | null;
  fetchedAt: number;
}

/**
 * What the user confirms: a route, typed minutes when there is none, or null
 * to keep any known travel time and let a later refresh find a better one.
 */
export type RouteChoice = { routeIndex: number } | { typedMin: number } | null;
