// The first launch, and launches that cannot open the stored data.

import { expect, test } from '../support/preview';
import { button } from './listSteps';
import { findPlace, openMapTo, shown } from './tripSteps';

test('allowing everything asks in order and turns auto-start on', async ({
  preview,
  app,
}) => {
  await preview.start({ onboarded: false });
  for (const what of [
    'location',
    'all the time',
    'notifications',
    'alarms',
    'calendar',
  ]) {
    await button(app, `Allow ${what}`).click();
  }

  await expect(button(app, 'No trip — add one')).toBeVisible();
  await expect(shown(app, / off$/)).toHaveCount(0);
  expect(
    await preview.phone(({ permissions, view }) => [
      ...permissions.prompts,
      view.settings.calendarAutoStart,
    ])
  ).toEqual([
    'location',
    'locationAlways',
    'notifications',
    'alarms',
    'calendar',
    true,
  ]);
});

test('declining everything prompts for nothing, and each banner leads to its fix', async ({
  preview,
  app,
}) => {
  await preview.start({ onboarded: false });
  for (const title of [
    /^Know when/,
    /^Where do you/,
    /^Stop watching/,
    /^Use your calendar/,
  ]) {
    await expect(shown(app, title)).toBeVisible();
    await button(app, 'Not now').click();
  }
  expect(await preview.phone(phone => phone.permissions.prompts)).toEqual([]);

  for (const title of [
    /^Notifications are/,
    /^Alarms are/,
    /^Location is/,
    /^Auto-end is/,
    /^Calendar access/,
  ]) {
    await button(app, title).click();
    await expect(button(app, title)).toBeHidden();
  }
});

test('with location refused, trips are timed from the start address', async ({
  preview,
  app,
}) => {
  await preview.start({
    onboarded: false,
    permissions: { location: 'blocked', alarms: 'unavailable' },
  });
  await button(app, 'Allow location').click();
  await findPlace(app, 'Start address', '3 Mill Lane');
  await expect(shown(app, /no sound in silent mode/)).toBeVisible();
  await button(app, 'Allow notifications').click();
  await button(app, 'Allow calendar').click();

  await openMapTo(app, 'Office');
  await expect(shown(app, '3 Mill Lane')).toBeVisible();
  await button(app, 'Confirm').click();
  await expect(app.getByTestId('countdown')).toHaveText('35 min');

  await button(app, /^Location is off/).click();
  await expect
    .poll(() => preview.phone(phone => phone.permissions.settingsPage))
    .toBe('location');
});

test('storage that fails to open can be tried again, with nothing lost', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await preview.phone(phone => {
    phone.faults.fail('storage', new Error('Locked'));
    return phone.launch();
  });
  await expect(shown(app, "Your trips couldn't be opened")).toBeVisible();
  await preview.expectAccessible();

  await preview.phone(phone => phone.faults.clear());
  await button(app, 'Try again').click();
  await expect(app.getByTestId('countdown')).toHaveText('35 min');
});

test('data from a newer version asks for an update', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await preview.phone(phone => {
    phone.storage.entries.format = '{"version":99}';
    return phone.launch();
  });
  await expect(shown(app, 'Update Doorcue')).toBeVisible();
  await expect(app.getByRole('button')).toHaveCount(0);
});
