// What the map's sheet says of a timed trip: the leave time, the choice of
// routes, and how the time adds up.

import type { PropsWithChildren, ReactElement } from 'react';
import { leaveAtFor } from '../../domain/countdown';
import type { TripDraft } from '../../domain/draft';
import type { TripPreview } from '../../domain/view';
import Timeline from '../trip/Timeline';
import LeaveSummary from './LeaveSummary';

/** Children go between the leave time and the timeline. */
interface Props extends PropsWithChildren {
  draft: TripDraft;
  preview: TripPreview;
  /** Null with no route, until the user types the minutes. */
  travelSec: number | null;
}

export default function RouteDetails({
  draft: { arriveBy, mode },
  preview: { buffer, weather },
  travelSec,
  children,
}: Props): ReactElement {
  const timing = travelSec !== null && {
    leaveAt: leaveAtFor(arriveBy, travelSec, buffer),
    travelSec,
    mode,
    arriveBy,
  };

  return (
    <>
      {timing && <LeaveSummary {...timing} />}
      {children}
      {timing && <Timeline {...timing} buffer={buffer} weather={weather} />}
    </>
  );
}
