// The real adapter for every service. Call it once, as the bundle loads: it also
// registers the tasks that the operating system runs with no screen.

import { KEYS } from '../config/keys';
import { createPhoneBridge } from './bridge/phoneBridge';
import { createPhoneCalendar } from './calendar/phoneCalendar';
import { createPhoneClock } from './clock/phoneClock';
import { createPhoneDevice } from './device/phoneDevice';
import { createPhoneEntitlements } from './entitlements/phoneEntitlements';
import { createPhoneIcon } from './icon/phoneIcon';
import { createPhoneLifecycle } from './lifecycle/phoneLifecycle';
import { createPhoneLocation } from './location/phoneLocation';
import { createPhoneNotifications } from './notifications/phoneNotifications';
import { createPhonePermissions } from './permissions/phonePermissions';
import { createTomTomRouting } from './routing/tomTom';
import { createPhoneShare } from './share/phoneShare';
import { createPhoneStorage } from './storage/phoneStorage';
import type { Services } from './types';
import { createOpenMeteoWeather } from './weather/openMeteo';

export function createPhoneServices(): Services {
  const clock = createPhoneClock();
  return {
    bridge: createPhoneBridge(),
    calendar: createPhoneCalendar(),
    clock,
    device: createPhoneDevice(),
    entitlements: createPhoneEntitlements(),
    icon: createPhoneIcon(),
    lifecycle: createPhoneLifecycle(),
    location: createPhoneLocation(),
    notifications: createPhoneNotifications(),
    permissions: createPhonePermissions(),
    routing: createTomTomRouting({ apiKey: KEYS.tomTom, now: clock.now }),
    share: createPhoneShare(),
    storage: createPhoneStorage(),
    weather: createOpenMeteoWeather({ apiKey: KEYS.openMeteo }),
  };
}
