// Settings and permissions.

import type { DeviceCalendar } from '../../domain/calendar/types';
import type { PermissionName } from '../../domain/permissions';
import { settingsSchema, type Settings } from '../../domain/records/settings';
import { patched } from '../../domain/state';
import { SECOND } from '../../domain/time';
import type { Core } from '../core';
import type { Lanes } from '../lanes/createLanes';
import type { SettingsCommands } from '../types';
import { checked, orRefuse } from './guards';

/** Time enough to lock the phone. */
const TEST_ALERT_DELAY = 5 * SECOND;

export function settingsCommands(core: Core, lanes: Lanes): SettingsCommands {
  const { calendar, icon, permissions } = core.services;

  function listCalendars(): Promise<DeviceCalendar[]> {
    return orRefuse(calendar.calendars(), 'Your calendars could not be read.');
  }

  async function firstCalendars(wanted: Settings): Promise<Partial<Settings>> {
    if (!wanted.calendarAutoStart || wanted.calendarIds !== null) return {};
    return { calendarIds: (await listCalendars()).map(({ id }) => id) };
  }

  function chooseIcon({ iconVariant, palette }: Settings): Promise<void> {
    return orRefuse(
      icon.choose(iconVariant, palette),
      'The phone would not change the icon.'
    );
  }

  async function changeSettings(change: Partial<Settings>): Promise<void> {
    const wanted = checked(settingsSchema, {
      ...core.state().settings,
      ...change,
    });
    const calendars = await firstCalendars(wanted);
    const changesIcon = 'iconVariant' in change || 'palette' in change;
    if (changesIcon) await chooseIcon(wanted);
    try {
      await core.command(state => {
        const merged = { ...state.settings, ...change, ...calendars };
        return patched(state, { settings: checked(settingsSchema, merged) });
      });
    } catch (error) {
      if (changesIcon) await chooseIcon(core.state().settings);
      throw error;
    }
  }

  async function askPermission(name: PermissionName): Promise<void> {
    if (core.state().permissions[name] !== 'askable') return;
    await orRefuse(
      permissions.request(name),
      'The phone did not show its prompt.'
    );
    await lanes.permissions.run();
  }

  return {
    changeSettings,
    askPermission,
    listCalendars,

    fixPermission: name =>
      core.state().permissions[name] === 'askable'
        ? askPermission(name)
        : orRefuse(
            permissions.openSettings(name),
            'The phone’s settings could not be opened.'
          ),

    sendTestAlert: () =>
      core.command((state, { now }) => ({
        ...state,
        testAlertAt: now + TEST_ALERT_DELAY,
      })),
  };
}
