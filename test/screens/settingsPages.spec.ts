// The pages under Settings: calendars, keywords, privacy and developer info.

import { expect, test } from '../support/preview';
import { answer, button } from './listSteps';

test.beforeEach(async ({ preview }) => {
  await preview.start({ paid: true, settings: { calendarAutoStart: true } });
  await preview.phone(({ calendar }) =>
    calendar.add({ title: 'BOARD meeting', calendarId: 'work' })
  );
  await preview.openTab('Settings');
});

test('turning a calendar off withdraws its trips', async ({ preview, app }) => {
  const queued = () => preview.phone(({ view }) => view.queue.length);
  await button(app, 'Calendars 2 chosen').click();
  await app
    .getByRole('group', { name: 'Exchange' })
    .getByRole('switch')
    .click();
  await expect.poll(queued).toBe(0);
  await app.getByRole('switch', { name: 'Personal' }).click();
  await expect(app.getByText('With no calendar chosen')).toBeVisible();
  await app.getByRole('switch', { name: 'Work' }).click();
  await expect.poll(queued).toBe(1);
  await button(app, 'Back').click();
  await expect(button(app, 'Calendars 1 chosen')).toBeVisible();
});

test('the calendar picker loads, fails and finds none', async ({
  preview,
  app,
}) => {
  await preview.phone(({ faults, calendar }) => {
    faults.fail('calendar.calendars', new Error('Busy'), {
      times: 1,
      after: 2000,
    });
    calendar.accounts = [];
  });
  await button(app, /^Calendars/).click();
  await expect(app.getByText('Reading your calendars…')).toBeVisible();
  await preview.phone(phone => phone.advance(2000));
  await button(app, 'Try again').click();
  await expect(app.getByText('No calendars')).toBeVisible();
  await preview.phone(({ calendar }) =>
    calendar.accounts.push({ id: 'new', title: 'Семья', account: '' })
  );
  await button(app, 'Look again').click();
  await expect(app.getByRole('switch', { name: 'Семья' })).not.toBeChecked();
});

test('keywords are read as typed, and mark a meeting', async ({
  preview,
  app,
}) => {
  await button(app, /^Important meetings/).click();
  const field = app.getByRole('textbox', { name: 'Keywords' });
  await expect(field).toHaveValue('interview, important');
  await field.fill('x'.repeat(101));
  await expect(app.getByRole('alert')).toContainText('100 characters');
  await expect(button(app, 'Save')).toBeDisabled();

  await field.fill(' Board   Meeting,,board meeting；面接\n');
  await button(app, 'Back').click();
  await answer(app, 'Keep editing');
  await button(app, 'Save').click();
  await preview.openTab('Queue');
  await expect(button(app, /^BOARD meeting/)).toContainText('Important');
  expect(
    await preview.phone(({ view }) => view.settings.meetingKeywords)
  ).toEqual(['Board Meeting', '面接']);
});

test('the privacy page names each recipient, and its links open', async ({
  app,
  page,
}) => {
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) =>
    opened.push(new URL(url).host)
  );
  await button(app, /^Privacy/).click();
  const about = (name: string) => app.getByRole('group', { name });
  await expect(about('TomTom')).toContainText(
    /arrival time.*search.*location text/
  );
  await expect(about('Apple Maps')).toContainText('tiles');
  await expect(about('Open-Meteo')).toContainText('90 days');
  await expect(about('Purchases')).toContainText('anonymous ID');

  for (const link of await app.getByRole('link').all()) await link.click();
  await expect
    .poll(() => opened)
    .toEqual([
      'docs.tomtom.com',
      'www.tomtom.com',
      'www.apple.com',
      'open-meteo.com',
      'creativecommons.org',
    ]);
});

test('developer info is live, and locks when access lapses', async ({
  preview,
  app,
}) => {
  await preview.addTrip();
  await preview.phone(({ faults }) => faults.fail('device', new Error('Busy')));
  await button(app, /^Developer info/).click();
  await expect(button(app, /Try again$/)).toBeVisible();
  await preview.phone(({ faults }) => faults.clear());
  await button(app, /Try again$/).click();

  const facts = (name: string) => app.getByRole('group', { name });
  await expect(facts('Build')).toContainText('Virtual phone');
  await expect(facts('Trip state')).toContainText(
    /active.*2027-04-12 09:00:00.*Last failurenone/
  );
  await expect(facts('Location')).toContainText('51.54');
  await expect(facts('Flags')).toContainText('lifetime');

  await preview.phone(({ faults }) => faults.fail('routing', 'refused'));
  await preview.phone(phone => phone.setPermission('alarms', 'blocked'));
  await preview.advanceMinutes(3);
  await expect(facts('Trip state')).toContainText('Service refused');
  await expect(facts('Permissions')).toContainText('Alarmsblocked');

  await preview.phone(({ store }) => store.setOwned(null));
  await expect(button(app, 'See Doorcue Pro')).toBeVisible();
});
