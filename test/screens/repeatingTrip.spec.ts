// Changing, pausing and deleting a repeating trip.

import { expect, test } from '../support/preview';
import { answer, button, minutesField } from './listSteps';

test.beforeEach(async ({ preview, app }) => {
  await preview.start({ trip: { repeatOn: [1] } });
  await preview.openTab('Queue');
  await button(app, 'Office Mon · Arrive by 09:00').click();
});

test('a new destination, time, days and buffer reach its trips', async ({
  app,
}) => {
  await button(app, /Change$/).click();
  await app.getByRole('textbox', { name: 'Destination' }).fill('library');
  await button(app, /^Library/).click();
  await app.getByLabel('Arrival time').fill('10:30');
  await app.getByRole('checkbox', { name: 'Thursday' }).click();
  await minutesField(app, 'Buffer').fill('0');
  await button(app, 'Save').click();

  await expect(button(app, 'Library Mon, Thu · Arrive by 10:30')).toBeVisible();
  await expect(button(app, /^Library .*Leave at 10:10/)).toHaveCount(3);
  await expect(button(app, /Office/)).toHaveCount(0);
});

test('it needs a day, and edits are not lost without a question', async ({
  app,
}) => {
  await app.getByRole('checkbox', { name: 'Monday' }).click();
  await button(app, 'Save').click();
  await expect(app.getByText('Choose at least one day.')).toBeVisible();
  await button(app, 'Back').click();
  await answer(app, 'Discard');
  await expect(button(app, 'Office Mon · Arrive by 09:00')).toBeVisible();
});

test('walking goes by way of the paywall', async ({ preview, app }) => {
  await app.getByRole('radio', { name: /^Walk, needs/ }).click();
  await expect(button(app, /^Restore/)).toBeVisible();
  await preview.phone(({ store }) => store.setOwned('lifetime'));
  await expect(app.getByRole('radio', { name: 'Walk' })).toBeChecked();
  await button(app, 'Save').click();
  await expect(button(app, /^Office .* walk/)).toHaveCount(2);
});

test('pausing removes its trips and alerts until it is resumed', async ({
  preview,
  app,
}) => {
  await app.getByRole('switch', { name: 'Pause' }).click();
  await button(app, 'Save').click();
  await expect(app.getByText('No upcoming trips')).toBeVisible();
  expect(await preview.phone(phone => phone.notifications.booked)).toEqual([]);

  await button(app, /^Office Paused/).click();
  await app.getByRole('switch', { name: 'Pause' }).click();
  await button(app, 'Save').click();
  await expect(button(app, /^Office .*Leave at 08:35/)).toHaveCount(2);
});

test('deleting asks first', async ({ app }) => {
  for (const choice of ['Keep it', 'Delete']) {
    await button(app, 'Delete repeating trip').click();
    await answer(app, choice);
  }
  await expect(app.getByText('No upcoming trips')).toBeVisible();
  await expect(button(app, /Office/)).toHaveCount(0);
});
