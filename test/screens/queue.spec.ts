// The Queue tab: reading it, reordering it and removing trips from it.

import type { Locator } from '@playwright/test';
import { expect, test, type Preview } from '../support/preview';
import { addAwkwardEvents, answer, button, failNextSave } from './listSteps';

const card = (app: Locator, title: string) =>
  button(app, new RegExp(`^${title} `));
const menu = (app: Locator, name: string) =>
  button(app, `Options for ${name}`).first();

async function startDay(preview: Preview) {
  await preview.start({ trip: { to: 'School' } });
  await preview.addTrip({ to: 'Office', inMin: 120 });
  await preview.addTrip({ to: 'Gym', inMin: 600 });
  await preview.addTrip({ to: 'Dentist', inMin: 25 * 60 });
  await preview.openTab('Queue');
}

/** By where the cards are drawn, so a card left adrift by a drag shows. */
function expectOrder(app: Locator, names: string[]) {
  const drawn = () =>
    button(app, /^Options for/).evaluateAll(menus =>
      menus
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y
        )
        .map(({ ariaLabel }) => ariaLabel)
    );
  return expect.poll(drawn).toEqual(names.map(name => `Options for ${name}`));
}

/** Puts a finger down `below` the middle of the target, and moves it. Returns how to lift it. */
async function touchAndMove(
  target: Locator,
  { right = 0, down = 0, below = 0 }
) {
  // A card takes gestures from its second frame on, when its hidden action mounts.
  const app = target.page().locator('#app');
  await target.waitFor();
  await expect(async () => {
    expect(await app.getByText(/^(Delete|Skip)$/).count()).toBe(
      await button(app, /^Options for/).count()
    );
  }).toPass();
  await target.hover();
  const box = (await target.boundingBox())!;
  const input = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= 20; step++) {
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + (right * step) / 20,
          y: box.y + box.height / 2 + below + (down * step) / 20,
        },
      ],
    });
  }
  return () =>
    input.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

/** The grip lies under the menu button. */
const dragGrip = (app: Locator, name: string, down: number) =>
  touchAndMove(menu(app, name), { below: 44, down });

const leaveNowAlerts = (preview: Preview) =>
  preview.phone(
    ({ notifications }) =>
      notifications.booked.filter(({ kind }) => kind === 'leaveNow').length
  );

test.use({ hasTouch: true });

test('an empty queue leads to the trip editor', async ({ preview, app }) => {
  await preview.start();
  await preview.openTab('Queue');
  await expect(app.getByText('No upcoming trips')).toBeVisible();
  await preview.expectAccessible();
  for (const label of ['Plan a trip', 'Add trip']) {
    await button(app, label).click();
    await expect(app.getByRole('heading', { name: 'New trip' })).toBeVisible();
    await button(app, /^(Back|Close)$/).click();
  }
});

test('each trip shows its times and its start, and opens its map', async ({
  preview,
  app,
}) => {
  await startDay(preview);
  await expect(app.getByRole('heading')).toHaveText([
    'Queue',
    'Today',
    'Tomorrow',
  ]);
  await expect(card(app, 'School')).toHaveAccessibleName(
    'School From current location Leave at 08:35 Arrive by 09:00 · 20 min drive Counting down'
  );
  await expect(card(app, 'Office')).toContainText('From School');
  await expect(card(app, 'Dentist')).toContainText('From current location');

  await preview.advanceMinutes(35);
  await expect(card(app, 'School')).toContainText('Leave now');
  await card(app, 'Office').click();
  await expect(button(app, /^Confirm/)).toBeVisible();
});

test('dragging reorders within the day, rechains and warns', async ({
  preview,
  app,
}) => {
  await startDay(preview);
  const lift = await dragGrip(app, 'Office', 400);
  await expect(card(app, 'Gym')).toContainText('From Office');
  await lift();

  await expect(card(app, 'Gym')).toContainText('From School');
  await expect(card(app, 'Office')).toContainText(/From Gym.*Out of order/);
  await expectOrder(app, ['School', 'Gym', 'Office', 'Dentist']);
  expect(await leaveNowAlerts(preview)).toBe(4);

  const liftAgain = await dragGrip(app, 'Office', -90);
  await liftAgain();
  await expect(app.getByText('Out of order')).toBeHidden();
  await expectOrder(app, ['School', 'Office', 'Gym', 'Dentist']);
});

test('a drag that cannot be saved is undone, and says so', async ({
  preview,
  app,
}) => {
  await startDay(preview);
  await failNextSave(preview);
  const lift = await dragGrip(app, 'School', 250);
  await lift();
  await expect(app.getByRole('alert')).toContainText(/sav/);
  await expectOrder(app, ['School', 'Office', 'Gym', 'Dentist']);
});

test('the menu moves and edits without a gesture', async ({ preview, app }) => {
  await startDay(preview);
  await menu(app, 'Gym').click();
  await expect(app.getByRole('dialog').getByRole('button')).toHaveText([
    'Delete',
    'Edit',
    'Move up',
    'Cancel',
  ]);
  await answer(app, 'Move up');
  await expectOrder(app, ['School', 'Gym', 'Office', 'Dentist']);
  await menu(app, 'School').click();
  await answer(app, 'Move down');
  await expectOrder(app, ['Gym', 'School', 'Office', 'Dentist']);
  await menu(app, 'Gym').click();
  await answer(app, 'Edit');
  await expect(app.getByRole('heading', { name: 'Edit trip' })).toBeVisible();
});

test('a swipe deletes only after a question', async ({ preview, app }) => {
  await startDay(preview);
  for (const [choice, alerts] of [
    ['Keep trip', 4],
    ['Delete trip', 3],
  ] as const) {
    const lift = await touchAndMove(card(app, 'Office'), { right: -140 });
    await lift();
    await button(app, 'Delete').click();
    await expect(app.getByRole('dialog')).toContainText(
      'no alert for Office (10:00)'
    );
    await answer(app, choice);
    await expect.poll(() => leaveNowAlerts(preview)).toBe(alerts);
  }
  await expect(app.getByRole('status')).toContainText(
    'Deleted the trip to Office'
  );
  await expect(card(app, 'Gym')).toContainText('From School');
});

test('skipping drops one repeat and keeps the rest', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: { repeatOn: [1, 2] } });
  await preview.openTab('Queue');
  await expect(card(app, 'Office').first()).toContainText('Repeats');
  await menu(app, 'Office').click();
  await button(app, 'Skip').dblclick({ delay: 250 });
  await expect(app.getByRole('dialog')).toContainText('Skip this trip?');
  await answer(app, 'Skip trip');
  await preview.advanceMinutes(10);
  await expect(app.getByRole('heading').nth(1)).toHaveText('Tomorrow');
});

test('calendar trips say what is amiss, and why', async ({ preview, app }) => {
  await preview.start({ paid: true, settings: { calendarAutoStart: true } });
  await addAwkwardEvents(preview);
  await preview.openTab('Queue');
  await expect(card(app, 'Interview with Acme')).toContainText(
    /12 Harbour Street.*Calendar.*Important.*Conflict.*“Site visit”/
  );
  await expect(card(app, 'Lunch')).toContainText(
    /Check the address.*wasn't found/
  );
  await expect(card(app, 'Fair')).toContainText(/Check the address.*town/);
  await expect(card(app, 'Conference')).toContainText(
    /Check the address.*5 hours/
  );

  await preview.phone(({ store }) => store.setOwned(null));
  await expect(card(app, 'Interview with Acme')).not.toContainText(
    /Important|Conflict/
  );
});

test('offline, a trip says what it is waiting for', async ({
  preview,
  app,
}) => {
  await preview.start({ trip: true, settings: { calendarAutoStart: true } });
  await preview.phone(phone => phone.setAirplaneMode(true));
  await preview.addTrip({ to: 'Gym', inMin: 300 });
  await preview.phone(({ calendar }) => calendar.add());
  await preview.advanceMinutes(3);
  await preview.openTab('Queue');
  await expect(card(app, 'Office')).toContainText(
    'Offline · Last updated 08:00'
  );
  await expect(card(app, 'Dentist')).toContainText('Looking up the address');
  await expect(card(app, 'Gym')).toContainText(/No travel time.*connection/);
});

test('a queue of hundreds draws a few screenfuls', async ({ preview, app }) => {
  await preview.start();
  const queued = await preview.phone(async phone => {
    for (let stop = 0; stop < 25; stop++) {
      await phone.user.addTrip({
        to: `Stop ${stop}`,
        inMin: 60 + 30 * stop,
        repeatOn: [0, 1, 2, 3, 4, 5, 6],
      });
    }
    return phone.view.queue.length;
  });
  expect(queued).toBeGreaterThan(200);
  await preview.openTab('Queue');
  await expect(menu(app, 'Stop 12')).toBeAttached();
  expect(await button(app, /^Options for/).count()).toBeLessThan(40);
});

test('a second meeting at one place shows no journey, and its map says why', async ({
  preview,
  app,
}) => {
  await preview.start({ settings: { calendarAutoStart: true } });
  await preview.phone(({ calendar, now }) => {
    const location = '12 Harbour Street';
    calendar.add({ title: 'Review', location, startsAt: now + 2 * 3_600_000 });
    calendar.add({ title: 'Debrief', location, startsAt: now + 3 * 3_600_000 });
  });
  await preview.openTab('Queue');
  await expect(card(app, 'Debrief')).toContainText('No extra trip');
  await expect(card(app, 'Debrief')).not.toContainText(/Leave|From|drive/);
  await card(app, 'Debrief').click();
  await expect(app.getByText('Confirm to count down anyway')).toBeInViewport();
});

test('a swipe that is given up does not open the trip', async ({
  preview,
  app,
  page,
}) => {
  await preview.start({ trip: true });
  await preview.openTab('Queue');
  await app.getByText('Delete').waitFor({ state: 'attached' });
  const { y } = (await card(app, 'Office').boundingBox())!;
  await page.mouse.move(250, y + 30);
  await page.mouse.down();
  await page.mouse.move(200, y + 30, { steps: 10 });
  await page.mouse.move(250, y + 30, { steps: 10 });
  await page.mouse.up();

  await card(app, 'Office').click();
  await expect(button(app, 'Confirm')).toBeVisible();
});
