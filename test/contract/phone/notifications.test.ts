// The notification adapter, through the library's own validation.

import { MINUTE } from '../../../src/domain/time';
import type { NotificationService } from '../../../src/services/notifications/types';
import { boot, createAdapter, EMITTER, SYSTEMS, type System } from './platform';

const NOW = Date.UTC(2027, 0, 8, 7);
const SOON = NOW + MINUTE + 250;
const TEXT = { title: 'Leave now', body: 'B&Q <Exton> is 20 min away.' };
const ONLY_TRIGGERS = 2;

interface Posted {
  id: string;
}

function phoneOn(system: System) {
  const booked = new Map<string, { notification?: Posted; trigger?: object }>();
  const shown = new Map<string, { notification?: Posted }>();
  const native = {
    ...EMITTER,
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    createChannels: jest.fn(async () => {}),
    createTriggerNotification: async (notification: Posted, trigger: object) =>
      booked.set(notification.id, { notification, trigger }),
    displayNotification: jest.fn(async (notification: Posted) =>
      shown.set(notification.id, { notification })
    ),
    getTriggerNotifications: async () => [...booked.values()],
    getDisplayedNotifications: async () => [...shown.values()],
    cancelTriggerNotification: async (id: string) => booked.delete(id),
    cancelNotification: async (id: string) => [
      booked.delete(id),
      shown.delete(id),
    ],
    async cancelAllNotificationsWithIds([id]: [string], type: number) {
      booked.delete(id);
      if (type !== ONLY_TRIGGERS) shown.delete(id);
    },
  };
  boot(system, { NotifeeApiModule: native, RNPermissions: {} });
  const alerts = createAdapter<NotificationService>(
    'notifications/phoneNotifications'
  );
  return { alerts, native, booked, shown };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each(SYSTEMS)('on %s', system => {
  it('books for the next whole second, and reports the time as given', async () => {
    const { alerts, booked } = phoneOn(system);
    await alerts.schedule('a', SOON + MINUTE, 'leaveNow', TEXT);
    await alerts.schedule('a', SOON, 'leaveNow', TEXT);

    expect(booked.get('a')?.trigger).toMatchObject({ timestamp: SOON + 750 });
    expect(await alerts.pending()).toEqual([{ id: 'a', at: SOON }]);
    expect(await alerts.delivered()).toEqual([]);
  });

  it.each([-MINUTE, 0, 1999])(
    'shows an alert %i ms ahead at once, in place of its booking',
    async lead => {
      const { alerts } = phoneOn(system);
      await alerts.schedule('a', SOON, 'leaveNow', TEXT);
      await alerts.schedule('a', NOW + lead, 'leaveNow', TEXT);

      expect(await alerts.pending()).toEqual([]);
      expect(await alerts.delivered()).toEqual(['a']);
    }
  );

  it('does not repeat an alert that has just fired', async () => {
    const { alerts, native, booked, shown } = phoneOn(system);
    await alerts.schedule('a', SOON, 'leaveNow', TEXT);
    jest.setSystemTime(SOON + MINUTE);
    shown.set('a', booked.get('a')!);

    await alerts.schedule('a', SOON + MINUTE, 'leaveNow', TEXT);
    expect(native.displayNotification).not.toHaveBeenCalled();
  });

  it('cancels both booked and shown alerts', async () => {
    const { alerts, booked, shown } = phoneOn(system);
    await alerts.schedule('a', SOON, 'leaveNow', TEXT);
    await alerts.schedule('b', NOW, 'reminder10', { ...TEXT, body: '' });
    await alerts.cancel('a');
    await alerts.cancel('b');

    expect([...booked, ...shown]).toEqual([]);
  });

  it('leaves out what native code posted', async () => {
    const { alerts, booked, shown } = phoneOn(system);
    booked.set('paused', {});
    shown.set('countdown', { notification: { id: '1' } });

    expect(await alerts.pending()).toEqual([]);
    expect(await alerts.delivered()).toEqual([]);
  });
});

it('lets only leave-now through a Focus on iOS, and sounds on screen', async () => {
  const { alerts, booked } = phoneOn('ios');
  await alerts.schedule('a', SOON, 'leaveNow', TEXT);
  await alerts.schedule('b', SOON, 'reminder10', TEXT);

  expect(booked.get('a')?.notification).toMatchObject({
    ...TEXT,
    ios: {
      interruptionLevel: 'timeSensitive',
      sound: 'default',
      foregroundPresentationOptions: { banner: true, sound: true },
    },
  });
  expect(booked.get('b')?.notification).toMatchObject({
    ios: { interruptionLevel: 'active' },
  });
});

it('books leave-now on Android as an exact alarm, on a loud channel of its own', async () => {
  const { alerts, native, booked } = phoneOn('android');
  const { AlarmType, AndroidImportance } = jest.requireActual(
    'react-native-notify-kit'
  );
  await alerts.schedule('a', SOON, 'leaveNow', TEXT);
  await alerts.schedule('b', SOON, 'reminder10', TEXT);

  expect(native.createChannels.mock.lastCall).toMatchObject([
    [
      {
        id: 'alerts.leaveNow',
        sound: 'default',
        importance: AndroidImportance.HIGH,
      },
      { id: 'alerts.reminders' },
    ],
  ]);
  expect([...booked.values()]).toMatchObject([
    {
      notification: {
        android: {
          channelId: 'alerts.leaveNow',
          ongoing: false,
          pressAction: { launchActivity: 'default' },
        },
      },
      trigger: {
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    },
    { notification: { android: { channelId: 'alerts.reminders' } } },
  ]);
});

it('keeps Android from reading a name as HTML', async () => {
  const { alerts, shown } = phoneOn('android');
  await alerts.schedule('a', NOW, 'leaveNow', TEXT);

  expect(shown.get('a')?.notification).toMatchObject({
    body: '<span>B&#38;Q &#60;Exton&#62; is 20 min away.</span>',
  });
});
