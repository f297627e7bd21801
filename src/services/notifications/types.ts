// Alerts, booked ahead so that the operating system fires them.

import type { PermissionStatus } from '../../domain/permissions';
import type { AlertText } from '../../domain/plan/types';
import type { AlertKind } from '../../domain/records/trip';

export interface PendingAlert {
  id: string;
  at: number;
}

export interface NotificationService {
  /** Replaces any booking with that id. A time that has come shows at once. */
  schedule(
    id: string,
    at: number,
    kind: AlertKind,
    text: AlertText
  ): Promise<void>;
  /** Drops the booking, and takes the notification off the screen. */
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  pending(): Promise<PendingAlert[]>;
  /** Ids of our alerts that have fired and have not been dismissed. */
  delivered(): Promise<string[]>;
}
