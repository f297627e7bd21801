// The lock screen's clock, with the three lock-screen widgets around it and the
// live countdown below.

import type { ReactElement } from 'react';
import { wallClock } from '../../../src/domain/time';
import { phone } from '../previewPhone';
import { countdownsOf, lockScreenCountdown } from './countdowns';
import Headline from './Headline';
import TripCard from './TripCard';

export default function LockScreenFace(): ReactElement {
  const zone = phone.clock.zone();
  const time = wallClock(phone.now, zone);
  const [next] = countdownsOf(phone.bridge.widgets, phone.clock);
  const live = lockScreenCountdown(phone);
  return (
    <>
      <div className="lock-face">
        <b>
          {time.format('ddd D')} · {next?.sentence ?? 'No trip'}
        </b>
        <time>{time.format(zone.uses24Hour ? 'HH:mm' : 'h:mm')}</time>
        <div className="circular">
          {next?.compact ?? <small>No trip</small>}
        </div>
        <div className="rectangular grow">
          {next ? <Headline {...next} /> : <b>No trip</b>}
          {next?.trip.name ?? 'Tap to add one'}
        </div>
      </div>
      {live && (
        <div
          className="tile"
          role="group"
          aria-label="Live countdown"
          data-tone={live.tone}
        >
          <TripCard {...live} />
        </div>
      )}
    </>
  );
}
