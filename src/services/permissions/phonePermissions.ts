// Every permission behind one service.

import {
  everyPermission,
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../domain/permissions';
import NativeAccess from '../../specs/NativeAccess';
import type { Access } from './access';
import { calendarAccess } from './calendarAccess';
import { createLocationAccess } from './locationAccess';
import { notificationAccess } from './notificationAccess';
import type { PermissionService } from './types';

/** Nobody reads a prompt and refuses it in less than this. */
const QUICKEST_ANSWER_MS = 700;

/** Without a prompt of its own, asking opens the system's page. */
function nativeAccess(
  name: PermissionName,
  prompt?: () => Promise<void>
): Access {
  const check = async (): Promise<PermissionStatus> =>
    (await NativeAccess.accessStatus(name)) as PermissionStatus;
  return {
    check,
    async request() {
      await prompt?.();
      const status = await check();
      return status === 'askable' && !prompt ? 'blocked' : status;
    },
    openSettings: () => NativeAccess.openAccessSettings(name),
  };
}

export function createPhonePermissions(): PermissionService {
  const access: Record<PermissionName, Access> = {
    ...createLocationAccess(),
    notifications: notificationAccess,
    calendar: calendarAccess,
    alarms: nativeAccess('alarms', () => NativeAccess.requestAlarms()),
    lockScreen: nativeAccess('lockScreen'),
    backgroundRefresh: nativeAccess('backgroundRefresh'),
  };
  const lastRead = everyPermission('askable');
  const refusedForGood = new Set<PermissionName>();

  async function reread(name: PermissionName): Promise<void> {
    const status = await access[name].check();
    if (status === 'granted') refusedForGood.delete(name);
    lastRead[name] = refusedForGood.has(name) ? 'blocked' : status;
  }

  return {
    async read() {
      // A check that fails keeps its last answer.
      await Promise.allSettled(PERMISSION_NAMES.map(reread));
      return { ...lastRead };
    },
    async request(name) {
      const askedAt = Date.now();
      if ((await access[name].request()) !== 'blocked') return;
      refusedForGood.add(name);
      // Neither system says whether it showed a prompt. If it refused by
      // itself, only its settings can give the user what they tapped for.
      if (Date.now() - askedAt < QUICKEST_ANSWER_MS) {
        await access[name].openSettings();
      }
    },
    openSettings: name => access[name].openSettings(),
  };
}
