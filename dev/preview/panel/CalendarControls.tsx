// Adds, moves, declines and deletes events in the phone's calendar.

import { useState, type ReactElement } from 'react';
import { DAY, HOUR, MINUTE } from '../../../src/domain/time';
import { formatMoment } from '../../../src/helpers/freshness';
import { hasLiveTraffic, phone } from '../previewPhone';
import { act } from '../usePhone';
import Action from './Action';
import NumberField from './NumberField';
import Section from './Section';

function setFindsNothing(findsNothing: boolean): void {
  phone.routing.placesFor = findsNothing ? () => [] : undefined;
}

export default function CalendarControls(): ReactElement {
  const [title, setTitle] = useState('Dentist');
  const [location, setLocation] = useState('12 Harbour Street');
  const [startsInMin, setStartsInMin] = useState(120);
  const { calendar, clock, now, routing } = phone;
  const events = calendar.entries.filter(event => event.endsAt > now);

  function addEvent(): void {
    calendar.add({
      title,
      location,
      startsAt: phone.now + startsInMin * MINUTE,
    });
  }

  return (
    <Section title="Calendar" status={`${events.length} upcoming`} folded>
      <label className="field">
        Event title
        <input
          value={title}
          onChange={({ target }) => setTitle(target.value)}
        />
      </label>
      <label className="field">
        Event location
        <input
          value={location}
          onChange={({ target }) => setLocation(target.value)}
        />
      </label>
      <NumberField
        label="Starts in (min)"
        value={startsInMin}
        max={(7 * DAY) / MINUTE}
        onChange={setStartsInMin}
      />
      {!hasLiveTraffic && (
        <label className="field">
          Searches find nothing
          <input
            type="checkbox"
            checked={routing.placesFor !== undefined}
            onChange={({ target }) =>
              act(() => setFindsNothing(target.checked))
            }
          />
        </label>
      )}
      <Action run={addEvent}>Add event</Action>
      <ul aria-label="Events">
        {events.map(event => (
          <li key={event.id}>
            <time>{formatMoment(event.startsAt, now, clock.zone())}</time>
            <span className="grow">{event.title}</span>
            <div className="controls">
              <Action run={() => calendar.move(event.id, -HOUR)}>
                1 h earlier
              </Action>
              <Action run={() => calendar.move(event.id, HOUR)}>
                1 h later
              </Action>
              <Action
                disabled={event.declined}
                run={() => calendar.decline(event.id)}
              >
                {event.declined ? 'Declined' : 'Decline'}
              </Action>
              <Action run={() => calendar.delete(event.id)}>Delete</Action>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  );
}
