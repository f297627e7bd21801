// Everything outside the app. An entry point builds these and hands them in.

import type { BridgeService } from './bridge/types';
import type { CalendarService } from './calendar/types';
import type { ClockService } from './clock/types';
import type { DeviceService } from './device/types';
import type { EntitlementService } from './entitlements/types';
import type { IconService } from './icon/types';
import type { LifecycleService } from './lifecycle/types';
import type { LocationService } from './location/types';
import type { NotificationService } from './notifications/types';
import type { PermissionService } from './permissions/types';
import type { RoutingService } from './routing/types';
import type { ShareService } from './share/types';
import type { StorageService } from './storage/types';
import type { WeatherService } from './weather/types';

export interface Services {
  bridge: BridgeService;
  calendar: CalendarService;
  clock: ClockService;
  device: DeviceService;
  entitlements: EntitlementService;
  icon: IconService;
  lifecycle: LifecycleService;
  location: LocationService;
  notifications: NotificationService;
  permissions: PermissionService;
  routing: RoutingService;
  share: ShareService;
  storage: StorageService;
  weather: WeatherService;
}
