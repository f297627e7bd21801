// Booked notifications, which fire on time whether or not the app is alive.

import type { PermissionStatus } from '../../../src/domain/permissions';
import type { AlertText } from '../../../src/domain/plan/types';
import type { AlertKind } from '../../../src/domain/records/trip';
import type {
  NotificationService,
  PendingAlert,
} from '../../../src/services/notifications/types';
import type { Alert } from '../log';
import type { System } from '../system/types';
import type { Timed } from '../types';

const MAX_PENDING = 64;

function without(alerts: Alert[], id: string): Alert[] {
  return alerts.filter(alert => alert.id !== id);
}

export class FakeNotifications implements NotificationService, Timed {
  /** Soonest first. Any past the limit are dropped without a word, as iOS does. */
  booked: Alert[] = [];
  /** Fired and not dismissed, oldest first. */
  shown: Alert[] = [];
  readonly #system: System;

  constructor(system: System) {
    this.#system = system;
  }

  async schedule(
    id: string,
    at: number,
    kind: AlertKind,
    { title, body }: AlertText
  ): Promise<void> {
    const alert = { id, at, kind, title, body };
    if (at <= this.#system.clock.now()) return this.#fire(alert);
    this.booked = [...without(this.booked, id), alert]
      .sort((a, b) => a.at - b.at)
      .slice(0, MAX_PENDING);
  }

  async cancel(id: string): Promise<void> {
    this.booked = without(this.booked, id);
    this.dismiss(id);
  }

  async permission(): Promise<PermissionStatus> {
    return this.#system.permissions.statuses.notifications;
  }

  async pending(): Promise<PendingAlert[]> {
    return this.booked.map(({ id, at }) => ({ id, at }));
  }

  async delivered(): Promise<string[]> {
    return this.shown.map(({ id }) => id);
  }

  dismiss(id: string): void {
    this.shown = without(this.shown, id);
  }

  nextDueAt(): number {
    return this.booked[0]?.at ?? Infinity;
  }

  runDue(): void {
    if (this.booked[0]) this.#fire(this.booked[0]);
  }

  #fire(alert: Alert): void {
    const { clock, log, permissions } = this.#system;
    this.booked = without(this.booked, alert.id);
    if (!permissions.allows('notifications')) return;
    const fired = { ...alert, at: clock.now() };
    this.shown = [...without(this.shown, alert.id), fired];
    log.alerts.push(fired);
  }
}
