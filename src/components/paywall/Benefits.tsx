// Everything that the paid tier holds.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SectionLabel from '../ui/SectionLabel';
import SettingsRow from '../ui/SettingsRow';

const BENEFITS = [
  {
    icon: Timer,
    label: 'Buffers that fit',
    detail:
      'By weekday, for parking and for first visits, and trimmed when you keep arriving early',
  },
  {
    icon: CloudRain,
    label: 'Time for the weather',
    detail: 'Extra minutes for rain or snow, with an alert hours ahead',
  },
  {
    icon: Route,
    label: 'More ways to go',
    detail: 'Walking trips and alternate routes',
  },
  {
    icon: CalendarClock,
    label: 'Calendar checks',
    detail: 'Conflicts flagged, and more time for important meetings',
  },
  {
    icon: Moon,
    label: 'A quieter countdown',
    detail: 'Calm mode and quiet hours',
  },
  {
    icon: ChartColumn,
    label: 'Your figures',
    detail: 'Insights, export as CSV, JSON or PDF, and developer info',
  },
];

export default function Benefits(): ReactElement {
  return (
    <View>
      <SectionLabel>What you get</SectionLabel>
      {BENEFITS.map(benefit => (
        <SettingsRow key={benefit.label} {...benefit} />
      ))}
    </View>
  );
}
