// A record of what the app asked of the phone, and of what the phone did.

import type { Point } from '../../src/domain/geo';
import type {
  AlertText,
  Plan,
  PlannedAlarm,
} from '../../src/domain/plan/types';
import type { Mode } from '../../src/domain/records/fields';
import type { AlertKind } from '../../src/domain/records/trip';
import type { WakeReason } from '../../src/services/lifecycle/types';
import type { RouteOptions } from '../../src/services/routing/types';
import type { TextFile } from '../../src/services/share/types';
import type { Services } from '../../src/services/types';

export interface Alert extends AlertText {
  id: string;
  kind: AlertKind;
  at: number;
}

export interface RouteRequest extends RouteOptions {
  at: number;
  origin: Point;
  destination: Point;
  mode: Mode;
  arriveBy: number;
}

type Share =
  | { kind: 'message'; text: string }
  | ({ kind: 'file' } & TextFile)
  | { kind: 'pdf'; name: string; html: string };

/** Oldest first. Each `at` is when it happened. */
export class PhoneLog {
  routes: RouteRequest[] = [];
  geocodes: { at: number; query: string }[] = [];
  forecasts: (Point & { at: number; time: number })[] = [];
  /** Notifications that fired. */
  alerts: Alert[] = [];
  /** Alarms that rang. */
  alarms: PlannedAlarm[] = [];
  plans: (Plan & { at: number })[] = [];
  wakes: { at: number; reason: WakeReason }[] = [];
  reads: { at: number; keys: string[] }[] = [];
  /** A removal is a write of no bytes. */
  writes: { at: number; keys: string[]; bytes: number }[] = [];
  shares: Share[] = [];

  clear(): void {
    Object.assign(this, new PhoneLog());
  }

  /** When alerts of one kind fired. */
  firedAt(kind: AlertKind): number[] {
    return this.alerts.filter(alert => alert.kind === kind).map(({ at }) => at);
  }
}

/** Logs each request that leaves the app, whether or not it is answered. */
export function withRequestLog(services: Services, log: PhoneLog): Services {
  const { clock, routing, weather } = services;
  return {
    ...services,
    routing: {
      geocode(query, options) {
        log.geocodes.push({ at: clock.now(), query });
        return routing.geocode(query, options);
      },
      route(origin, destination, mode, arriveBy, options) {
        const at = clock.now();
        log.routes.push({
          at,
          origin,
          destination,
          mode,
          arriveBy,
          ...options,
        });
        return routing.route(origin, destination, mode, arriveBy, options);
      },
    },
    weather: {
      forecast(lat, lon, time) {
        log.forecasts.push({ at: clock.now(), lat, lon, time });
        return weather.forecast(lat, lon, time);
      },
    },
  };
}
