// Draws the routes to scale on a plain ground, where no map can be shown. It has
// no streets, since it knows of none.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  Path,
  Pattern,
  Polyline,
  Rect,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  drawingOrder,
  fitInto,
  placeLabels,
} from '../../helpers/mapProjection';
import type { RouteMapProps } from '../native/types';
import RouteCallout from './RouteCallout';

const MARGIN = { side: 44, top: 44, bottom: 24 };
const GRID = 20;

/** Its tip is at 0,0. */
const PIN = 'M0 0C-3-6-12-12-12-22a12 12 0 1 1 24 0C12-12 3-6 0 0Z';
const PIN_HEAD = 22;

interface Props extends RouteMapProps {
  /** The travel time along each line. */
  labels: string[];
}

export default function RouteSketch({
  origin,
  destination,
  lines,
  labels,
  selectedIndex,
  covered,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const project = fitInto(
    {
      x: MARGIN.side,
      y: covered.top + MARGIN.top,
      width: width - 2 * MARGIN.side,
      height:
        height - covered.top - covered.bottom - MARGIN.top - MARGIN.bottom,
    },
    [destination, ...(origin ? [origin] : []), ...lines.flat()]
  );
  const start = origin && project(origin);
  const end = project(destination);
  const markers = [start ?? end, end, { x: end.x, y: end.y - PIN_HEAD }];
  const paths = lines.map(line => line.map(project));
  const routes = drawingOrder(paths, selectedIndex);

  return (
    <View
      // The card above and the sheet below say all of this in words.
      aria-hidden
      testID="route-sketch"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.inset }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <Pattern
            id="grid"
            width={GRID}
            height={GRID}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={GRID / 2} cy={GRID / 2} r={1} fill={colors.faint} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill="url(#grid)" />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {start && routes.length === 0 && (
            <Line
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.alternateRoute}
              strokeWidth={3}
              strokeDasharray="1 9"
            />
          )}
          {routes.map(({ path, index, isSelected }) => {
            const points = path
              .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
              .join(' ');
            return (
              <G key={index}>
                <Polyline
                  points={points}
                  fill="none"
                  stroke={colors.page}
                  strokeWidth={isSelected ? 10 : 8}
                />
                <Polyline
                  points={points}
                  fill="none"
                  stroke={isSelected ? colors.action : colors.alternateRoute}
                  strokeWidth={isSelected ? 5 : 4}
                />
              </G>
            );
          })}
        </G>
        {start && (
          <G transform={`translate(${start.x} ${start.y})`}>
            <Circle r={17} fill={colors.action} fillOpacity={0.18} />
            <Circle
              r={8}
              fill={colors.action}
              stroke={colors.knob}
              strokeWidth={3}
            />
          </G>
        )}
        <G transform={`translate(${end.x} ${end.y})`}>
          <Circle r={17} fill={colors.red} fillOpacity={0.14} />
          <Path
            d={PIN}
            fill={colors.red}
            stroke={colors.knob}
            strokeWidth={2}
          />
          <Circle cy={-PIN_HEAD} r={4.5} fill={colors.knob} />
        </G>
      </Svg>
      {width > 0 &&
        placeLabels(paths, markers).map(
          (at, index) =>
            at && (
              <RouteCallout
                key={index}
                label={labels[index] ?? ''}
                at={at}
                selected={index === selectedIndex}
                onPress={() => onSelect(index)}
              />
            )
        )}
    </View>
  );
}
