// What a user would do through the screens, done through the engine's commands.

import type { TripDraft } from '../../src/domain/draft';
import { spotOf, type Spot } from '../../src/domain/geo';
import type { PlaceForm } from '../../src/domain/records/place';
import type { Settings } from '../../src/domain/records/settings';
import { MINUTE } from '../../src/domain/time';
import { samplePlace, samplePlaces } from '../samples/samplePlaces';
import { sampleResults, type SampleOptions } from '../samples/sampleResults';
import type { VirtualPhone } from './virtualPhone';
import { HOME, placeFor } from './world/town';

export interface TripOptions extends Partial<Omit<TripDraft, 'destination'>> {
  /** A saved place's name, any search text, or an exact spot. "Office" unless set. */
  to?: string | Spot;
  /** Minutes until arrival, when `arriveBy` is not given. 60 unless set. */
  inMin?: number;
  routeIndex?: number;
}

export class User {
  readonly #phone: VirtualPhone;

  constructor(phone: VirtualPhone) {
    this.#phone = phone;
  }

  /** Opens the app and gets past its first screens. */
  async onboard(settings: Partial<Settings> = {}): Promise<void> {
    await this.#phone.open();
    await this.#phone.engine.changeSettings({ onboarded: true, ...settings });
    await this.#phone.settle();
  }

  /** Previews and confirms a trip, or edits the one with that id. Returns the id. */
  async addTrip(options: TripOptions = {}): Promise<string> {
    const { to = 'Office', inMin = 60, routeIndex = 0, ...fields } = options;
    const { engine, now, routing, view } = this.#phone;
    const name = typeof to === 'string' ? to : to.name;
    const saved = view.places.find(place => place.name === name);
    const spot =
      typeof to === 'string'
        ? (saved ?? placeFor(to, routing.centre ?? HOME))
        : to;
    const draft: TripDraft = {
      id: engine.newId(),
      destination: { ...spotOf(spot), placeId: saved?.id ?? null },
      origin: null,
      arriveBy: now + inMin * MINUTE,
      mode: 'drive',
      bufferOverrideMin: null,
      repeatOn: null,
      ...fields,
    };
    const preview = await engine.previewTrip(draft);
    const choice = preview.failure ? null : { routeIndex };
    await engine.confirmTrip(draft, preview, choice);
    await this.#phone.settle();
    return draft.id;
  }

  async addPlace(
    name: string,
    fields: Partial<PlaceForm> = {}
  ): Promise<PlaceForm> {
    const { engine, routing } = this.#phone;
    const place = { ...samplePlace(name, routing.centre ?? HOME), ...fields };
    await engine.savePlace(place);
    return place;
  }

  /** Adds the sample places, and finished trips to them. */
  async addSampleHistory(
    count: number,
    options: SampleOptions = {}
  ): Promise<void> {
    const { clock, engine, now, routing, view } = this.#phone;
    const places = (options.places ?? samplePlaces(routing.centre ?? HOME)).map(
      place => view.places.find(({ name }) => name === place.name) ?? place
    );
    for (const place of places) {
      const isSaved = view.places.some(({ id }) => id === place.id);
      if (!isSaved) await engine.savePlace(place);
    }
    const sample = { now, zone: clock.zone(), ...options, places };
    for (const result of sampleResults(count, sample)) {
      await engine.restoreResult(result);
    }
    await this.#phone.settle();
  }
}
