// A small line of how the travel time has moved. The words beside it say the
// same, so screen readers pass over it.

import type { ReactElement } from 'react';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const WIDTH = 64;
const HEIGHT = 32;
const DOT = 3;

/** A wobble of a few seconds must not look like a jam. */
const LEAST_RANGE_SEC = 5 * 60;

interface Props {
  /** Travel seconds, oldest first. At least two. */
  readings: number[];
}

export default function Sparkline({ readings }: Props): ReactElement {
  const { colors } = useTheme();
  const least = Math.min(...readings);
  const range = Math.max(Math.max(...readings) - least, LEAST_RANGE_SEC);
  const pixels = readings.map((reading, index) => ({
    x: DOT + (index / (readings.length - 1)) * (WIDTH - 2 * DOT),
    y: DOT + (1 - (reading - least) / range) * (HEIGHT - 3 * DOT),
  }));
  const line = pixels.map(({ x, y }) => `${x},${y}`).join(' ');
  const latest = pixels.at(-1);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polygon
        points={`${DOT},${HEIGHT} ${line} ${WIDTH - DOT},${HEIGHT}`}
        fill={colors.action}
        fillOpacity={0.12}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.action}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={latest?.x} cy={latest?.y} r={DOT} fill={colors.action} />
    </Svg>
  );
}
