// Steps that the Queue, Places and Settings tests share.

import type { Locator } from '@playwright/test';
import type { Preview } from '../support/preview';

/** Text matches the whole name. */
export function button(within: Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

export function answer(app: Locator, label: string) {
  return button(app.getByRole('dialog'), label).click();
}

export function minutesField(app: Locator, label: string) {
  return app.getByRole('textbox', {
    name: `${label}, in minutes`,
    exact: true,
  });
}

export function failNextSave(preview: Preview) {
  return preview.phone(({ faults }) =>
    faults.fail('storage.setMany', new Error('Full'), { times: 1 })
  );
}

/** Two events that clash, and one with each kind of bad address. */
export function addAwkwardEvents(preview: Preview) {
  return preview.phone(({ calendar, routing, now }) => {
    const spot = { address: '', lat: 51.6, lon: -0.1, isArea: false };
    routing.placesFor = query =>
      ({
        '9 Lost Lane': [],
        Northbridge: [{ ...spot, name: 'Northbridge', isArea: true }],
        '4 Via Roma': [{ ...spot, name: 'Via Roma', lat: 41.9, lon: 12.5 }],
      })[query];
    const events = [
      ['Interview with Acme', '12 Harbour Street', 3],
      ['Site visit', '3 Mill Lane', 3.5],
      ['Lunch', '9 Lost Lane', 6],
      ['Fair', 'Northbridge', 8],
      ['Conference', '4 Via Roma', 12],
    ] as const;
    for (const [title, location, hours] of events) {
      calendar.add({ title, location, startsAt: now + hours * 3_600_000 });
    }
  });
}

/** Three Mondays running, each four minutes early at the office. */
export function arriveEarlyThrice(preview: Preview) {
  return preview.phone(async phone => {
    const monday = phone.now;
    for (const week of [0, 1, 2]) {
      await phone.setClock(monday + week * 7 * 86_400_000);
      await phone.launch();
      const tripId = await phone.user.addTrip();
      await phone.advance(35 * 60_000);
      await phone.engine.markLeft(tripId);
      await phone.advance(21 * 60_000);
      await phone.engine.markArrived(tripId);
    }
  });
}
