// The colours of the exported PDF. Paper is white, so they are the light theme's.

import type { PrintColors } from '../domain/export/report';
import { themeFor } from './theme';

// Nothing on paper can be tapped, so the action colour goes unused.
const { colors } = themeFor('light', 'black');

export const PRINT_COLORS: PrintColors = {
  text: colors.text,
  secondary: colors.secondary,
  rule: colors.border,
  onTime: colors.sage,
  late: colors.amber,
  missed: colors.red,
};
