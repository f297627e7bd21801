// The paid tier. It is 08:00 on a Monday, and a first visit adds 5 min of buffer.

import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, test } from './steps';

const SAGE = 'rgb(71, 114, 90)';
const AMBER = 'rgb(154, 91, 0)';

test('check 4: quiet hours mute the reminders, and leave-now still fires', async ({
  preview,
  user,
}) => {
  await preview.start({ paid: true });
  await user.switchOn('Quiet hours');
  await user.app.getByLabel('Quiet until').fill('10:00');
  await user.addTrip('Office', '09:05');

  await user.passMinutes(30);
  await expect(user.countdown).toHaveText('5 min');
  await expect(user.fired).toHaveCount(0);

  await user.passMinutes(10);
  await expect(user.fired).toHaveText([/08:35Leave now/]);
});

test('check 5: in calm mode, the countdown is sage at 3 min', async ({
  preview,
  user,
}) => {
  await preview.start({ paid: true });
  await user.addTrip('Office', '08:35');
  await expect(user.countdown).toHaveCSS('color', AMBER);

  await user.switchOn('Calm mode');
  await preview.openTab('Home');
  await user.passMinutes(2);
  await expect(user.countdown).toHaveText('3 min');
  await expect(user.countdown).toHaveCSS('color', SAGE);
  await expect(user.lockScreen).toHaveCSS('color', SAGE);
});

test('check 8: snow adds 10 min, and books a prep alert 3 h ahead', async ({
  preview,
  user,
}) => {
  await preview.start({ paid: true });
  await user.unfold('Weather');
  await user.panel.getByLabel('Forecast').selectOption('Snow, 90%');
  await user.addTrip('Office', '13:00');

  await user.sees('Weather +10');
  await expect(user.booked.first()).toHaveText(/^10:00.*snow/i);
  await expect(user.booked.last()).toHaveText(/^12:20Leave now/);
});

test('check 9: three Mondays 4 min early make the next one leave 4 min later', async ({
  preview,
  user,
}) => {
  test.slow();
  await preview.start({ paid: true });
  for (const [leaveAt, nextMonday] of [
    ['Leave at 08:05', '2027-04-19'],
    ['Leave at 08:10', '2027-04-26'],
    ['Leave at 08:10', '2027-05-03'],
  ] as const) {
    await user.planTrip('Office', '08:35');
    await user.sees(leaveAt);
    await user.tap('Confirm');
    await user.passMinutes(30);
    await user.press('Move 400 m at 10 m/s');
    await user.press('Arrive now');
    await user.sees('No trip — add one');

    await user.press('Back home');
    const morning = Date.parse(`${nextMonday}T08:00+01:00`);
    await preview.phone((phone, at) => phone.advanceTo(at), morning);
  }

  await user.addTrip('Office', '08:35');
  await expect(user.countdown).toHaveText('14 min');
  await user.sees('Learned −4');
  await preview.openTab('History');
  await expect(user.app.getByText('4 min early')).toHaveCount(3);
  await preview.openTab('Places');
  await user.tap(/^Office/);
  await user.sees('Monday −4 min');
});

test('check 11: five history rows export as a header and five rows of CSV', async ({
  page,
  preview,
  user,
}) => {
  await preview.start({ paid: true });
  await user.unfold('Data');
  await user.panel.getByLabel('Sample trips').fill('5');
  await user.press('Add sample history');
  await preview.openTab('History');
  await user.tap('Export');
  const download = page.waitForEvent('download');
  await user.tap('Export CSV');

  const text = await readFile(await (await download).path(), 'utf8');
  const { data, errors, meta } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
  });
  const results = await preview.phone(phone => phone.view.history.results);
  expect(errors).toEqual([]);
  expect(meta.fields?.slice(0, 6)).toEqual([
    'tripId',
    'departedAt',
    'arrivedAt',
    'deltaMin',
    'trafficMinCaught',
    'weekday',
  ]);
  expect(data).toHaveLength(5);
  expect(data).toMatchObject(
    results.map(({ tripId, deltaMin, weekday }) => ({
      tripId,
      deltaMin: String(deltaMin ?? ''),
      weekday: String(weekday),
    }))
  );
});

test('check 12: Insights shows a free user the paywall, and opens once bought', async ({
  preview,
  user,
}) => {
  const insights = user.app.getByRole('heading', {
    name: 'Insights',
    exact: true,
  });
  await preview.start({ history: 12 });
  await preview.openTab('History');
  await user.tap(/^Insights/);
  await user.sees('Unlock insights');

  await user.unfold('Store');
  await user.panel.getByLabel('Purchase').selectOption('Fails');
  await user.tap(/^Buy lifetime/);
  await expect(insights).toBeHidden();

  await user.panel.getByLabel('Purchase').selectOption('Succeeds');
  await user.tap(/^Buy lifetime/);
  await expect(insights).toBeVisible();
  await user.sees(/traffic.* caught/i);
});
