// The monthly recap: its heat map, its summary and moving between months.

import { expect, test } from '../support/preview';
import { finished } from '../unit/history/results';
import { FIVE_TRIPS, openHistory } from './historyFixtures';

for (const appearance of ['light', 'dark'] as const) {
  test(`a free user can read the month, in ${appearance}`, async ({
    preview,
    app,
  }) => {
    await openHistory(preview, FIVE_TRIPS, { settings: { appearance } });
    await app.getByRole('button', { name: 'Recap' }).click();
    for (const name of [
      'Monday 5 April. 1 trip: 1 missed',
      'Thursday 8 April. 2 trips: 1 on time, 1 late. At worst 3 min late',
      'Friday 9 April. 1 trip: 1 on time',
    ]) {
      await expect(app.getByRole('img', { name, exact: true })).toBeVisible();
    }
    await expect(
      app.getByText(
        'You spent 60 min travelling on 3 trips, and missed 1 more.'
      )
    ).toBeVisible();
    await expect(app.getByText('Office2 trips40 min')).toBeVisible();
    await preview.expectAccessible();
  });
}

test('the arrows step through months, and stop at this one', async ({
  preview,
  app,
}) => {
  await openHistory(preview, FIVE_TRIPS);
  await app.getByRole('button', { name: 'Recap' }).click();
  await expect(app.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await app.getByRole('button', { name: 'Previous month' }).click();
  await expect(
    app.getByRole('img', { name: 'Wednesday 31 March' })
  ).toBeVisible();
  await app.getByRole('button', { name: 'Previous month' }).click();
  await expect(app.getByText('No trips in this month')).toBeVisible();
});

test('a month ten years back is three taps away', async ({ preview, app }) => {
  await openHistory(preview, [
    ...FIVE_TRIPS,
    finished('2017-11-06T09:00Z', 12),
  ]);
  await app.getByRole('button', { name: 'Recap' }).click();
  await app.getByRole('button', { name: 'choose a month' }).click();
  await app.getByRole('radio', { name: '2017' }).click();
  await preview.expectAccessible();
  await app.getByRole('radio', { name: 'November' }).click();
  await expect(
    app.getByRole('img', { name: /6 November.*12 min late/ })
  ).toBeVisible();
});
