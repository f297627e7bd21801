// Place search and routes in an invented town, with scripted travel times.

import polyline from '@mapbox/polyline';
import type { Point } from '../../../src/domain/geo';
import type { Route } from '../../../src/domain/records/estimate';
import type { Mode } from '../../../src/domain/records/fields';
import type { ClockService } from '../../../src/services/clock/types';
import type {
  FoundPlace,
  GeocodeOptions,
  RouteOptions,
  RoutingService,
} from '../../../src/services/routing/types';
import type { RouteRequest } from '../log';
import { lengthOf } from '../world/geometry';
import { WALKING_MPS } from '../world/movement';
import { HOME, placeFor, streetLines } from '../world/town';
import { travelSecAt, type TrafficSeries } from '../world/traffic';

const DEFAULT_DRIVE_SEC = 20 * 60;

/** How much longer each alternate takes than the route before it. */
const ALTERNATE_SHARE = 0.15;

function encode(line: Point[]): string {
  return polyline.encode(line.map(({ lat, lon }) => [lat, lon]));
}

function decode(line: string): Point[] {
  return polyline.decode(line).map(([lat, lon]) => ({ lat, lon }));
}

/** The ways between an encoded line's ends, so that a line can be known again. */
function waysLike(line: string): Point[][] {
  const points = decode(line);
  const [start, end] = [points[0], points.at(-1)];
  return start && end ? streetLines(start, end) : [];
}

export class FakeRouting implements RoutingService {
  /** Every drive's main route takes this long, wherever it goes. */
  traffic: TrafficSeries = [[0, DEFAULT_DRIVE_SEC]];
  /** A chosen line can no longer be followed. */
  roadClosed = false;
  /** Places lie around this. When null, around wherever the search is made. */
  centre: Point | null;
  /** Seconds for the main route, or undefined for the usual answer. */
  travelSecFor?: (request: RouteRequest) => number | undefined;
  /** A search's results, or undefined for the usual answer. */
  placesFor?: (query: string) => FoundPlace[] | undefined;
  readonly #clock: Pick<ClockService, 'now'>;

  constructor(clock: Pick<ClockService, 'now'>, centre: Point | null = null) {
    this.#clock = clock;
    this.centre = centre;
  }

  setDriveMinutes(minutes: number): void {
    this.traffic = [[0, minutes * 60]];
  }

  driveSec(): number {
    return travelSecAt(this.traffic, this.#clock.now());
  }

  async geocode(
    query: string,
    options?: GeocodeOptions
  ): Promise<FoundPlace[]> {
    const centre = this.centre ?? options?.near ?? HOME;
    return this.placesFor?.(query) ?? [placeFor(query, centre)];
  }

  async route(
    origin: Point,
    destination: Point,
    mode: Mode,
    arriveBy: number,
    options: RouteOptions = {}
  ): Promise<Route[]> {
    const { along, alternates, withLine } = options;
    const at = this.#clock.now();
    const request = { at, origin, destination, mode, arriveBy, ...options };
    const ways = waysLike(encode([origin, destination]));
    const walkSec = Math.round(lengthOf(ways[0] ?? []) / WALKING_MPS);
    const mainSec =
      this.travelSecFor?.(request) ??
      (mode === 'walk' ? walkSec : this.driveSec());
    const routes = ways.map((way, index) => ({
      travelSec: mainSec + Math.round(mainSec * index * ALTERNATE_SHARE),
      distanceM: Math.round(lengthOf(way)),
      polyline: withLine ? encode(way) : '',
    }));
    if (!along) return alternates ? routes : routes.slice(0, 1);
    const followed = routes[waysLike(along).map(encode).indexOf(along)];
    if (followed && !this.roadClosed) return [followed];
    return routes.slice(0, 1).map(route => ({ ...route, replanned: true }));
  }
}
