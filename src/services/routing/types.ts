// Place search and travel times. Both calls reject with a ServiceError, within
// 8 seconds.

import type { Point, Spot } from '../../domain/geo';
import type { Route } from '../../domain/records/estimate';
import type { Mode } from '../../domain/records/fields';

export interface FoundPlace extends Spot {
  /** A whole town or region, not somewhere to arrive. */
  isArea: boolean;
}

export interface GeocodeOptions {
  near?: Point | null;
  /** The text is unfinished. */
  typing?: boolean;
  signal?: AbortSignal;
}

export interface RouteOptions {
  /** Departure is near, so time the roads as they are and ignore arriveBy. */
  leavingNow?: boolean;
  withLine?: boolean;
  alternates?: boolean;
  /** Time this encoded line in place of the fastest route. */
  along?: string;
}

export interface RoutingService {
  geocode(query: string, options?: GeocodeOptions): Promise<FoundPlace[]>;
  /** The main route, then any alternates. Never empty. */
  route(
    origin: Point,
    destination: Point,
    mode: Mode,
    arriveBy: number,
    options?: RouteOptions
  ): Promise<Route[]>;
}
