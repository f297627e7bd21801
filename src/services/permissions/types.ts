// Reads and asks for the phone's permissions.

import type { PermissionName, Permissions } from '../../domain/permissions';

export interface PermissionService {
  /** Works in the background, and never prompts. */
  read(): Promise<Permissions>;
  /** Shows the system's prompt, and settles once the user has answered. */
  request(name: PermissionName): Promise<void>;
  openSettings(name: PermissionName): Promise<void>;
}
