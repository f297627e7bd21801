// Trips that end, and start, by themselves. It is 08:00.

import { expect, test } from './steps';

test('check 6: moving 400 m at 10 m/s ends the trip and starts the next', async ({
  preview,
  user,
}) => {
  await preview.start();
  await user.addTrip('School', '08:30');
  await user.addTrip('Office', '10:00');
  await preview.openTab('Home');
  await user.press('Jump the GPS');
  await user.passMinutes(1);
  await expect(user.countdown).toHaveAccessibleName(/4 minutes for School/);

  await user.press('Move 400 m at 10 m/s');
  await user.sees('On your way to School');
  await expect(user.countdown).toHaveAccessibleName(/94 minutes for Office/);
  await expect(user.lockScreen).toHaveText('94 min');
});

test('check 7: an event 2 h ahead is queued, and tapping it opens the map', async ({
  preview,
  user,
}) => {
  await preview.start();
  await user.switchOn('Calendar auto-start');
  await user.unfold('Calendar');
  await user.panel.getByLabel('Event location').fill('4 Castle Road');
  await user.panel.getByLabel('Starts in').fill('120');
  await user.press('Add event');

  await preview.openTab('Queue');
  await user.tap(/^(?!Options).*4 Castle Road/);
  await expect(
    user.app.getByRole('heading', { name: 'Leave at 09:35' })
  ).toBeVisible();
  await expect(user.button('Confirm')).toBeEnabled();
});

test('an address that is not found waits to be checked', async ({
  preview,
  user,
}) => {
  await preview.start({ settings: { calendarAutoStart: true } });
  await user.unfold('Calendar');
  await user.panel.getByLabel('Searches find nothing').click();
  await user.press('Add event');
  await user.sees('Check the address');
  await expect(user.booked).toHaveCount(0);
});

test('"Arrive now" ends a trip that was only just confirmed', async ({
  preview,
  user,
}) => {
  await preview.start({ trip: { inMin: 180 } });
  await user.press('Arrive now');
  await preview.openTab('History');
  await user.sees(/ early$/);
});

test('alerts follow an event that is moved, declined or deleted', async ({
  preview,
  user,
}) => {
  const leaveNow = user.booked.filter({ hasText: 'Leave now' });
  await preview.start({ settings: { calendarAutoStart: true } });
  await user.unfold('Calendar');
  await user.press('Add event');
  await user.press('1 h earlier');
  await expect(leaveNow).toHaveText([/08:35/]);
  await expect(user.lockScreen).toHaveText('35 min');

  await user.press('Delete');
  await expect(user.booked).toHaveCount(0);
  await expect(user.lockScreen).toBeHidden();

  await user.press('Add event');
  await expect(leaveNow).toHaveText([/09:35/]);
  await user.press('Decline');
  await expect(user.booked).toHaveCount(0);
});

test('walking away ends the countdown, and coming back resumes it', async ({
  preview,
  user,
}) => {
  await preview.start({ trip: true });
  await user.press('Walk away');
  await user.passMinutes(5);
  await user.sees('On your way to Office');

  await user.press('Back home');
  await user.passMinutes(3);
  await expect(user.countdown).toHaveText('27 min');
});
