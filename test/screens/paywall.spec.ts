// The paywall, through every answer that a store can give.

import type { Locator } from '@playwright/test';
import { expect, test, type Preview } from '../support/preview';
import { FIVE_TRIPS, openHistory } from './historyFixtures';

const button = (app: Locator, name: string) =>
  app.getByRole('button', { name });
const insights = (app: Locator) => app.getByText('Traffic caught');

async function openPaywall(preview: Preview, start = {}) {
  await openHistory(preview, FIVE_TRIPS, start);
  await button(preview.app, 'Insights').click();
}

for (const appearance of ['light', 'dark'] as const) {
  test(`names the feature and the choice, then carries on, in ${appearance}`, async ({
    preview,
    app,
  }) => {
    await openPaywall(preview, { settings: { appearance } });
    await expect(
      app.getByRole('heading', { name: 'Unlock insights' })
    ).toBeVisible();
    await expect(button(app, 'Buy lifetime for £24.99')).toBeVisible();
    await expect(
      app.getByText('The subscription renews each month')
    ).toBeVisible();
    await preview.expectAccessible();

    await app.getByRole('radio', { name: 'Monthly' }).click();
    await button(app, 'Subscribe for £1.99 a month').click();
    await expect(insights(app)).toBeVisible();
    expect(await preview.phone(phone => phone.view.proSource)).toBe('monthly');
  });
}

test('says when a purchase is cancelled, fails or waits for approval', async ({
  preview,
  app,
}) => {
  await openPaywall(preview);
  await expect(button(app, 'Buy lifetime')).toBeVisible();
  for (const [outcome, words] of [
    ['failed', "The purchase didn't go through"],
    ['cancelled', 'Purchase cancelled'],
    ['unreachable', "The purchase didn't go through"],
    ['pending', 'Waiting for approval'],
  ] as const) {
    await preview.phone((phone, given) => {
      phone.store.outcome = given;
    }, outcome);
    await button(app, 'Buy lifetime').click();
    await expect(app.getByText(words)).toBeVisible();
    await expect(insights(app)).toBeHidden();
  }
  await preview.phone(phone => phone.store.setOwned('lifetime'));
  await expect(insights(app)).toBeVisible();
});

test('takes no second request while the store is busy', async ({
  preview,
  app,
}) => {
  await openPaywall(preview);
  await preview.phone(phone => phone.faults.hang('entitlements.purchase'));
  await button(app, 'Buy lifetime').click();
  await expect(button(app, 'Buy lifetime')).toBeDisabled();
  await expect(button(app, 'Restore purchases')).toBeDisabled();
});

test('restores a purchase, or says why it could not', async ({
  preview,
  app,
}) => {
  await openPaywall(preview);
  await button(app, 'Restore purchases').click();
  await expect(app.getByText('Nothing to restore')).toBeVisible();

  await preview.phone(phone => {
    phone.store.owned = 'lifetime';
    phone.faults.fail('entitlements.restore', 'offline', { times: 1 });
  });
  await button(app, 'Restore purchases').click();
  await expect(app.getByText("Purchases couldn't be restored")).toBeVisible();
  await button(app, 'Restore purchases').click();
  await expect(insights(app)).toBeVisible();
});

test('asks again for prices that could not be loaded', async ({
  preview,
  app,
}) => {
  await openHistory(preview, []);
  await preview.phone(phone => phone.faults.fail('entitlements'));
  await button(app, 'Export').click();
  await expect(app.getByText('Unlock history export')).toBeVisible();
  await expect(app.getByText("Prices couldn't be loaded")).toBeVisible();
  await preview.phone(phone => phone.faults.clear());
  await button(app, 'Try again').click();
  await expect(button(app, 'Buy lifetime for £24.99')).toBeVisible();
});

test('a phone with no store says so, and offers nothing', async ({
  preview,
  app,
}) => {
  await openPaywall(preview, { platform: 'android' });
  await expect(
    app.getByText("The store isn't available on this phone")
  ).toBeVisible();
  await expect(app.getByText(/^Unlock/)).toBeHidden();
  await expect(app.getByRole('button')).toHaveAccessibleName('Close');
  await button(app, 'Close').click();
  await expect(app.getByText('On-time rate')).toBeVisible();
});

test('links to the licence terms and the privacy page', async ({
  preview,
  app,
  page,
}) => {
  await openPaywall(preview);
  // Records the address instead of visiting it.
  const opened = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = url => {
      urls.push(String(url));
      return null;
    };
    return urls;
  });
  await button(app, 'Terms of use').click();
  await expect
    .poll(() => opened.jsonValue())
    .toEqual([expect.stringMatching(/apple\.com.*stdeula/)]);
  await button(app, 'Privacy').click();
  await expect(app.getByText('TomTom').first()).toBeVisible();
});

test('still carries on after a look at the privacy page', async ({
  preview,
  app,
}) => {
  await openPaywall(preview);
  await button(app, 'Privacy').click();
  await button(app, 'Back').click();
  await button(app, 'Buy lifetime').click();
  await expect(insights(app)).toBeVisible();
});
