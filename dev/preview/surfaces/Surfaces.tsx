// What the phone shows outside the app. It is drawn from what the bridge was
// handed and never from the engine, so it can fall behind as the real thing can.

import type { ReactElement } from 'react';
import { phone } from '../previewPhone';
import {
  countdownsOf,
  lockScreenCountdown,
  widgetCountdowns,
} from './countdowns';
import Headline from './Headline';
import LockScreenFace from './LockScreenFace';
import ModeBadge from './ModeBadge';
import { spokenAnswer } from './spokenAnswer';
import Surface from './Surface';
import './surfaces.css';
import './tiles.css';
import TripCard from './TripCard';
import TripList from './TripList';
import Widget from './Widget';

export default function Surfaces(): ReactElement {
  const { bridge, clock, log, now } = phone;
  const live = lockScreenCountdown(phone);
  const upcoming = widgetCountdowns(phone);
  const [next, ...later] = upcoming;
  const [spoken] = countdownsOf(bridge.plan?.snapshot ?? null, clock);
  const message = log.shares.findLast(share => share.kind === 'message');

  return (
    <aside className="surfaces" aria-label="Outside the app">
      {message && (
        <section aria-label="Shared message">
          <h2 className="label">Shared message</h2>
          <p className="tile">{message.text}</p>
        </section>
      )}
      <Surface name="Lock screen">
        <div className="wallpaper">
          <LockScreenFace />
        </div>
      </Surface>
      <Surface name="Dynamic Island" half>
        <div className="island" data-tone={live?.tone}>
          {live && <ModeBadge {...live} />}
          <span className="figure">{live?.compact}</span>
        </div>
      </Surface>
      <Surface name="Small widget" half>
        <Widget size="small" tone={next?.tone}>
          {next && <TripCard {...next} />}
        </Widget>
      </Surface>
      <Surface name="Watch" half>
        <div className="tile watch" data-tone={live?.tone}>
          {live && <Headline {...live} />}
          {live ? (
            <b className="grow">{live.trip.name}</b>
          ) : (
            <small className="nothing">Nothing live</small>
          )}
        </div>
      </Surface>
      <section aria-label="Spoken answer">
        <h2 className="label">“When should I leave?”</h2>
        <p className="tile">{spokenAnswer(spoken, now)}</p>
      </section>
      <Surface name="Queue widget">
        <Widget size="medium">
          {next && <TripList title="Upcoming" countdowns={upcoming} rows={2} />}
        </Widget>
      </Surface>
      <Surface name="Medium widget">
        <Widget size="medium" tone={next?.tone}>
          {next && <TripCard {...next} />}
        </Widget>
      </Surface>
      <Surface name="Large widget">
        <Widget size="large" tone={next?.tone}>
          {next && (
            <>
              <TripCard {...next} />
              {later.length > 0 ? (
                <TripList title="Later" countdowns={later} rows={3} />
              ) : (
                <small className="nothing">No other trips queued</small>
              )}
            </>
          )}
        </Widget>
      </Surface>
    </aside>
  );
}
