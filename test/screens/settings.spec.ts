// The controls on the Settings tab.

import { expect, test, type Preview } from '../support/preview';
import { answer, button, failNextSave, minutesField } from './listSteps';

const saved = (preview: Preview) =>
  expect.poll(() => preview.phone(({ view }) => view.settings));

async function openSettings(
  preview: Preview,
  ...start: Parameters<Preview['start']>
) {
  await preview.start(...start);
  await preview.openTab('Settings');
}

test('the default buffer is stepped or typed, and checked', async ({
  preview,
  app,
}) => {
  await openSettings(preview, { trip: true });
  await button(app, 'Increase Default buffer').click({ clickCount: 3 });
  await button(app, 'Decrease Default buffer').click();
  await saved(preview).toMatchObject({ defaultBufferMin: 7 });

  const field = minutesField(app, 'Default buffer');
  await field.clear();
  await field.pressSequentially('600');
  await field.blur();
  await expect(app.getByRole('alert')).toContainText('from 0 to 60');
  expect(await preview.phone(({ view }) => view.active)).toMatchObject({
    state: 'active',
    buffer: { base: 7 },
  });

  await field.fill('0');
  await field.press('Enter');
  await saved(preview).toMatchObject({ defaultBufferMin: 0 });
  await expect(app.getByRole('alert')).toBeHidden();
});

test('auto-start waits for calendar access, and leads to it', async ({
  preview,
  app,
}) => {
  await openSettings(preview, { permissions: { calendar: 'askable' } });
  const autoStart = app.getByRole('switch', { name: 'Calendar auto-start' });
  await expect(autoStart).toBeDisabled();
  await expect(app.getByText('Needs access to your calendar.')).toBeVisible();
  await button(app, 'Allow calendar access').click();
  await autoStart.click();
  await saved(preview).toMatchObject({ calendarAutoStart: true });
  await expect(button(app, 'Calendars 2 chosen')).toBeVisible();

  await preview.phone(phone => phone.setPermission('calendar', 'blocked'));
  await expect(autoStart).not.toBeChecked();
  await button(app, "Open the phone's settings").click();
  expect(await preview.phone(phone => phone.permissions.settingsPage)).toBe(
    'calendar'
  );
});

test('a free user sees paid rows locked, whatever is stored', async ({
  preview,
  app,
}) => {
  await openSettings(preview, {
    settings: { calmMode: true, quietStart: '21:00', quietEnd: '06:00' },
  });
  await expect(app.getByRole('switch')).toHaveCount(1);
  await expect(app.getByLabel('Quiet from')).toBeHidden();
  await preview.expectAccessible();
  for (const feature of [
    'Weather-aware buffer',
    'Important meetings',
    'Calm mode',
    'History export',
    'Developer info',
  ]) {
    await button(app, new RegExp(`^${feature}.*Pro$`)).click();
    await expect(
      app.getByText(feature).filter({ visible: true }).first()
    ).toBeVisible();
    await button(app, 'Close').click();
  }

  await button(app, /^Quiet hours/).click();
  await expect(button(app, 'Close')).toBeVisible();
  await preview.phone(({ store }) => store.setOwned('monthly'));
  await expect(app.getByLabel('Quiet from')).toHaveValue('21:00');
  await expect(app.getByText('Monthly subscription')).toBeVisible();
  await saved(preview).toMatchObject({
    quietStart: '21:00',
    quietEnd: '06:00',
  });
});

test('weather and calm mode are saved, or put back if that fails', async ({
  preview,
  app,
}) => {
  await openSettings(preview, { paid: true });
  const calm = app.getByRole('switch', { name: 'Calm mode' });
  await failNextSave(preview);
  await calm.click();
  await expect(app.getByRole('alert')).toContainText(/sav/);
  await expect(calm).not.toBeChecked();
  await button(app, 'Dismiss').click();
  await calm.click();
  await app.getByRole('switch', { name: 'Weather' }).click();
  await saved(preview).toMatchObject({ calmMode: true, weatherOn: false });
});

test('quiet hours have a start and an end', async ({ preview, app }) => {
  await openSettings(preview, { paid: true });
  await expect(
    app.getByText('The leave-now alert always sounds.')
  ).toBeVisible();
  const quiet = app.getByRole('switch', { name: 'Quiet hours' });
  await quiet.click();
  await app.getByLabel('Quiet from').fill('07:00');
  await expect(app.getByRole('alert')).toContainText('nothing is muted');
  await app.getByLabel('Quiet until').fill('09:30');
  await expect(app.getByRole('alert')).toBeHidden();
  await saved(preview).toMatchObject({
    quietStart: '07:00',
    quietEnd: '09:30',
  });
  await quiet.click();
  await saved(preview).toMatchObject({ quietStart: null, quietEnd: null });
});

test('appearance overrides the system, and returns to it', async ({
  preview,
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSettings(preview);
  const [black, white] = ['rgb(0, 0, 0)', 'rgb(255, 255, 255)'];
  for (const [name, text] of [
    ['Light', black],
    ['System', white],
    ['Light', black],
    ['Dark', white],
  ] as const) {
    await app.getByRole('radio', { name }).click();
    await expect(app.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      text
    );
  }
});

test('a test alert sounds, once notifications are on', async ({
  preview,
  app,
}) => {
  await openSettings(preview, { permissions: { notifications: 'askable' } });
  await button(app, 'Send a test alert Notifications are off.').click();
  await answer(app, 'Turn on notifications');
  await button(app, /^Send a test alert Hear/).click();
  await expect(app.getByRole('status')).toContainText('five seconds');
  await preview.phone(phone => phone.advance(5000));
  expect(await preview.phone(({ log }) => log.alerts)).toMatchObject([
    { title: 'Test alert' },
  ]);
});

test('the paid tier can be bought or restored', async ({ preview, app }) => {
  await openSettings(preview);
  await button(app, /^Get Doorcue Pro/).click();
  await button(app, 'Close').click();

  const restore = button(app, 'Restore purchases');
  for (const [store, message] of [
    [{}, 'no purchase'],
    [{ outcome: 'unreachable' }, 'reached'],
    [{ available: false }, 'unavailable on this phone'],
    [
      { available: true, outcome: 'purchased', owned: 'lifetime' },
      'is restored',
    ],
  ] as const) {
    await preview.phone(
      (phone, given) => void Object.assign(phone.store, given),
      store
    );
    await restore.click();
    await expect(app.getByText(message)).toBeVisible();
    await button(app, 'Dismiss').click();
  }
  await expect(app.getByText('Lifetime purchase')).toBeVisible();
});

test('its rows lead to their pages', async ({ preview, app }) => {
  await openSettings(preview, { paid: true });
  for (const [row, name] of [
    [/^Start address/, 'Start address'],
    [/^App icon/, 'App icon'],
    [/^History export/, 'Export'],
  ] as const) {
    await button(app, row).click();
    await expect(app.getByRole('heading').first()).toContainText(name);
    await button(app, /^(Back|Close)$/).click();
  }
});
