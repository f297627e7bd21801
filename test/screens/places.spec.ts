// The Places tab and the place editor.

import { expect, test, type Preview } from '../support/preview';
import {
  answer,
  arriveEarlyThrice,
  button,
  failNextSave,
  minutesField,
} from './listSteps';

async function editOffice(preview: Preview) {
  await preview.openTab('Places');
  await button(preview.app, /^Office /).click();
}

async function saveAndReadBuffer(preview: Preview) {
  await button(preview.app, 'Save').click();
  await expect(button(preview.app, 'Add place')).toBeVisible();
  return preview.phone(({ view }) => view.active?.buffer);
}

test('a place is added by search, under a name of its own', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.openTab('Places');
  await preview.expectAccessible();
  await button(app, 'Find a place').click();
  await button(app, 'Back').click();
  await button(app, 'Add place').click();
  await app.getByRole('textbox', { name: 'Address' }).fill('7 elm avenue');
  await button(app, /^7 Elm Avenue/).click();
  await button(app, 'Back').click();
  await answer(app, 'Keep editing');
  await app.getByRole('textbox', { name: 'Name' }).fill('  おばあちゃんの家 ');
  await button(app, 'Save').click();
  await expect(
    button(app, 'おばあちゃんの家 7 Elm Avenue, Northbridge')
  ).toBeVisible();
});

test('a new address keeps the name', async ({ preview, app }) => {
  await preview.start({ trip: true });
  await editOffice(preview);
  await button(app, /Change$/).click();
  await button(app, 'Leave as it is').click();
  await button(app, /Change$/).click();
  await app.getByRole('textbox', { name: 'Address' }).fill('2 quay side');
  await button(app, /^2 Quay Side/).click();
  await button(app, 'Save').click();
  await expect(button(app, 'Office 2 Quay Side, Northbridge')).toBeVisible();
});

test('zero is a buffer, and unset means the global one', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true, settings: { defaultBufferMin: 8 } });
  await editOffice(preview);
  await expect(app.getByText('Default, 8 min')).toBeVisible();
  await minutesField(app, 'Buffer').fill('0');
  expect(await saveAndReadBuffer(preview)).toMatchObject({ base: 0 });
  await button(app, /^Office .* 0 min buffer/).click();
  await button(app, 'Use default for Buffer').click();
  expect(await saveAndReadBuffer(preview)).toMatchObject({ base: 8 });
});

test('bad input and a failed save lose nothing', async ({ preview, app }) => {
  await preview.start({ trip: true });
  await editOffice(preview);
  const name = app.getByRole('textbox', { name: 'Name' });
  await name.fill('   ');
  await minutesField(app, 'Buffer').fill('91');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText([
    'Give the place a name.',
    'Use a whole number of minutes from 0 to 90.',
  ]);

  await name.fill('Studio');
  await minutesField(app, 'Buffer').fill('１２');
  await failNextSave(preview);
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toContainText(/sav/);
  await expect(name).toHaveValue('Studio');
  expect(await saveAndReadBuffer(preview)).toMatchObject({ base: 12 });
});

test('parking and weekday buffers are paid, and reach the trip', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await editOffice(preview);
  for (const locked of [
    /^Parking buffer.*Pro$/,
    /^Learned adjustments.*Pro$/,
  ]) {
    await button(app, locked).click();
    await button(app, 'Close').click();
  }
  await button(app, /^Weekday buffers.*Pro$/).click();
  await expect(button(app, /^Restore/)).toBeVisible();
  await preview.phone(({ store }) => store.setOwned('monthly'));

  await minutesField(app, 'Monday').fill('12');
  await button(app, 'Increase Parking buffer').click();
  expect(await saveAndReadBuffer(preview)).toMatchObject({
    base: 0,
    weekday: 12,
    parking: 1,
  });

  await editOffice(preview);
  await app.getByRole('switch', { name: 'Weekday buffers' }).click();
  expect(await saveAndReadBuffer(preview)).toMatchObject({
    base: 5,
    weekday: 0,
  });
});

test('a learned adjustment is shown, and can be reset', async ({
  preview,
  app,
}) => {
  await preview.start({ paid: true });
  await arriveEarlyThrice(preview);
  await editOffice(preview);
  await expect(app.getByText('Monday −4 min')).toBeVisible();
  await button(app, 'Reset learned adjustments').click();
  await answer(app, 'Reset');
  await button(app, 'Save').click();
  await editOffice(preview);
  await expect(app.getByText('Nothing learned yet')).toBeVisible();
});

test('deleting says what goes with the place', async ({ preview, app }) => {
  await preview.start({ trip: { repeatOn: [1] } });
  await preview.phone(({ user }) => user.addPlace('Gym'));
  await editOffice(preview);
  for (const choice of ['Keep it', 'Delete']) {
    await button(app, 'Delete place').click();
    await expect(app.getByRole('dialog')).toContainText(
      '2 upcoming trips and 1 repeating trip,'
    );
    await answer(app, choice);
  }
  await expect(button(app, /Northbridge/)).toHaveText([/^Gym/]);
  expect(await preview.phone(phone => phone.notifications.booked)).toEqual([]);

  await button(app, /^Gym/).click();
  await button(app, 'Delete place').click();
  await expect(app.getByRole('dialog')).not.toContainText('trip');
  await answer(app, 'Delete');
  await expect(app.getByText('No saved places')).toBeVisible();
});

test('500 places are drawn a few at a time, and filtered', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(async ({ user }) => {
    for (let n = 1; n < 500; n++) await user.addPlace(`Client ${n}`);
    await user.addPlace('Zoë’s Café');
  });
  await preview.openTab('Places');
  const rows = button(app, /Northbridge/);
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await button(app, /^Client 100 /).count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(80);

  const filter = app.getByRole('textbox', { name: 'Filter places' });
  await filter.fill(' CAFE zoe');
  await expect(rows).toHaveText([/^Zoë’s Café/]);
  await filter.fill('airport');
  await expect(app.getByText('No match')).toBeVisible();
  await button(app, 'Show all').click();
  await expect(rows.first()).toContainText('Client');
});

test('on the narrowest phone, Plus stays under the thumb when Undo appears', async ({
  preview,
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.start({
    paid: true,
    trip: true,
    settings: { defaultBufferMin: 40 },
  });
  await preview.openTab('Places');
  await button(app, /^Office/).click();
  await app.getByRole('switch', { name: 'Weekday buffers' }).click();
  const plus = button(app, 'Increase Wednesday');
  await plus.hover();
  const before = await plus.boundingBox();
  await plus.click();
  await expect(button(app, 'Use default for Wednesday')).toBeVisible();
  expect(await plus.boundingBox()).toEqual(before);
});
