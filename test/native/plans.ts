// The plans that the native tests decode and draw. Each is what the real engine
// last handed to the bridge of a virtual phone.

import type { PhoneOptions } from '../../dev/phone/types';
import {
  createVirtualPhone,
  type VirtualPhone,
} from '../../dev/phone/virtualPhone';
import { HOUR, MINUTE } from '../../src/domain/time';

interface Scenario extends PhoneOptions {
  play(phone: VirtualPhone): Promise<unknown>;
}

const SCENARIOS: Record<string, Scenario> = {
  'no trip': { play: phone => phone.settle() },
  'one trip': { play: ({ user }) => user.addTrip() },
  calm: {
    paid: true,
    async play({ engine, user }) {
      await engine.changeSettings({ calmMode: true, customHex: '#FFD60A' });
      await user.addTrip();
    },
  },
  'a day of trips': {
    paid: true,
    async play({ now, user }) {
      const cafe = await user.addPlace(`Café "東京" ${'🚗'.repeat(20)}`);
      await user.addTrip();
      await user.addTrip({
        to: cafe.name,
        mode: 'walk',
        arriveBy: now + 6 * HOUR + 0.5,
      });
      await user.addTrip({ to: 'Gym', arriveBy: now + 26 * HOUR });
    },
  },
  'a later trip': { play: ({ user }) => user.addTrip({ inMin: 10 * 60 }) },
  'typed minutes': {
    async play(phone) {
      await phone.setAirplaneMode(true);
      await phone.engine.typeTravelMinutes(await phone.user.addTrip(), 25);
    },
  },
  'time to leave': {
    async play(phone) {
      await phone.user.addTrip();
      await phone.advance(36 * MINUTE);
    },
  },
  'under way': {
    play: async ({ engine, user }) => engine.markLeft(await user.addTrip()),
  },
};

export async function namedPlans() {
  const plans = [];
  for (const [name, { play, ...options }] of Object.entries(SCENARIOS)) {
    const phone = createVirtualPhone(options);
    await phone.user.onboard();
    await play(phone);
    await phone.settle();
    const { plan } = phone.bridge;
    if (!plan) throw new Error(`The engine made no plan for "${name}".`);
    plans.push({ name, madeAt: phone.now, plan });
    phone.kill();
  }
  return plans;
}
