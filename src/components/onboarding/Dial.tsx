// Onboarding's picture: an icon inside a kitchen timer's dial, on a tinted card.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { radius, TINTS } from '../../theme/theme';
import Icon from '../ui/Icon';
import type { Prompt } from './prompts';

const TICKS = Array.from({ length: 60 }, (_, minute) => minute);
const MAX_SIZE = 240;

type Props = Pick<Prompt, 'icon' | 'tint' | 'minutes'>;

export default function Dial({ icon, tint, minutes }: Props): ReactElement {
  const { colors } = useTheme();
  const [room, setRoom] = useState(0);
  const { text, fill } = TINTS[tint];
  const size = Math.min(MAX_SIZE, room * 0.8);

  return (
    <View
      aria-hidden
      style={[styles.card, { backgroundColor: colors[fill] }]}
      onLayout={event => setRoom(event.nativeEvent.layout.height)}
    >
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        style={styles.centred}
      >
        {TICKS.map(minute => (
          <Line
            key={minute}
            y1={-97}
            y2={minute % 5 === 0 ? -80 : -87}
            transform={`rotate(${minute * 6})`}
            stroke={colors[text]}
            strokeOpacity={minute <= minutes ? 1 : 0.2}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
        <Circle r={62} fill={colors.page} />
      </Svg>
      <View style={styles.centred}>
        <Icon icon={icon} color={text} size={size / 4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 110,
    borderRadius: radius.feature,
  },
  centred: { position: 'absolute' },
});
