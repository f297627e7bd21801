// Reads TomTom's Routing v1 and Search v2 replies into the app's own shapes.

import polyline from '@mapbox/polyline';
import * as z from 'zod';
import { ServiceError } from '../../domain/errors';
import { pointSchema } from '../../domain/geo';
import type { Route } from '../../domain/records/estimate';
import { bodyOf, type Reply } from '../http';
import type { FoundPlace } from './types';

const legSchema = z.object({
  points: z
    .array(z.object({ latitude: z.number(), longitude: z.number() }))
    .default([]),
  encodedPolyline: z.string().optional(),
  encodedPolylinePrecision: z.int().default(5),
});

const routeSchema = z.object({
  summary: z.object({
    travelTimeInSeconds: z.number().min(0),
    lengthInMeters: z.number().min(0).optional(),
  }),
  legs: z.array(legSchema).default([]),
});

const routesSchema = z.object({ routes: z.array(routeSchema).min(1) });

const departureSchema = z.object({
  routes: z.tuple(
    [z.object({ summary: z.object({ departureTime: z.string() }) })],
    z.unknown()
  ),
});

const noRouteSchema = z.object({
  detailedError: z.object({
    code: z.enum(['NO_ROUTE_FOUND', 'MAP_MATCHING_FAILURE']),
  }),
});

const searchSchema = z.object({
  results: z.array(
    z.object({
      type: z.string(),
      poi: z.object({ name: z.string() }).optional(),
      address: z.object({ freeformAddress: z.string() }),
      position: pointSchema,
      entryPoints: z
        .array(z.object({ type: z.string(), position: pointSchema }))
        .default([]),
    })
  ),
});

function read<Body>(reply: Reply, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse(bodyOf(reply));
  if (!parsed.success) throw new ServiceError('badReply');
  return parsed.data;
}

function pointsOf(leg: z.infer<typeof legSchema>): [number, number][] {
  return leg.encodedPolyline === undefined
    ? leg.points.map(({ latitude, longitude }) => [latitude, longitude])
    : polyline.decode(leg.encodedPolyline, leg.encodedPolylinePrecision);
}

export function saysNoRoute({ status, body }: Reply): boolean {
  return status === 400 && noRouteSchema.safeParse(body).success;
}

export function departsBefore({ body }: Reply, instant: number): boolean {
  const main = departureSchema.safeParse(body).data?.routes[0];
  return main !== undefined && Date.parse(main.summary.departureTime) < instant;
}

export function readRoutes(reply: Reply, withLine: boolean): Route[] {
  if (saysNoRoute(reply)) throw new ServiceError('noRoute');
  return read(reply, routesSchema).routes.map(({ summary, legs }) => ({
    travelSec: summary.travelTimeInSeconds,
    distanceM: summary.lengthInMeters ?? null,
    polyline: withLine ? polyline.encode(legs.flatMap(pointsOf)) : '',
  }));
}

export function readPlaces(reply: Reply): FoundPlace[] {
  return read(reply, searchSchema).results.map(result => {
    // The middle of a large site can be too far from the road to count as arrival.
    const entrance = result.entryPoints.find(({ type }) => type === 'main');
    return {
      name: result.poi?.name ?? result.address.freeformAddress,
      address: result.address.freeformAddress,
      ...(entrance ?? result).position,
      isArea: result.type === 'Geography',
    };
  });
}
