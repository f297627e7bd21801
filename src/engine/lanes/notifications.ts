// Brings the OS's booked notifications into line with the plan. The OS is asked
// what it holds, because the app may have died between saving and booking.

import isEqual from 'fast-deep-equal';
import { OVERDUE, TOO_LATE_TO_MOVE } from '../../domain/alerts/bookings';
import { plannedAlerts } from '../../domain/plan/alerts';
import type { PlannedAlert } from '../../domain/plan/types';
import { patched } from '../../domain/state';
import type { Core } from '../core';
import { createLane, type Lane } from './lane';

interface Notifications {
  lane: Lane;
  /** iOS books by wall-clock time, so a new zone needs everything booked again. */
  rebookAll(): void;
}

export function createNotifications(core: Core): Notifications {
  const { clock, notifications } = core.services;
  const booked = new Map<string, PlannedAlert>();
  let settledOn: unknown = null;

  /** When to book the alert for, or null if the OS has it right or has fired it. */
  function bookingTime(alert: PlannedAlert, pendingAt?: number): number | null {
    const now = clock.now();
    if (!alert.due && alert.at - now > TOO_LATE_TO_MOVE) {
      const isHeld =
        pendingAt !== undefined && isEqual(booked.get(alert.id), alert);
      return isHeld ? null : alert.at;
    }
    const isOwed =
      pendingAt === undefined
        ? !booked.has(alert.id) && !core.state().handedOver.includes(alert.id)
        : pendingAt - now > TOO_LATE_TO_MOVE || now - pendingAt >= OVERDUE;
    if (!isOwed) return null;
    return alert.due ? now : alert.at;
  }

  async function sync(): Promise<void> {
    const isAllowed = core.state().permissions.notifications === 'granted';
    const wanted = plannedAlerts(core.state(), core.situation());
    const outline = [
      isAllowed,
      wanted.map(alert => (alert.due ? alert.id : alert)),
    ];
    if (isEqual(outline, settledOn)) return;
    settledOn = null;

    const pending = new Map(
      (await notifications.pending()).map(({ id, at }) => [id, at])
    );
    const delivered = new Set(await notifications.delivered());
    const ids = new Set(wanted.map(alert => alert.id));
    const unwanted = [...pending.keys(), ...delivered].filter(
      id => !ids.has(id)
    );
    booked.forEach((_, id) => ids.has(id) || booked.delete(id));

    // Cancelling first makes room under iOS's limit.
    const cancelled = await Promise.allSettled(
      unwanted.map(id => notifications.cancel(id))
    );
    const scheduled = await Promise.allSettled(
      wanted.map(async alert => {
        const { id, kind, title, body } = alert;
        const at = delivered.has(id)
          ? null
          : bookingTime(alert, pending.get(id));
        if (at === null) return;
        await notifications.schedule(id, at, kind, { title, body });
        booked.set(id, alert);
      })
    );

    const hasFailed = [...cancelled, ...scheduled].some(
      ({ status }) => status === 'rejected'
    );
    const isAwaitingOs = wanted.some(({ id, due }) => due && pending.has(id));
    if (!hasFailed && !isAwaitingOs) settledOn = outline;
    core.report({ alertsUnbooked: hasFailed && isAllowed });

    const known = new Set(core.state().handedOver);
    const handedOver = [...ids].filter(
      id =>
        known.has(id) || booked.has(id) || pending.has(id) || delivered.has(id)
    );
    if (
      handedOver.length !== known.size ||
      handedOver.some(id => !known.has(id))
    ) {
      await core.observe(state => patched(state, { handedOver }));
    }
  }

  return {
    lane: createLane(clock, () =>
      sync().catch(() => core.report({ alertsUnbooked: true }))
    ),
    rebookAll() {
      booked.clear();
      settledOn = null;
    },
  };
}
