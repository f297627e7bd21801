// The map confirmation, from the editor and for a queued calendar trip.

import { expect, test } from '../support/preview';
import { button, failNextSave } from './listSteps';
import { field, findPlace, openMapTo, shown } from './tripSteps';

test('it waits for the route, then leads with the leave time', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(({ faults }) => faults.delay('routing.route', 3000));
  await openMapTo(app, 'Office');
  await expect(shown(app, 'Finding the route…')).toBeVisible();
  await expect(button(app, 'Confirm')).toBeDisabled();

  await preview.advanceMinutes(0.1);
  await expect(shown(app, 'Leave at 08:35')).toBeInViewport();
  await expect(app.getByTestId('route-sketch')).toHaveText('20 min');
});

test('a failed save stays on the map, and a double tap makes one trip', async ({
  preview,
  app,
}) => {
  await preview.start();
  await openMapTo(app, 'Office');
  await expect(button(app, 'Confirm')).toBeEnabled();
  await failNextSave(preview);
  await button(app, 'Confirm').click();
  await expect(app.getByRole('alert')).toBeVisible();

  await button(app, 'Confirm').evaluate((confirm: HTMLElement) => {
    confirm.click();
    confirm.click();
  });
  await expect(app.getByTestId('countdown')).toBeVisible();
  expect(await preview.phone(({ view }) => view.queue.length)).toBe(1);
});

test('a trip that leaves later than the active one is shown in the queue', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: { inMin: 40 } });
  await openMapTo(app, 'Gym');
  await button(app, 'Confirm').click();
  await expect(app.getByRole('status')).toHaveText(
    'Trip confirmed and queued.'
  );
  await expect(app.getByRole('heading', { name: 'Queue' })).toBeVisible();
});

test('alternates are locked until paid for, then chosen on the map or the sheet', async ({
  preview,
  app,
}) => {
  await preview.start();
  await openMapTo(app, 'Office');
  await button(app, /^Alternate routes/).click();
  await expect(button(app, 'Close')).toBeVisible();
  await preview.phone(({ engine }) => engine.purchase('lifetime'));

  await app.getByRole('radio', { name: /Alternate 2/ }).click();
  await expect(shown(app, 'Leave at 08:24')).toBeVisible();
  await app.getByTestId('route-sketch').getByText('23 min').click();
  await expect(app.getByRole('radio', { name: /Alternate 1/ })).toBeChecked();
  await button(app, 'Confirm').click();
  await expect(app.getByTestId('countdown')).toHaveText('27 min');
});

test('a slow forecast holds nothing up, and adds its minutes when it comes', async ({
  preview,
  app,
}) => {
  await preview.start({ paid: true });
  await preview.phone(({ faults, weather }) => {
    weather.set('snow');
    faults.delay('weather', 5000);
  });
  await openMapTo(app, 'Office');
  await expect(shown(app, 'Leave at 08:30')).toBeVisible();
  await expect(button(app, 'Confirm')).toBeEnabled();

  await preview.advanceMinutes(0.1);
  await expect(shown(app, 'Leave at 08:20')).toBeVisible();
  await button(app, /^Show more/).click();
  await expect(app.getByRole('link', { name: /Open-Meteo/ })).toBeInViewport({
    ratio: 1,
  });
});

test('dragging the sheet presses nothing on it', async ({
  preview,
  app,
  page,
}) => {
  await preview.start();
  await openMapTo(app, 'Office');
  async function drag(name: RegExp, toY: number) {
    await button(app, name).hover();
    await page.mouse.down();
    await page.mouse.move(195, toY, { steps: 20 });
    await page.mouse.up();
  }

  await drag(/^Alternate routes/, 250);
  await expect(app.getByRole('group', { name: 'Timeline' })).toBeInViewport({
    ratio: 1,
  });
  await drag(/^Show more/, 580);
  await expect(
    app.getByRole('group', { name: 'Timeline' })
  ).not.toBeInViewport();
  await expect(shown(app, 'Leave at 08:35')).toBeInViewport();
});

for (const [minutes, warning] of [
  [58, "You're already into your buffer"],
  [70, "It's too late to be on time"],
] as const) {
  test(`a ${minutes}-minute drive due in an hour is warned of`, async ({
    preview,
    app,
  }) => {
    await preview.start();
    await preview.phone(
      ({ routing }, drive) => routing.setDriveMinutes(drive),
      minutes
    );
    await openMapTo(app, 'Office');
    await expect(shown(app, warning)).toBeInViewport();
  });
}

test('with no route, the user tries again or types the minutes', async ({
  preview,
  app,
}) => {
  await preview.start();
  await preview.phone(({ faults }) => faults.fail('routing.route', 'offline'));
  await openMapTo(app, 'Office');
  await expect(button(app, /^Offline/)).toBeVisible();
  await preview.phone(({ faults }) => faults.fail('routing.route', 'noRoute'));
  await button(app, /^Offline/).click();
  await expect(button(app, /^No route/)).toBeVisible();
  await preview.expectAccessible();

  await field(app, 'Travel time in minutes').fill('1.5');
  await button(app, 'Confirm').click();
  await expect(app.getByRole('alert')).toHaveText(/whole number/);
  await field(app, 'Travel time in minutes').fill('15');
  await expect(shown(app, 'Leave at 08:40')).toBeVisible();
  await button(app, 'Confirm').click();
  await expect(app.getByTestId('countdown')).toHaveText('40 min');
});

test.describe('a calendar trip', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.start({ settings: { calendarAutoStart: true } });
    await preview.phone(({ routing }) => {
      routing.placesFor = query => (query === '9 Lost Lane' ? [] : undefined);
    });
  });

  test('with an unknown address is fixed once, and remembered', async ({
    preview,
    app,
  }) => {
    await preview.phone(({ calendar }) =>
      calendar.add({ location: '9 Lost Lane' })
    );
    await button(app, /Check the address/).click();
    await expect(
      app.getByRole('heading', { name: 'Check the address' })
    ).toBeVisible();
    await preview.expectAccessible();
    await findPlace(app, 'Address', 'Dentist');
    await button(app, 'Confirm').click();
    await expect(app.getByTestId('countdown')).toHaveAccessibleName(
      /95 minutes for Dentist/
    );

    await preview.phone(({ calendar, now }) =>
      calendar.add({ location: '9 Lost Lane', startsAt: now + 23 * 3_600_000 })
    );
    expect(
      await preview.phone(({ view }) => view.queue.map(({ name }) => name))
    ).toEqual(['Dentist', 'Dentist']);
  });

  test('with an unknown address can be skipped', async ({ preview, app }) => {
    await preview.phone(({ calendar }) =>
      calendar.add({ location: '9 Lost Lane' })
    );
    await button(app, /Check the address/).click();
    await button(app, 'Skip this trip').click();
    await button(app, 'Skip trip').click();
    await expect(button(app, 'No trip — add one')).toBeVisible();
  });

  test('that went to the wrong place has its address changed', async ({
    preview,
    app,
  }) => {
    await preview.phone(({ calendar }) => calendar.add());
    await button(app, /^Next up/i).click();
    await button(app, 'Change the address').click();
    await button(app, 'Keep 12 Harbour Street').click();
    await button(app, 'Change the address').click();
    await findPlace(app, 'Address', 'Gym');
    await button(app, 'Confirm').click();
    await expect(app.getByTestId('countdown')).toHaveAccessibleName(/for Gym/);
  });

  test('whose event is deleted meanwhile cannot be confirmed', async ({
    preview,
    app,
  }) => {
    const { id } = await preview.phone(({ calendar }) => calendar.add());
    await button(app, /^Next up/i).click();
    await preview.phone(({ calendar }, event) => calendar.delete(event), id);
    await expect(shown(app, 'This trip has left the queue')).toBeVisible();
    await expect(button(app, 'Confirm')).toBeHidden();
  });
});

test('the browser cannot scroll the sheet off its stops', async ({
  preview,
  app,
}) => {
  await preview.start();
  await openMapTo(app, 'Office');
  await shown(app, /^Arrive$/).evaluate(text => {
    text.scrollIntoView();
    scrollTo(0, 0);
  });
  await expect(button(app, /^Show more/)).toBeInViewport();
});
