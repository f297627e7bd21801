// Shorthand for the engine tests, which run with no screen mounted.

import { createVirtualPhone } from '../../dev/phone/virtualPhone';
import { pointFrom } from '../../dev/phone/world/geometry';
import { HOME } from '../../dev/phone/world/town';
import { metresBetween } from '../../src/domain/geo';

/** London time on Monday 12 April 2027, or so many days later. */
export const at = (time, days = 0) =>
  Date.parse(`2027-04-12T${time}+01:00`) + days * 86_400_000;

export const spot = (name, metres, bearing = 0) => ({
  name,
  address: `1 ${name} Road`,
  ...pointFrom(HOME, metres, bearing),
});

export const OFFICE = spot('Office', 12_000);
export const SCHOOL = spot('School', 3000, 90);

/** Onboarded and on screen. Android, where the background always wakes on time. */
export async function openPhone({ settings = {}, ...options } = {}) {
  const phone = createVirtualPhone({ platform: 'android', ...options });
  await phone.user.onboard(settings);
  return phone;
}

/** At 08:00, with a 20-minute drive due at 09:00: it must leave at 08:35. */
export async function phoneWithTrip(options = {}, trip = {}) {
  const phone = await openPhone(options);
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('09:00'), ...trip });
  return phone;
}

/** Every drive goes at 10 m/s, so the office is 20 minutes from home. */
export function timeByDistance(phone) {
  phone.routing.travelSecFor = ({ origin, destination }) =>
    Math.round(metresBetween(origin, destination) / 600) * 60;
}

export async function history(phone) {
  await phone.engine.loadHistory();
  return phone.view.history.results;
}

export const kindsFired = phone => phone.log.alerts.map(alert => alert.kind);

export const bookedAt = (phone, kind) =>
  phone.notifications.booked
    .filter(alert => alert.kind === kind)
    .map(alert => alert.at);

export const queueNames = phone => phone.view.queue.map(trip => trip.name);
