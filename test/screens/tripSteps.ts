// Steps that the onboarding, Home, trip editor and map tests share.

import type { Locator } from '@playwright/test';
import { button } from './listSteps';

export function field(app: Locator, label: string) {
  return app.getByLabel(label, { exact: true });
}

/** Text on the screen in front. Those behind it stay mounted. */
export function shown(app: Locator, text: string | RegExp) {
  return app.getByText(text).filter({ visible: true });
}

export async function findPlace(app: Locator, label: string, text: string) {
  await field(app, label).fill(text);
  await app
    .getByRole('group', { name: 'Search results' })
    .getByRole('button')
    .first()
    .click();
}

/** From Home to the map, for a trip that arrives at 09:00. */
export async function openMapTo(app: Locator, destination: string) {
  await button(app, 'Add trip').click();
  await findPlace(app, 'Destination', destination);
  await button(app, 'Save').click();
}
