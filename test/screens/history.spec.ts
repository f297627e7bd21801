// The History tab: its rate, filter, deletion and states.

import type { Locator } from '@playwright/test';
import { HISTORY_PREFIX } from '../../src/storage/format';
import { expect, test } from '../support/preview';
import { AWKWARD_NAME } from '../unit/history/results';
import { FIVE_TRIPS, openHistory } from './historyFixtures';

const rowsOf = (app: Locator) => app.getByRole('button', { name: /· due/ });

for (const appearance of ['light', 'dark'] as const) {
  test(`shows the rate and every kind of ending, in ${appearance}`, async ({
    preview,
    app,
  }) => {
    await openHistory(preview, FIVE_TRIPS, { settings: { appearance } });
    for (const text of [
      '67%',
      '2 of 3 arrivals on time',
      '1 missed',
      '1 no arrival',
    ]) {
      await expect(app.getByText(text)).toBeVisible();
    }
    await expect(rowsOf(app)).toHaveText([
      /Office.*Fri 9 Apr · due 09:00.*4 min early/,
      /東京.*3 min late/,
      /Office.*On time/,
      /Dentist.*Missed/,
      /Airport.*Wed 31 Mar · due 23:30.*No arrival/,
    ]);
    await preview.expectAccessible();
  });
}

test('filters by a destination found by search', async ({ preview, app }) => {
  await openHistory(preview, FIVE_TRIPS);
  await app.getByRole('button', { name: 'Filter by destination' }).click();
  await app.getByLabel('Search destinations').fill('zoo');
  await expect(app.getByText('No destination matches')).toBeVisible();
  await app.getByLabel('Search destinations').fill(' CAFE ');
  await preview.expectAccessible();
  await app.getByRole('button', { name: AWKWARD_NAME }).click();
  await expect(rowsOf(app)).toHaveText([/3 min late/]);
  await expect(app.getByText('0%', { exact: true })).toBeVisible();

  await app.getByRole('button', { name: 'Show all places' }).click();
  await expect(rowsOf(app)).toHaveCount(5);
});

test('a swipe deletes a trip, and Undo puts it back', async ({
  preview,
  app,
  page,
}) => {
  await openHistory(preview, FIVE_TRIPS);
  await expect(app.getByText('Delete', { exact: true })).toHaveCount(5);
  await app.getByText('3 min late').hover();
  const { x, y } = (await app.getByText('3 min late').boundingBox())!;
  const input = await page.context().newCDPSession(page);
  await input.send('Input.synthesizeScrollGesture', {
    x,
    y,
    xDistance: -140,
    gestureSourceType: 'touch',
  });
  await app.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(rowsOf(app)).toHaveCount(4);
  await expect(app.getByText('100%')).toBeVisible();

  await app.getByRole('button', { name: 'Undo' }).click();
  await expect(rowsOf(app).nth(1)).toContainText('3 min late');
  await expect(app.getByText('67%')).toBeVisible();
});

test('a tap deletes too, and a filter ends with its last trip', async ({
  preview,
  app,
}) => {
  await openHistory(preview, FIVE_TRIPS, { uses24Hour: false });
  await app.getByRole('button', { name: 'Filter by destination' }).click();
  await app.getByText(AWKWARD_NAME).click();
  await rowsOf(app).click();
  await expect(app.getByRole('dialog')).toContainText('Arrived at 6:03 PM');
  await app.getByRole('button', { name: 'Delete from history' }).click();
  await expect(app.getByText('All places')).toBeVisible();
  await expect(rowsOf(app)).toHaveCount(4);
});

test('a deletion that cannot be saved says so and keeps the trip', async ({
  preview,
  app,
}) => {
  await openHistory(preview, FIVE_TRIPS);
  await rowsOf(app).first().click();
  await preview.phone(phone => phone.faults.fail('storage', new Error('Full')));
  await app.getByRole('button', { name: 'Delete from history' }).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await expect(rowsOf(app)).toHaveCount(5);
});

test('a failed load is not shown as empty, and can be tried again', async ({
  preview,
  app,
}) => {
  await openHistory(preview, FIVE_TRIPS);
  await preview.phone((phone, prefix) => {
    const { storage, clock } = phone;
    const getMany = storage.getMany.bind(storage);
    const mendedAt = phone.now + 60_000;
    storage.getMany = async keys => {
      const isHistory = keys.some(key => key.startsWith(prefix));
      if (!isHistory || phone.now >= mendedAt) return getMany(keys);
      await clock.sleep(1000);
      throw new Error('Unreadable');
    };
    return phone.launch();
  }, HISTORY_PREFIX);
  await preview.openTab('History');
  await expect(app.getByText('Opening your history')).toBeVisible();
  await preview.advanceMinutes(1);
  await expect(app.getByText("Your history couldn't be opened")).toBeVisible();

  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(rowsOf(app)).toHaveCount(5);
});

test('an empty history says what will appear', async ({ preview, app }) => {
  await openHistory(preview, []);
  await expect(app.getByText('No finished trips')).toBeVisible();
  await preview.expectAccessible();
});

test('a long history draws only the rows near the screen', async ({
  preview,
  app,
}) => {
  await preview.start({ history: 300 });
  await preview.openTab('History');
  await expect(rowsOf(app).nth(10)).toBeAttached();
  expect(await rowsOf(app).count()).toBeLessThan(60);
});
