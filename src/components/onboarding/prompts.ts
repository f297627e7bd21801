// What onboarding says before each of the system's permission prompts.

import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import type { PermissionStep } from '../../helpers/onboardingSteps';
import type { Tint } from '../../theme/theme';

export interface Prompt {
  icon: LucideIcon;
  tint: Tint;
  /** How much of the picture's dial is lit. */
  minutes: number;
  title: string;
  message: string;
  allowLabel: string;
}

export const PROMPTS: Record<PermissionStep, Prompt> = {
  location: {
    icon: Navigation,
    tint: 'sage',
    minutes: 40,
    title: 'Know when to leave',
    message:
      'Doorcue turns live traffic into one number: the minutes until you go. To time the drive, it sends your location to the maps service.',
    allowLabel: 'Allow location',
  },
  locationAlways: {
    icon: DoorOpen,
    tint: 'sage',
    minutes: 25,
    title: 'Just walk out of the door',
    message:
      'With location allowed all the time, Doorcue sees you leave and arrive even when it is closed, and ends the trip for you. It looks only around a trip.',
    allowLabel: 'Allow all the time',
  },
  notifications: {
    icon: BellRing,
    tint: 'amber',
    minutes: 10,
    title: 'Stop watching the clock',
    message:
      "Get a nudge with 30 and 10 minutes to go, and an alert on your phone and watch when it's time to leave.",
    allowLabel: 'Allow notifications',
  },
  alarms: {
    icon: AlarmClock,
    tint: 'red',
    minutes: 3,
    title: 'Hear it on silent',
    message:
      'As an alarm, the leave-now alert rings on time even when your phone is silenced.',
    allowLabel: 'Allow alarms',
  },
  calendar: {
    icon: CalendarDays,
    tint: 'action',
    minutes: 60,
    title: 'Use your calendar',
    message:
      'Events with an address become countdowns by themselves. Only the address is looked up; everything else stays on your phone.',
    allowLabel: 'Allow calendar',
  },
};
