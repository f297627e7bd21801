// The phone's permissions, with a user who answers every prompt at once.

import {
  everyPermission,
  type PermissionName,
  type Permissions,
} from '../../../src/domain/permissions';
import type { PermissionService } from '../../../src/services/permissions/types';

export class FakePermissions implements PermissionService {
  statuses: Permissions;
  /** What a prompt ends in. */
  answer: 'granted' | 'blocked' = 'granted';
  prompts: PermissionName[] = [];
  /** The page of the phone's settings that the app has opened. */
  settingsPage: PermissionName | null = null;

  constructor(statuses: Partial<Permissions> = {}) {
    this.statuses = { ...everyPermission('granted'), ...statuses };
  }

  allows(name: PermissionName): boolean {
    return this.statuses[name] === 'granted';
  }

  async read(): Promise<Permissions> {
    return { ...this.statuses };
  }

  async request(name: PermissionName): Promise<void> {
    if (this.statuses[name] !== 'askable') return;
    this.prompts.push(name);
    this.statuses[name] = this.answer;
    // Precision is a switch on the location prompt.
    if (name === 'location' && this.statuses.preciseLocation === 'askable') {
      this.statuses.preciseLocation = this.answer;
    }
  }

  async openSettings(name: PermissionName): Promise<void> {
    this.settingsPage = name;
  }
}
