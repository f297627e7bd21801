// Recognises a chosen route among new ones. Vendors give routes no ids and
// reorder them, so the road itself is compared.

import { decodeLine, metresBetween } from '../geo';
import type { Route } from '../records/estimate';

const SAMPLES = 20;
const SAME_ROAD_M = 150;

/** The route that runs along the line, or else the main one. */
export function followedRouteIndex(routes: Route[], line?: string): number {
  if (!line) return 0;
  const points = decodeLine(line);
  const step = Math.ceil(points.length / SAMPLES);
  // The first point is left out, as the phone may have moved a little.
  const samples = points.filter((_, index) => index > 0 && index % step === 0);
  const index = routes.findIndex(route => {
    const road = decodeLine(route.polyline);
    return samples.every(sample =>
      road.some(point => metresBetween(point, sample) <= SAME_ROAD_M)
    );
  });
  return Math.max(0, index);
}
