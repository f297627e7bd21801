// The Playwright fixtures. `preview` starts and drives the virtual phone, whose
// clock stands at Monday 12 April 2027, 08:00 in London; `app` finds things on
// the app's screen. A console error or an outside request fails the test.

import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { PhoneOptions } from '../../dev/phone/types';
import type { TripOptions } from '../../dev/phone/user';
import type { VirtualPhone } from '../../dev/phone/virtualPhone';
import type { Settings } from '../../src/domain/records/settings';
import { MINUTE } from '../../src/domain/time';

interface Start extends Omit<PhoneOptions, 'services' | 'saved'> {
  /** False starts as a first launch, with no permission asked for yet. */
  onboarded?: boolean;
  settings?: Partial<Settings>;
  /** True is a 20-minute drive to Office, arriving in an hour. */
  trip?: TripOptions | true;
  /** How many sample trips the history holds. */
  history?: number;
}

export class Preview {
  readonly page: Page;
  readonly app: Locator;
  readonly panel: Locator;

  constructor(page: Page) {
    this.page = page;
    this.app = page.locator('#app');
    this.panel = page.getByRole('complementary', { name: 'Controls' });
  }

  async start({
    onboarded = true,
    settings,
    trip,
    history,
    ...options
  }: Start = {}) {
    await this.page.addInitScript(
      given => {
        window.phoneOptions = given;
      },
      onboarded ? { permissions: {}, ...options } : options
    );
    await this.page.goto('/');
    await this.phone(() => {});
    if (onboarded) {
      await this.phone((phone, given) => phone.user.onboard(given), settings);
    }
    if (history) {
      await this.phone(
        (phone, count) => phone.user.addSampleHistory(count),
        history
      );
    }
    if (trip) await this.addTrip(trip === true ? {} : trip);
  }

  /** Runs in the page, so it sees only its arguments. The app then catches up. */
  async phone<Result, Argument = undefined>(
    action: (
      phone: VirtualPhone,
      argument: Argument
    ) => Result | Promise<Result>,
    argument?: Argument
  ): Promise<Result> {
    const handle = await this.page.waitForFunction(() => window.phone);
    const result = await handle.evaluate(
      action as (phone: VirtualPhone, argument: unknown) => Result,
      argument
    );
    await handle.evaluate(phone => phone.settle());
    return result;
  }

  /** Returns the trip's id. */
  addTrip(options: TripOptions = {}) {
    return this.phone((phone, given) => phone.user.addTrip(given), options);
  }

  advanceMinutes(minutes: number) {
    return this.phone((phone, ms) => phone.advance(ms), minutes * MINUTE);
  }

  openTab(name: 'Home' | 'Queue' | 'History' | 'Places' | 'Settings') {
    return this.app.getByRole('tab', { name }).click();
  }

  /** Checks the app's screen against WCAG 2.2 AA, once it has stopped fading in. */
  async expectAccessible(within = '#app') {
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page: this.page })
        .include(within)
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
      );
      expect(faults).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}

export const test = base.extend<{ preview: Preview; app: Locator }>({
  page: async ({ page, baseURL }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') faults.push(message.text());
    });
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL!)) {
        faults.push(`A request left the preview for ${new URL(url).host}.`);
      }
    });
    await provide(page);
    expect(faults, 'faults in the browser').toEqual([]);
  },
  preview: ({ page }, provide) => provide(new Preview(page)),
  app: ({ preview }, provide) => provide(preview.app),
});

export { expect };
