// Queue, Places, Settings and their pages, filled with awkward text: each passes
// axe and fits the width, on a large light phone and a small dark one.

import { test } from '../support/preview';
import { expectSound } from './expectSound';
import { addAwkwardEvents, answer, button } from './listSteps';

const LONG_NAME =
  'Donaudampfschifffahrtsgesellschaft 東京国際フォーラム مستشفى';

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 320, 568],
] as const) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test.beforeEach(({ preview }) =>
      preview.start({
        paid: true,
        uses24Hour: false,
        trip: { to: LONG_NAME, repeatOn: [1] },
        settings: {
          calendarAutoStart: true,
          quietStart: '22:00',
          quietEnd: '22:00',
          meetingKeywords: [LONG_NAME, 'interview'],
        },
      })
    );

    test('the queue and a repeating trip', async ({ preview, app }) => {
      await preview.openTab('Queue');
      await button(app, /Mon · Arrive by/).click();
      await expectSound(preview);
      await button(app, 'Back').click();
      await addAwkwardEvents(preview);
      await expectSound(preview);
      await button(app, /^Options for/)
        .first()
        .click();
      await expectSound(preview);
      await answer(app, 'Cancel');
    });

    test('places and their editor', async ({ preview, app }) => {
      await preview.openTab('Places');
      await expectSound(preview);
      await button(app, /^Donau/).click();
      await app.getByRole('switch', { name: 'Weekday buffers' }).click();
      await button(app, 'Increase Wednesday').click();
      await expectSound(preview);
    });

    test('settings and its pages', async ({ preview, app }) => {
      await preview.openTab('Settings');
      await expectSound(preview);
      for (const row of [
        /^Calendars/,
        /^Important/,
        /^Privacy/,
        /^Developer/,
      ]) {
        await button(app, row).click();
        await expectSound(preview);
        await button(app, 'Back').click();
      }
    });
  });
}
