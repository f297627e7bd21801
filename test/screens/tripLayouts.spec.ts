// Onboarding, the editor, the map and Home, filled with awkward text: each passes
// axe, fits the width and keeps its targets large, in both sizes and appearances.

import { expect, test } from '../support/preview';
import { expectSound } from './expectSound';
import { answer, button } from './listSteps';
import { findPlace } from './tripSteps';

const LONG_NAME =
  'Llanfairpwllgwyngyllgogerychwyrndrobwll 東京国際フォーラム مستشفى';

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 320, 568],
] as const) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('onboarding, and Home with every banner', async ({ preview, app }) => {
      await preview.start({ onboarded: false });
      for (let card = 0; card < 4; card++) {
        await button(app, 'Not now').waitFor();
        await expectSound(preview);
        await button(app, 'Not now').click();
      }
      await button(app, 'No trip — add one').waitFor();
      await expectSound(preview);

      await preview.addTrip({
        origin: { name: LONG_NAME, address: '', lat: 51.5, lon: -0.1 },
      });
      await expect(app.getByTestId('countdown')).toBeInViewport({ ratio: 1 });
      await expectSound(preview);
    });

    test('from the editor to being on the way', async ({ preview, app }) => {
      await preview.start({ paid: true, uses24Hour: false, history: 1 });
      await preview.phone(({ weather }) => weather.set('snow'));
      await button(app, 'Add trip').click();
      await expectSound(preview);
      await findPlace(app, 'Destination', LONG_NAME);
      await button(app, 'Increase Buffer').click();
      await app.getByRole('switch').click();
      await expectSound(preview);

      for (const name of ['Save', /^Show more/, 'Confirm', 'End trip']) {
        await button(app, name).click();
        await expectSound(preview);
      }
      await answer(app, "I've left");
      await expectSound(preview);
    });
  });
}
