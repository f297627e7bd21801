// The preview's other controls, and the surfaces beside the phone. It is 08:00.

import { expect, test } from './steps';

test('the countdown follows a rush hour and a loaded file', async ({
  preview,
  user,
}) => {
  const load = (text: string) =>
    user.panel.getByLabel('Load a file').setInputFiles({
      name: 'commute.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  await preview.start({ trip: true });
  await user.press('Play a rush hour');
  await user.passMinutes(10);
  await expect(user.countdown).toHaveText('18 min');

  await load('time,travelSec\n08:00,600\n08:20,slow');
  await expect(user.panel.getByRole('alert')).toContainText('Line 3: “slow”');

  await load('time,travelSec\n08:00,600\n08:20,1200');
  await expect(user.panel.getByLabel('Drive time')).toHaveValue('15');
  await user.press('Refresh now');
  await expect(user.countdown).toHaveText('30 min');
});

for (const system of ['iOS', 'Android']) {
  test(`${system}: locked it follows a jam, and killed and rebooted it alerts once`, async ({
    page,
    preview,
    user,
  }) => {
    await preview.start({ trip: true });
    await user.panel.getByLabel('System').selectOption(system);
    await user.press('Lock');
    await user.panel.getByLabel('Drive time').fill('30');
    await user.passMinutes(2);
    await expect(user.lockScreen).toHaveText('23 min');

    await user.press('Kill the app');
    await user.press('Reboot');
    await user.passMinutes(30);
    await expect(user.lockScreen).toHaveText('Leave now');
    await page
      .getByRole('main')
      .getByRole('button', { name: 'Leave now' })
      .click();
    await expect(user.countdown).toHaveText('Leave now');
    await expect(user.fired.filter({ hasText: 'Leave now' })).toHaveText([
      /08:25/,
    ]);
  });
}

test('every surface shows the trip, and a tap on one opens Home', async ({
  preview,
  user,
}) => {
  await preview.start();
  await expect(user.surface('Small widget')).toContainText('No trip');
  await expect(user.surface('Spoken answer')).toContainText('no trip');

  await user.addTrip('Office', '09:00');
  for (const size of ['Small', 'Medium', 'Large', 'Queue']) {
    await expect(user.surface(`${size} widget`)).toContainText('35 min');
  }
  await expect(user.surface('Watch')).toContainText('35 min');
  await expect(user.surface('Dynamic Island')).toContainText('35m');
  await expect(user.surface('Spoken answer')).toContainText(
    'Leave for Office in 35 minutes, at 08:35.'
  );

  await preview.openTab('Places');
  await user.surface('Small widget').getByRole('button').click();
  await user.tap('Share ETA');
  await expect(user.surface('Shared message')).toContainText('08:55');
  await preview.expectAccessible('.beside');
});

test('a denied permission shows a banner that leads to the fix', async ({
  page,
  preview,
  user,
}) => {
  await preview.start({ trip: true });
  await user.unfold('Permissions');
  await user.panel.getByLabel('Notifications').selectOption('Denied');
  await user.tap(/notifications|settings/i);
  await page
    .getByRole('dialog', { name: 'Phone settings' })
    .getByRole('button', { name: 'On' })
    .click();

  await expect(user.panel.getByLabel('Notifications')).toHaveValue('granted');
  await expect(user.button(/notifications|settings/i)).toBeHidden();
});

test('the clock can run fast, and a reset goes back to a first launch', async ({
  preview,
  user,
}) => {
  await preview.start({ trip: { inMin: 27 } });
  await expect(user.countdown).toHaveText('2 min');
  await user.panel.getByLabel('Speed').selectOption('60×');
  await expect(user.countdown).toHaveText('Leave now');

  await user.unfold('Data');
  await user.panel.getByRole('button', { name: 'Reset everything' }).click();
  await user.sees('Know when to leave');
  await expect(user.fired).toHaveCount(0);
});
