// The full countdown, as the lock screen and the widgets show it.

import type { ReactElement } from 'react';
import type { Countdown } from './countdowns';
import Headline from './Headline';
import ModeBadge from './ModeBadge';

export default function TripCard(countdown: Countdown): ReactElement {
  const { trip, leave, travel, arrive, freshness } = countdown;
  return (
    <div className="trip-card">
      <div className="destination">
        <ModeBadge {...countdown} />
        <b className="grow">{trip.name}</b>
      </div>
      <Headline {...countdown} />
      <dl>
        <dt>Leave</dt>
        <dd>{leave}</dd>
        <dt>{trip.mode === 'walk' ? 'Walk' : 'Drive'}</dt>
        <dd>{travel}</dd>
        <dt>Arrive</dt>
        <dd>{arrive}</dd>
      </dl>
      <small>{freshness}</small>
    </div>
  );
}
