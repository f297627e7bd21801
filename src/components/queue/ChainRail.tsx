// The gap above a trip's card. A rail crosses it when the trip starts where the
// one above ends, except while the order is being changed.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useQueueDrag } from '../../context/QueueDragContext';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

interface Props {
  isJoined: boolean;
}

export default function ChainRail({ isJoined }: Props): ReactElement {
  const { colors } = useTheme();
  const { drag } = useQueueDrag();
  const shown = useAnimatedStyle(() => ({
    opacity: isJoined && drag.get() === null ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[styles.rail, { backgroundColor: colors.action }, shown]}
    />
  );
}

const styles = StyleSheet.create({
  rail: { width: 3, height: spacing.m, marginStart: 22 },
});
