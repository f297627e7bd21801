// The two paid history screens.

import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/preview';
import { AWKWARD_NAME } from '../unit/history/results';
import { FIVE_TRIPS, openHistory } from './historyFixtures';

for (const appearance of ['light', 'dark'] as const) {
  const start = { paid: true, settings: { appearance } };

  test(`Insights shows traffic, weekdays and destinations, in ${appearance}`, async ({
    preview,
    app,
  }) => {
    await openHistory(preview, FIVE_TRIPS, start);
    await app.getByRole('button', { name: 'Insights' }).click();
    await expect(app.getByText('13 min', { exact: true })).toBeVisible();
    for (const name of [
      'Monday. 1 trip: 1 missed',
      'Thursday, 50% on time',
      'Sunday. No trips',
      'Office, 100% on time',
      `${AWKWARD_NAME}, 0% on time`,
    ]) {
      await expect(app.getByRole('img', { name })).toBeVisible();
    }
    await preview.expectAccessible();
  });

  test(`an export shows that it is busy, and that it failed, in ${appearance}`, async ({
    preview,
    app,
  }) => {
    await openHistory(preview, FIVE_TRIPS, start);
    await app.getByRole('button', { name: 'Export' }).click();
    await preview.phone(phone => phone.faults.fail('share', new Error('Full')));
    const button = app.getByRole('button', { name: 'Export CSV' });
    await button.click();
    await expect(app.getByRole('alert')).toContainText('The export failed');
    await preview.expectAccessible();

    await preview.phone(phone => phone.faults.hang('share'));
    await button.click();
    await expect(button).toHaveAttribute('aria-busy', 'true');
    await expect(button).toBeDisabled();
    await expect(app.getByRole('alert')).toBeHidden();
  });
}

test('each format holds the whole history', async ({ preview, app, page }) => {
  await openHistory(preview, FIVE_TRIPS, { paid: true });
  await app.getByRole('button', { name: 'Export' }).click();

  async function exportAs(format: string) {
    await app.getByRole('radio', { name: format }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.getByRole('button', { name: `Export ${format}` }).click(),
    ]);
    expect(download.suggestedFilename()).toContain(
      `doorcue-history-2027-04-12.${format}`
    );
    return readFile(await download.path(), 'utf8');
  }

  expect((await exportAs('csv')).split('\r\n')).toHaveLength(6);
  expect(JSON.parse(await exportAs('json'))).toHaveLength(5);
  expect((await exportAs('pdf')).match(/<section>/g)).toHaveLength(2);
});

for (const [name, content] of [
  ['Insights', 'Traffic caught'],
  ['Export', 'Export CSV'],
] as const) {
  test(`${name} locks when paid access ends, and returns with it`, async ({
    preview,
    app,
  }) => {
    await openHistory(preview, FIVE_TRIPS, { paid: true });
    await app.getByRole('button', { name }).click();
    await expect(app.getByText(content)).toBeVisible();
    await preview.phone(phone => phone.store.setOwned(null));
    await expect(app.getByText(content)).toBeHidden();

    await app.getByRole('button', { name: 'See Doorcue Pro' }).click();
    await app.getByRole('button', { name: 'Buy lifetime' }).click();
    await expect(app.getByText(content)).toBeVisible();
  });

  test(`${name} explains an empty history`, async ({ preview, app }) => {
    await openHistory(preview, [], { paid: true });
    await app.getByRole('button', { name }).click();
    await expect(app.getByRole('heading')).toHaveText([
      name,
      'No finished trips',
    ]);
    await expect(app.getByText(content)).toBeHidden();
  });
}
