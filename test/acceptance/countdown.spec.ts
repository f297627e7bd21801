// From a first launch to a countdown that follows the traffic. It is 08:00.

import { expect, test } from './steps';

test('check 1: after onboarding, Home shows "No trip" with the add button', async ({
  preview,
  user,
}) => {
  await preview.start({ onboarded: false });
  await user.tap('Allow location');
  await user.tap('Allow all the time');
  await user.tap('Allow notifications');
  await user.tap('Allow alarms');
  await user.tap('Allow calendar');

  await user.tap('No trip — add one');
  await user.sees('New trip');
});

test('check 2: a 20 min drive, 60 min out, with a buffer of 5 shows 35', async ({
  preview,
  user,
}) => {
  await preview.start();
  await user.planTrip('Office', '09:00');
  await user.sees('Leave at 08:35');
  await user.tap('Confirm');

  await expect(user.countdown).toHaveText('35 min');
  await user.sees('Base +5');
});

test('check 3: a drive of 28 min takes 8 off Home and the lock screen', async ({
  preview,
  user,
}) => {
  await preview.start();
  await user.addTrip('Office', '09:00');
  await user.panel.getByLabel('Drive time').fill('28');
  await user.passMinutes(1);
  await expect(user.countdown).toHaveText('34 min');
  await expect(user.lockScreen).toHaveText('34 min');

  // The next refresh is at two minutes, when it would have read 33.
  await user.passMinutes(1);
  await expect(user.countdown).toHaveText('25 min');
  await expect(user.lockScreen).toHaveText('25 min');
});

test('check 10: in airplane mode, Home shows the stale badge and counts on', async ({
  preview,
  user,
}) => {
  await preview.start();
  await user.addTrip('Office', '09:00');
  await user.passMinutes(3);
  await user.panel.getByLabel('Airplane mode').check();
  await user.sees('Offline · Last updated 08:02');

  await user.passMinutes(10);
  await expect(user.countdown).toHaveText('22 min');
  await user.sees('Offline · Last updated 08:02');

  await user.panel.getByLabel('Airplane mode').uncheck();
  await expect(user.app.getByText('Last updated')).toBeHidden();
});

test('Home and the lock screen agree on both sides of a minute boundary', async ({
  preview,
  user,
}) => {
  await preview.start();
  // Leaving at 08:34:43 puts the boundary off the clock's own minute.
  await preview.phone(phone => (phone.routing.traffic = [[0, 1217]]));
  await user.addTrip('Office', '09:00');

  for (const [time, figure] of [
    ['08:00:42.999', '35 min'],
    ['08:00:43.000', '34 min'],
    ['08:34:42.999', '1 min'],
    ['08:34:43.000', 'Leave now'],
  ] as const) {
    const instant = Date.parse(`2027-04-12T${time}+01:00`);
    await preview.phone((phone, at) => phone.advanceTo(at), instant);
    await expect(user.countdown).toHaveText(figure);
    await expect(user.lockScreen).toHaveText(figure);
  }
});

test('a double tap on Confirm makes one trip', async ({ preview, user }) => {
  await preview.start();
  await user.planTrip('Office', '09:00');
  // The save takes a moment, so that both taps land on the button.
  await preview.phone(phone => phone.faults.delay('storage.setMany', 100));
  await user.button('Confirm').dblclick();
  await user.passMinutes(1);

  await expect(user.countdown).toHaveText('34 min');
  await expect(user.booked.filter({ hasText: 'Leave now' })).toHaveCount(1);
  await preview.openTab('Queue');
  await expect(user.button('Options for Office')).toHaveCount(1);
});

test('a reload keeps the trip and the clock, and repeats no alert', async ({
  page,
  preview,
  user,
}) => {
  await preview.start();
  await user.addTrip('Office', '09:00');
  await user.passMinutes(10);
  await page.reload();

  await expect(user.countdown).toHaveText('25 min');
  await user.passMinutes(30);
  await expect(user.fired).toHaveText([
    /08:35Leave now/,
    /08:25Leave in 10 min/,
    /08:05Leave in 30 min/,
  ]);
  await expect(
    page.getByRole('status', { name: 'Notification' })
  ).toContainText('Leave now');
});
