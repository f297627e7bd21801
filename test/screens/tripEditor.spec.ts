// The trip editor and its place search.

import { expect, test } from '../support/preview';
import { answer, button, minutesField } from './listSteps';
import { field, findPlace, shown } from './tripSteps';

test('a trip to a saved place takes four taps', async ({ preview, app }) => {
  await preview.start();
  await preview.phone(({ user }) => user.addPlace('Office'));
  for (const name of ['No trip — add one', /^Office/, 'Save', 'Confirm']) {
    await button(app, name).click();
  }
  await expect(app.getByTestId('countdown')).toHaveText('35 min');
});

test('the search shows saved places at once, and asks only after a pause', async ({
  preview,
  app,
  page,
}) => {
  await page.clock.install();
  await preview.start();
  await preview.phone(({ user }) => user.addPlace('Café Müller'));
  await button(app, 'Add trip').click();
  await field(app, 'Destination').waitFor();
  await page.clock.pauseAt(Date.now() + 600_000);
  const queries = () =>
    page.evaluate(() => window.phone.log.geocodes.map(({ query }) => query));

  for (const [text, pause] of [
    ['CA', 1000],
    ['CAF', 399],
    ['CAFE', 399],
  ] as const) {
    await field(app, 'Destination').fill(text);
    await page.clock.runFor(pause);
  }
  await expect(button(app, /^Café Müller/)).toBeVisible();
  await expect(shown(app, 'Searching…')).toBeVisible();
  expect(await queries()).toEqual([]);
  await page.clock.runFor(1);
  expect(await queries()).toEqual(['CAFE']);
});

test('a late answer never replaces the results of newer text', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(({ faults }) =>
    faults.delay('routing.geocode', 5000, { times: 1 })
  );
  await button(app, 'Add trip').click();
  await field(app, 'Destination').fill('School');
  await expect
    .poll(() => preview.phone(({ log }) => log.geocodes.length))
    .toBe(1);
  await field(app, 'Destination').fill('Gym');
  await expect(button(app, /^Gym/)).toBeVisible();

  await preview.advanceMinutes(1);
  await expect(button(app, /^Gym/)).toBeVisible();
  await expect(button(app, /^School/)).toBeHidden();
});

test('offline, refused and no match read differently', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(({ faults, routing }) => {
    routing.placesFor = () => [];
    faults.fail('routing', 'offline');
  });
  await button(app, 'Add trip').click();
  await field(app, 'Destination').fill('東京');
  await expect(button(app, /^Offline/)).toBeVisible();

  await preview.phone(({ faults }) =>
    faults.fail('routing', 'refused', { times: 1 })
  );
  await button(app, /^Offline/).click();
  await button(app, /^Service refused/).click();
  await expect(shown(app, 'No match on the map')).toBeVisible();
});

test('each mistake is named beside its field', async ({ preview, app }) => {
  await preview.start({ permissions: { location: 'blocked' } });
  await button(app, 'Add trip').click();
  await expect(app.getByRole('alert')).toHaveCount(0);
  await field(app, 'Arrival time').fill('08:00');
  await minutesField(app, 'Buffer').fill('91');
  await app.getByRole('switch', { name: 'Repeat every week' }).click();
  await app.getByRole('checkbox', { name: 'Monday' }).click();
  await button(app, 'Save').click();

  await expect(app.getByRole('alert')).toHaveText([
    'Choose a destination.',
    'Location is off, so choose where you start.',
    'Choose an arrival time in the future.',
    'Use a whole number of minutes from 0 to 90.',
    'Choose at least one day.',
  ]);
  // Reaching for a control can scroll the preview's own page, as well as the form.
  await preview.page.evaluate(() => scrollTo(0, 0));
  await expect(shown(app, 'Choose a destination.')).toBeInViewport();
  await preview.expectAccessible();
});

test('every field survives Cancel on the map and reaches the trip', async ({
  preview,
  app,
}) => {
  await preview.start({ paid: true });
  await button(app, 'Add trip').click();
  await findPlace(app, 'Destination', 'Gym');
  await button(app, /^Current location/).click();
  await findPlace(app, 'Starting point', '3 Mill Lane');
  await field(app, 'Arrival date').fill('2027-04-14');
  await field(app, 'Arrival time').fill('18:30');
  await app.getByRole('radio', { name: 'Walk' }).click();
  await minutesField(app, 'Buffer').fill('0');
  await app.getByRole('switch', { name: 'Repeat every week' }).click();
  await app.getByRole('checkbox', { name: 'Friday' }).click();
  for (const name of ['Save', 'Cancel', 'Save', 'Confirm']) {
    await button(app, name).click();
  }

  await expect(shown(app, 'Leave on Wed 14 Apr at')).toBeVisible();
  expect(
    await preview.phone(({ view }) => [view.active, ...view.templates])
  ).toMatchObject([
    {
      name: 'Gym',
      origin: { name: '3 Mill Lane' },
      arriveBy: Date.UTC(2027, 3, 14, 17, 30),
      mode: 'walk',
      bufferOverrideMin: 0,
    },
    { arriveTime: '18:30', weekdays: [3, 5] },
  ]);
});

test('Walk is chosen only once the paywall has been paid', async ({
  preview,
  app,
}) => {
  await preview.start();
  await button(app, 'Add trip').click();
  const walk = app.getByRole('radio', { name: /^Walk/ });
  await walk.click();
  await button(app, 'Close').click();
  await expect(walk).not.toBeChecked();

  await walk.click();
  await expect(button(app, 'Close')).toBeVisible();
  await preview.phone(({ engine }) => engine.purchase('lifetime'));
  await expect(walk).toBeChecked();
});

test('an edit is not lost to Back, or to a tap on an alert', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true });
  await button(app, 'Edit').click();
  await expect(button(app, 'Save')).toBeVisible();
  await preview.phone(phone => phone.tapToOpen());

  await button(app, 'Edit').click();
  await button(app, 'Increase Buffer').click();
  await button(app, 'Back').click();
  await answer(app, 'Keep editing');
  await button(app, 'Save').click();
  await preview.phone(phone => phone.tapToOpen());
  await answer(app, 'Keep editing');
  await button(app, 'Confirm').click();
  await expect(app.getByTestId('countdown')).toHaveText('34 min');

  await button(app, 'Edit').click();
  await button(app, 'Use default for Buffer').click();
  await button(app, 'Back').click();
  await answer(app, 'Discard');
  await expect(app.getByTestId('countdown')).toBeVisible();
  expect(await preview.phone(({ view }) => view.queue)).toMatchObject([
    { bufferOverrideMin: 6 },
  ]);
});

test('Save brings the field at fault into view, after the form has shifted', async ({
  preview,
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.start({ permissions: { location: 'blocked' } });
  await preview.phone(({ faults }) =>
    faults.fail('routing.geocode', 'offline', { times: 1 })
  );
  await button(app, 'Add trip').click();
  await field(app, 'Destination').fill('Office');
  await button(app, /Try again/).waitFor();
  await button(app, 'Save').click();
  await findPlace(app, 'Destination', 'School');
  await app.getByRole('switch').scrollIntoViewIfNeeded();
  await button(app, 'Save').click();
  await expect(shown(app, /^From$/)).toBeInViewport({ ratio: 1 });
});
