// The features of the paid tier, by the names that the screens give them.

export const PAID_FEATURE_NAMES = {
  learned: 'Learned adjustments',
  weekdayBuffers: 'Weekday buffers',
  weather: 'Weather-aware buffer',
  walking: 'Walking trips',
  parking: 'Parking buffer',
  alternates: 'Alternate routes',
  firstTime: 'First-visit allowance',
  conflicts: 'Calendar conflicts',
  meetings: 'Important meetings',
  calmMode: 'Calm mode',
  quietHours: 'Quiet hours',
  insights: 'Insights',
  export: 'History export',
  developerInfo: 'Developer info',
} as const;

export type PaidFeature = keyof typeof PAID_FEATURE_NAMES;
