// Everything that Home shows of the trip that is counting down. The number
// comes first, whatever else there is to say.

import type { PropsWithChildren, ReactElement } from 'react';
import type { TripView } from '../../domain/view';
import { useNow } from '../../hooks/useNow';
import Timeline from '../trip/Timeline';
import BackgroundStatus from './BackgroundStatus';
import CountdownCard from './CountdownCard';
import TrafficCard from './TrafficCard';
import TripActions from './TripActions';
import TripBanners from './TripBanners';
import UntimedCard from './UntimedCard';

/** Children go between the trip's actions and its details. */
interface Props extends PropsWithChildren {
  trip: TripView;
}

export default function ActiveTrip({ trip, children }: Props): ReactElement {
  const { estimate, leaveAt } = trip;
  const now = useNow(leaveAt, trip.staleAt);
  const timed = estimate && leaveAt !== null && { ...trip, estimate, leaveAt };

  return (
    <>
      {timed ? (
        <CountdownCard trip={timed} now={now} />
      ) : (
        <UntimedCard trip={trip} now={now} />
      )}
      <TripActions trip={trip} />
      {children}
      <TripBanners trip={trip} />
      {timed && (
        <>
          <TrafficCard trip={timed} now={now} />
          <BackgroundStatus
            shownWhen="paused"
            leaveAt={timed.leaveAt}
            now={now}
          />
          <Timeline
            from={trip.startsFrom?.name}
            to={trip.name}
            mode={trip.mode}
            leaveAt={timed.leaveAt}
            travelSec={timed.estimate.travelSec}
            buffer={trip.buffer}
            weather={trip.weather}
            arriveBy={trip.arriveBy}
          />
          <BackgroundStatus
            shownWhen="live"
            leaveAt={timed.leaveAt}
            now={now}
          />
        </>
      )}
    </>
  );
}
