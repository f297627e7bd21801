/** @jest-environment node */
// The real engine on the real adapters: a vendor's failure never costs the
// countdown or its alert.

import { createVirtualPhone } from '../../../dev/phone/virtualPhone';
import { MINUTE } from '../../../src/domain/time';
import { createTomTomRouting } from '../../../src/services/routing/tomTom';
import { createOpenMeteoWeather } from '../../../src/services/weather/openMeteo';
import { at, bookedAt, phoneWithTrip } from '../../engine/setUp';
import { route, ROUTE_FAULTS, routes } from './tomTomFixtures';
import {
  after,
  fakeTheDeadline,
  hangUp,
  json,
  raw,
  serveVendor,
} from './vendorServer';

const vendor = serveVendor();

beforeEach(fakeTheDeadline);

describe('traffic', () => {
  const takes = (minutes: number) =>
    routes(route(minutes * 60, at('08:55') - minutes * MINUTE));

  it.each(ROUTE_FAULTS)(
    'keeps the last estimate through %s, reports %s, then recovers',
    async (_fault, failure, answer) => {
      const phone = createVirtualPhone({ now: at('08:00') });
      phone.use({
        routing: createTomTomRouting({
          apiKey: 'key',
          now: () => phone.now,
          baseUrl: vendor.url,
        }),
      });
      vendor.answer(takes(20));
      await phone.user.onboard();
      await phone.user.addTrip({ arriveBy: at('09:00') });

      vendor.answer(answer);
      await phone.advance(2 * MINUTE);
      expect(phone.view.active).toMatchObject({
        failure,
        leaveAt: at('08:35'),
        estimate: { travelSec: 1200, fetchedAt: at('08:00') },
      });
      expect(phone.view.active?.staleAt).toBeLessThanOrEqual(phone.now);
      expect(bookedAt(phone, 'leaveNow')).toEqual([at('08:35')]);

      vendor.answer(takes(28));
      await phone.advance(2 * MINUTE);
      expect(phone.view.active).toMatchObject({
        failure: null,
        leaveAt: at('08:27'),
      });
      expect(bookedAt(phone, 'leaveNow')).toEqual([at('08:27')]);
    }
  );
});

describe('weather', () => {
  const forecast = (code: number | null) =>
    json({
      hourly: {
        time: [at('09:00') / 1000],
        weather_code: [code],
        precipitation_probability: [90],
        temperature_2m: [-2],
      },
    });
  const paidPhone = () =>
    phoneWithTrip({
      paid: true,
      services: { weather: createOpenMeteoWeather({ baseUrl: vendor.url }) },
    });

  it.each([
    ['a null', forecast(null)],
    ['a malformed reply', raw(200, 'nan')],
    ['a rate limit', raw(429, '')],
    ['a dropped connection', hangUp],
    ['no reply in 8 seconds', after(8000)],
  ])('adds nothing for %s, unless snow is cached', async (_fault, answer) => {
    vendor.answer(answer);
    const phone = await paidPhone();
    expect(phone.view.active).toMatchObject({
      failure: null,
      buffer: { base: 5, firstTime: 5, weather: 0 },
      leaveAt: at('08:30'),
    });

    for (const next of [forecast(73), answer]) {
      vendor.answer(next);
      await phone.engine.refresh();
      await phone.settle();
      expect(phone.view.active).toMatchObject({
        buffer: { weather: 10 },
        leaveAt: at('08:20'),
      });
    }
    expect(vendor.requests).toHaveLength(3);
  });
});
