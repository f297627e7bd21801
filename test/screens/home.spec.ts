// Home, from the first minute of a countdown to the arrival.

import { expect, test } from '../support/preview';
import { answer, button, failNextSave } from './listSteps';
import { field, findPlace, shown } from './tripSteps';

test('the countdown turns on its own second, and says its urgency', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(({ routing }) => routing.setDriveMinutes(20.5));
  await preview.addTrip();
  const countdown = app.getByTestId('countdown');
  await expect(countdown).toHaveAccessibleName(
    'On schedule: Leave in 35 minutes for Office.'
  );

  await preview.advanceMinutes(0.5);
  await expect(countdown).toHaveText('34 min');
  await preview.advanceMinutes(24);
  await expect(countdown).toHaveAccessibleName(
    'Get ready: Leave in 10 minutes for Office.'
  );
  await preview.advanceMinutes(18);
  await expect(countdown).toHaveAccessibleName(
    'Time to go: Leave now for Office.'
  );
  await expect(shown(app, "You'd arrive at 09:03, 3 min late.")).toBeVisible();
});

test('a refresh shows how traffic has moved, or why it failed', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await preview.advanceMinutes(1);
  await preview.phone(({ routing }) => routing.setDriveMinutes(28));
  await button(app, 'Refresh traffic').click();
  await expect(shown(app, '8 min slower since 08:00')).toBeVisible();
  await expect(app.getByRole('group', { name: 'Timeline' })).toHaveText(
    /Leave08:27.*Drive28 minBuffer5 minBase \+5Arrive09:00/
  );

  await preview.advanceMinutes(1);
  await preview.phone(({ faults }) => faults.fail('routing', 'refused'));
  await button(app, 'Refresh traffic').click();
  await expect(
    shown(app, 'Service refused · Last updated 08:01')
  ).toBeVisible();
  await expect(app.getByTestId('countdown')).toHaveText('25 min');
});

test('with no estimate, the user types the minutes', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(phone => phone.setAirplaneMode(true));
  await preview.addTrip();
  await expect(shown(app, 'No travel time yet')).toBeVisible();

  await field(app, 'Travel time in minutes').fill('0');
  await button(app, 'Start countdown').click();
  await expect(app.getByRole('alert')).toHaveText(/from 1 to 1440/);
  await preview.expectAccessible();
  await field(app, 'Travel time in minutes').fill('２５');
  await button(app, 'Start countdown').click();
  await expect(app.getByTestId('countdown')).toHaveText('30 min');
  await expect(shown(app, /Using your minutes/)).toBeVisible();
});

test('a trip with nowhere to start from leads to the start address', async ({
  preview,
  app,
}) => {
  await preview.start({ permissions: { location: 'blocked' }, trip: true });
  await button(app, /Set a start address/).click();
  await findPlace(app, 'Start address', '3 Mill Lane');
  await expect(app.getByTestId('countdown')).toHaveText('35 min');
});

test('leaving can be taken back, and arriving ends the trip', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await button(app, 'End trip').click();
  await answer(app, "I've left");
  await expect(shown(app, 'On your way to Office')).toBeVisible();
  await button(app, "I haven't left").click();
  await expect(app.getByTestId('countdown')).toHaveText('35 min');

  await button(app, 'End trip').click();
  await answer(app, "I've left");
  await expect(button(app, 'Add another trip')).toBeVisible();
  await button(app, "I've arrived").click();
  await expect(shown(app, 'On your way')).toBeHidden();
  expect(await preview.phone(({ view }) => view.history.results)).toMatchObject(
    [{ outcome: 'arrived' }]
  );
});

test('a cancel that cannot be saved says so and keeps counting', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await failNextSave(preview);
  await button(app, 'End trip').click();
  await answer(app, 'Cancel trip');
  await expect(app.getByRole('alert')).toBeVisible();
  await expect(app.getByTestId('countdown')).toBeVisible();
  await preview.expectAccessible();

  await button(app, 'End trip').click();
  await answer(app, 'Cancel trip');
  await expect(button(app, 'No trip — add one')).toBeVisible();
});

test('Share ETA hands a sentence to the share sheet', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true, uses24Hour: false });
  await button(app, 'Share ETA').click();
  expect(await preview.phone(({ log }) => log.shares)).toEqual([
    {
      kind: 'message',
      text: "I'm leaving at 8:35 AM and should reach Office at about 8:55 AM.",
    },
  ]);
});

test('a calendar trip is next, then starts by itself and offers its map', async ({
  preview,
  app,
}) => {
  await preview.start({ settings: { calendarAutoStart: true } });
  await preview.phone(({ calendar }) => calendar.add());
  await expect(button(app, /^Next up/i)).toContainText('Today, leave at 09:35');
  await preview.addTrip({ inMin: 25 * 60 });
  await expect(button(app, /^Leaves sooner/i)).toContainText(
    '12 Harbour Street'
  );

  await preview.advanceMinutes(35);
  await expect(app.getByTestId('countdown')).toHaveText('60 min');
  await button(app, /Check on the map/).click();
  await button(app, 'Confirm').click();
  await expect(app.getByTestId('countdown')).toBeVisible();
  await expect(button(app, /Check on the map/)).toBeHidden();
});

test('an iPhone says when to open it so that traffic stays live', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: { inMin: 4 * 60 } });
  await expect(shown(app, /open Doorcue once after 08:35/)).toBeVisible();
  await preview.advanceMinutes(35);
  await expect(
    shown(app, 'Traffic stays live in the background')
  ).toBeVisible();
});

test('an unreadable record is reported once', async ({ preview, app }) => {
  await preview.start({ trip: true });
  await preview.phone(async phone => {
    const { id } = await phone.user.addPlace('Gym');
    const key = Object.keys(phone.storage.entries).find(name =>
      name.endsWith(id)
    );
    phone.storage.entries[key!] = '{';
    await phone.launch();
  });
  await button(app, /^1 saved item couldn't be read/).click();
  await expect(shown(app, /saved item/)).toBeHidden();
  await expect(app.getByTestId('countdown')).toHaveText('35 min');
});

for (const [call, banner] of [
  ['storage.setMany', "Changes aren't being saved"],
  ['notifications.schedule', 'Your alerts may not sound'],
  ['calendar.events', "Your calendar couldn't be read"],
] as const) {
  test(`a banner shows for as long as ${call} fails`, async ({
    preview,
    app,
  }) => {
    await preview.start({ trip: true, settings: { calendarAutoStart: true } });
    await preview.phone(({ faults, routing }, target) => {
      faults.fail(target, new Error('Refused'));
      routing.setDriveMinutes(22);
    }, call);
    await preview.advanceMinutes(2);
    await expect(shown(app, banner)).toBeVisible();
    await expect(app.getByTestId('countdown')).toHaveText('31 min');

    await preview.phone(({ faults }) => faults.clear());
    await preview.advanceMinutes(2);
    await expect(shown(app, banner)).toBeHidden();
  });
}

test('the trip under way leads when the next is days off', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: { repeatOn: [1] } });
  await button(app, 'End trip').click();
  await answer(app, "I've left");
  const arrived = await button(app, /^I've arrived/).boundingBox();
  const countdown = await app.getByTestId('countdown').boundingBox();
  expect(arrived!.y).toBeLessThan(countdown!.y);
});

test('a meeting where the user already is stays off Home', async ({
  preview,
  app,
}) => {
  await preview.start({ settings: { calendarAutoStart: true } });
  await preview.phone(({ calendar, movement }) => {
    calendar.add({ coordinates: movement.position() });
  });
  await preview.advanceMinutes(80);
  await expect(button(app, 'No trip — add one')).toBeVisible();
  await preview.openTab('Queue');
  await expect(shown(app, 'Already there')).toBeVisible();
});
