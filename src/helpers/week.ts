// The order in which screens list the days of the week.

import type { Weekday } from '../domain/time';

export const MONDAY_FIRST: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];
