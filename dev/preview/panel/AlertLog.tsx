// The alerts that are booked with the phone, and the latest that have fired.

import type { ReactElement } from 'react';
import { formatMoment } from '../../../src/helpers/freshness';
import { phone } from '../previewPhone';
import Section from './Section';

const SHOWN = 6;

export default function AlertLog(): ReactElement {
  const { booked } = phone.notifications;
  const fired = phone.log.alerts;
  const lists = Object.entries({
    Booked: booked.slice(0, SHOWN),
    Fired: fired.slice(-SHOWN).reverse(),
  });
  return (
    <Section
      title="Alerts"
      status={`${booked.length} booked, ${fired.length} fired`}
    >
      {lists.map(([name, alerts]) => (
        <ul key={name} aria-label={name}>
          {alerts.map(({ id, at, title, body }, index) => (
            <li key={`${id} ${index}`} title={body}>
              <time>{formatMoment(at, phone.now, phone.clock.zone())}</time>
              <span className="grow">{title}</span>
              <span className="status">{name}</span>
            </li>
          ))}
        </ul>
      ))}
    </Section>
  );
}
