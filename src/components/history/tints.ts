// The tint that stands for each way a trip or a day can go.

import type { Lateness } from '../../domain/history/recap';
import type { Verdict } from '../../domain/history/tally';
import type { Tint } from '../../theme/theme';

export const VERDICT_TINTS: Record<Verdict, Tint> = {
  onTime: 'sage',
  late: 'amber',
  missed: 'red',
  noArrival: 'neutral',
};

export const LATENESS_TINTS: Record<Lateness, Tint> = {
  onTime: 'sage',
  slightlyLate: 'amber',
  veryLate: 'red',
  unknown: 'neutral',
};
