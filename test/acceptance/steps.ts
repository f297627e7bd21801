// What a person does in the preview, on the app's screens and on the panel.

import { expect, test as base, type Preview } from '../support/preview';

class Steps {
  readonly app;
  readonly panel;
  /** Home's big number. */
  readonly countdown;
  readonly lockScreen;
  readonly booked;
  readonly fired;
  readonly #preview;

  constructor(preview: Preview) {
    this.#preview = preview;
    this.app = preview.app;
    this.panel = preview.panel;
    this.countdown = this.app.getByRole('timer');
    this.lockScreen = this.surface('Lock screen')
      .getByLabel('Live countdown')
      .getByRole('timer');
    this.booked = this.panel.getByLabel('Booked').getByRole('listitem');
    this.fired = this.panel.getByLabel('Fired').getByRole('listitem');
  }

  surface(name: string) {
    return this.#preview.page.getByRole('region', { name });
  }

  sees(text: string | RegExp) {
    const shown = this.app.getByText(text).filter({ visible: true });
    return expect(shown.first()).toBeVisible();
  }

  button(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  async switchOn(name: string) {
    await this.#preview.openTab('Settings');
    await this.app.getByRole('switch', { name }).click();
    await expect(this.app.getByRole('switch', { name })).toBeChecked();
  }

  /** Goes from Home as far as the map. A saved place is offered first. */
  async planTrip(place: string, time: string, date?: string) {
    await this.#preview.openTab('Home');
    await this.tap('Add trip');
    await this.app.getByRole('textbox', { name: 'Destination' }).fill(place);
    await this.button(new RegExp(`^${place}`))
      .first()
      .click();
    if (date) await this.app.getByLabel('Arrival date').fill(date);
    await this.app.getByLabel('Arrival time').fill(time);
    await this.tap('Save');
  }

  async addTrip(place: string, time: string, date?: string) {
    await this.planTrip(place, time, date);
    await this.tap('Confirm');
    await expect(this.button('Confirm')).toBeHidden();
  }

  /** Unfolds a section of the panel. */
  unfold(title: string) {
    return this.panel.locator('summary', { hasText: title }).click();
  }

  /** Presses one of the panel's buttons. */
  async press(name: string, times = 1) {
    for (let count = 0; count < times; count++) {
      await this.panel.getByRole('button', { name, exact: true }).click();
      await this.#preview.advanceMinutes(0);
    }
  }

  async passMinutes(minutes: number) {
    await this.press('+10 min', Math.floor(minutes / 10));
    await this.press('+1 min', minutes % 10);
  }
}

export const test = base.extend<{ user: Steps }>({
  viewport: { width: 1280, height: 900 },
  user: ({ preview }, provide) => provide(new Steps(preview)),
});

export { expect };
