// Checks that a screen passes axe, fits its width and keeps its targets large.

import { expect, type Preview } from '../support/preview';

export async function expectSound(preview: Preview) {
  await preview.expectAccessible();
  const faults = await preview.app.evaluate(app => {
    const whose = (selector: string, isWrong: (box: DOMRect) => boolean) =>
      [...app.querySelectorAll(selector)]
        .filter(
          node =>
            node.checkVisibility() && isWrong(node.getBoundingClientRect())
        )
        .map(node => node.outerHTML);
    return [
      ...whose(
        '[dir="auto"], input',
        box => box.left < 0 || box.right > innerWidth
      ),
      ...whose(
        'button, [role="radio"], [role="checkbox"], [role="link"]',
        box => Math.round(Math.min(box.width, box.height)) < 44
      ),
    ];
  });
  expect(faults).toEqual([]);
}
