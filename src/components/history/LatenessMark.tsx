// The shape that stands for a level of lateness, so colour is never its only sign.

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { Lateness } from '../../domain/history/recap';
import { TINTS } from '../../theme/theme';
import { LATENESS_TINTS } from './tints';

const SIZE = 10;

// A disc, a triangle, a square and a ring.
const SHAPES: Record<Lateness, string> = {
  onTime: 'M1 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0z',
  slightlyLate: 'M5 0.5L10 9H0z',
  veryLate: 'M1 1h8v8H1z',
  unknown:
    'M1 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0zM2.3 5a2.7 2.7 0 1 1 5.4 0a2.7 2.7 0 1 1-5.4 0z',
};

interface Props {
  lateness: Lateness;
}

export default function LatenessMark({ lateness }: Props): ReactElement {
  const { colors } = useTheme();
  const { text } = TINTS[LATENESS_TINTS[lateness]];
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path d={SHAPES[lateness]} fill={colors[text]} />
    </Svg>
  );
}
