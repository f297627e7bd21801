// A trip's routes on the phone's map, or sketched where there is none.

import { useMemo, type ReactElement } from 'react';
import { useNativeViews } from '../../context/ServicesContext';
import { formatTravel } from '../../domain/format';
import { decodeLine } from '../../domain/geo';
import type { Route } from '../../domain/records/estimate';
import type { RouteMapProps } from '../native/types';
import RouteSketch from './RouteSketch';

interface Props extends Omit<RouteMapProps, 'lines'> {
  /** Left out while they are loading. */
  routes?: Route[];
}

const NO_ROUTES: Route[] = [];

export default function TripMap({
  routes = NO_ROUTES,
  ...rest
}: Props): ReactElement {
  const { RouteMap } = useNativeViews();
  const lines = useMemo(
    () => routes.map(route => decodeLine(route.polyline)),
    [routes]
  );

  return RouteMap ? (
    <RouteMap lines={lines} {...rest} />
  ) : (
    <RouteSketch
      lines={lines}
      labels={routes.map(route => formatTravel(route.travelSec))}
      {...rest}
    />
  );
}
