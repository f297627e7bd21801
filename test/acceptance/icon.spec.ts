// The icon picker switches the launcher icon and colours the app, for good.

import type { Locator } from '@playwright/test';
import { expect, test, type Preview } from '../support/preview';

const button = (app: Locator, name: string) =>
  app.getByRole('button', { name });
const icon = (app: Locator, name: string) => app.getByRole('radio', { name });
const hexField = (app: Locator) =>
  app.getByRole('textbox', { name: 'Your own colour' });
const launcherIcon = (preview: Preview) =>
  preview.phone(phone => phone.icon.chosen);

async function openPicker(preview: Preview) {
  await preview.openTab('Settings');
  await button(preview.app, 'App icon').click();
}

async function submitHex(app: Locator, text: string) {
  await hexField(app).fill(text);
  await button(app, 'Use colour').click();
}

test.beforeEach(async ({ preview }) => {
  await preview.start({ trip: true });
  await openPicker(preview);
});

test('an icon and a hex colour are kept after a reload', async ({
  preview,
  app,
  page,
}) => {
  await icon(app, 'Hourglass in Teal').click();
  await expect
    .poll(() => launcherIcon(preview))
    .toEqual({ variant: 4, palette: 6 });
  await expect(button(app, 'Use colour')).toHaveCSS(
    'background-color',
    'rgb(3, 112, 127)'
  );

  await submitHex(app, '  #5b21b6 ');
  await expect
    .poll(() => launcherIcon(preview))
    .toEqual({ variant: 4, palette: 1 });
  await expect
    .poll(() => preview.phone(({ bridge }) => bridge.widgets?.accent.exact))
    .toBe('#5B21B6');

  await page.reload();
  await openPicker(preview);
  await expect(icon(app, 'Hourglass in Violet')).toBeChecked();
  await expect(hexField(app)).toHaveValue('#5B21B6');
  await expect(button(app, 'Use colour')).toHaveCSS(
    'background-color',
    'rgb(91, 33, 182)'
  );
  await preview.expectAccessible();
});

test('a hex colour outlasts a change of icon, until it is cleared', async ({
  app,
}) => {
  await submitHex(app, '#5B21B6');
  await icon(app, 'Key in Blue').click();
  await expect(app.getByText('App colour #5B21B6')).toBeVisible();

  await button(app, 'Clear colour').click();
  await expect(hexField(app)).toHaveValue('');
  await expect(icon(app, 'Key in Blue')).toBeChecked();
  await expect(button(app, 'Use colour')).toHaveCSS(
    'background-color',
    'rgb(7, 97, 224)'
  );
});

test('a bad colour is explained, and is neither saved nor lost', async ({
  preview,
  app,
}) => {
  await submitHex(app, '5b21b6');
  await expect(app.getByText('Start with #, as in #5b21b6.')).toBeVisible();
  expect(await preview.phone(({ view }) => view.settings.customHex)).toBeNull();

  await button(app, 'Back').click();
  await button(app, 'Keep editing').click();
  await expect(hexField(app)).toHaveValue('5b21b6');
});

test('an icon that the phone refuses is not shown as chosen', async ({
  preview,
  app,
}) => {
  await preview.phone(({ faults }) =>
    faults.fail('icon.choose', new Error('Refused'))
  );
  await icon(app, 'Bell in Berry').click();
  await expect(app.getByText('would not change the icon')).toBeVisible();
  await expect(icon(app, 'Doorcue in Blue')).toBeChecked();
});

for (const [colorScheme, hex, width, height] of [
  ['light', '#FFFFFF', 390, 844],
  ['dark', '#000000', 320, 568],
] as const) {
  test(`at ${width} wide in ${colorScheme}, with ${hex}, all is readable and in reach`, async ({
    preview,
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await submitHex(app, hex);
    await expect(icon(app, 'Doorcue in Graphite')).toBeChecked();

    const boxes = await app
      .getByRole('radiogroup', { name: 'App icon' })
      .getByRole('radio')
      .evaluateAll(icons =>
        icons.map(each => each.getBoundingClientRect().toJSON())
      );
    const inReach = boxes.filter(
      box =>
        Math.min(box.width, box.height) >= 44 &&
        box.left >= 0 &&
        box.right <= width
    );
    expect(inReach).toHaveLength(64);
    expect(new Set(boxes.map(box => box.left)).size).toBe(width > 320 ? 8 : 4);
    await preview.expectAccessible();
  });
}
