// The requests that time one trip on TomTom Routing v1.

import moment from 'moment';
import { decodeLine, type Point } from '../../domain/geo';
import type { Route } from '../../domain/records/estimate';
import type { Mode } from '../../domain/records/fields';
import { MINUTE } from '../../domain/time';
import type { Reply, Send } from '../http';
import { departsBefore, readRoutes, saysNoRoute } from './tomTomReplies';
import type { RouteOptions } from './types';

const TRAVEL_MODES: Record<Mode, string> = { drive: 'car', walk: 'pedestrian' };

/** TomTom can refuse an arrival that is sooner than this. */
const SOONEST_ARRIVAL = 2 * MINUTE;
/** For a departure this near, the roads as they are beat a prediction. */
const LIVE_TRAFFIC_REACH = 15 * MINUTE;

interface Journey extends RouteOptions {
  origin: Point;
  destination: Point;
  mode: Mode;
  arriveBy: number;
}

function pathPoint({ lat, lon }: Point): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/**
 * Asks for the arrival time, and again for leaving now if departure is near.
 * When it is too late to arrive on time, TomTom may answer with a 400, with a
 * departure in the past or with a departure now. All three end the same way.
 */
async function ask(
  send: Send,
  journey: Journey,
  now: number,
  body?: object
): Promise<Reply> {
  const url = `/routing/1/calculateRoute/${pathPoint(journey.origin)}:${pathPoint(journey.destination)}/json`;
  const params = {
    travelMode: TRAVEL_MODES[journey.mode],
    routeType: 'fastest',
    traffic: 'true',
    maxAlternatives: journey.alternates ? '2' : undefined,
    routeRepresentation: journey.withLine ? 'encodedPolyline' : 'summaryOnly',
  };
  const sendWith = (extra: object): Promise<Reply> =>
    send({ url, body, params: { ...params, ...extra } });

  if (journey.leavingNow || journey.arriveBy < now + SOONEST_ARRIVAL) {
    return sendWith({ departAt: 'now' });
  }
  const reply = await sendWith({
    arriveAt: moment.utc(journey.arriveBy).format(),
  });
  if (reply.status === 400 && !saysNoRoute(reply)) {
    return sendWith({ departAt: 'now', routeRepresentation: undefined });
  }
  return departsBefore(reply, now + LIVE_TRAFFIC_REACH)
    ? sendWith({ departAt: 'now' })
    : reply;
}

/** Null when TomTom cannot rebuild a route from the line. */
async function askAlong(
  send: Send,
  journey: Journey,
  now: number,
  encodedLine: string
): Promise<Reply | null> {
  const line = decodeLine(encodedLine);
  const origin = line[0];
  const destination = line.at(-1);
  if (!origin || !destination) return null;

  // The ends in the URL must be the line's own, wherever the phone now is.
  const reply = await ask(
    send,
    { ...journey, origin, destination, alternates: false },
    now,
    {
      supportingPoints: line.map(({ lat, lon }) => ({
        latitude: lat,
        longitude: lon,
      })),
    }
  );
  return reply.status === 400 ? null : reply;
}

export async function timeJourney(
  send: Send,
  journey: Journey,
  now: number
): Promise<Route[]> {
  const { along, withLine = false } = journey;
  const rebuilt = along ? await askAlong(send, journey, now, along) : null;
  if (rebuilt) return readRoutes(rebuilt, withLine);

  const routes = readRoutes(await ask(send, journey, now), withLine);
  return along ? routes.map(route => ({ ...route, replanned: true })) : routes;
}
