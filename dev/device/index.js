// A phone entry that needs no keys and no store account: every drive takes 20
// minutes, it always rains, and a purchase succeeds and lasts until a relaunch.

import { createPhoneServices } from '../../src/services/createPhoneServices';
import { startOnPhone } from '../../src/startOnPhone';
import { FakeRouting } from '../phone/standIns/fakeRouting';
import { FakeStore } from '../phone/standIns/fakeStore';
import { FakeWeather } from '../phone/standIns/fakeWeather';

const services = createPhoneServices();
const weather = new FakeWeather();
weather.set('rain');

startOnPhone({
  ...services,
  routing: new FakeRouting(services.clock),
  weather,
  entitlements: new FakeStore(),
});
