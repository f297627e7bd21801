// One of the app's icons, drawn as on a home screen. It is decoration: whatever
// holds it gives the label.

import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARKS } from '../../assets/marks.generated';
import { MARK_CANVAS, TILE_RADIUS } from '../../assets/types';
import { paletteAt } from '../../theme/palettes';

interface AppMarkProps {
  variant?: number;
  palette?: number;
  size: number;
}

export default function AppMark({
  variant = 0,
  palette = 0,
  size,
}: AppMarkProps): ReactElement {
  const { shapes } = MARKS[variant] ?? MARKS[0];
  const colours = paletteAt(palette);

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_CANVAS} ${MARK_CANVAS}`}
    >
      <Rect
        width={MARK_CANVAS}
        height={MARK_CANVAS}
        rx={TILE_RADIUS}
        fill={colours.ground}
      />
      {shapes.map(({ path, role, lineWidth }) =>
        lineWidth === null ? (
          <Path key={path} d={path} fill={colours[role]} fillRule="evenodd" />
        ) : (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colours[role]}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )
      )}
    </Svg>
  );
}
