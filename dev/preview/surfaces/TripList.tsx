// Trips under a label, each with its times and its own countdown.

import type { ReactElement } from 'react';
import type { Countdown } from './countdowns';
import ModeBadge from './ModeBadge';

interface Props {
  title: string;
  countdowns: Countdown[];
  /** How many there is room for. */
  rows: number;
}

export default function TripList({
  title,
  countdowns,
  rows,
}: Props): ReactElement {
  return (
    <div className="trip-list">
      <div className="label">
        <span className="grow">{title}</span>
        {countdowns.length > rows && `${countdowns.length - rows} more`}
      </div>
      {countdowns.slice(0, rows).map(countdown => (
        <div key={countdown.trip.id} data-tone={countdown.tone}>
          <ModeBadge {...countdown} />
          <div className="grow">
            <b>{countdown.trip.name}</b>
            <small>
              {countdown.day ?? `Leave ${countdown.leave}`} · arrive{' '}
              {countdown.arrive}
            </small>
          </div>
          <span className="figure">{countdown.figure}</span>
        </div>
      ))}
    </div>
  );
}
