// A view that rises into place when it mounts, unless the phone reduces motion.

import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISTANCE = 40;
const DURATION_MS = 180;

export default function Rise({ style, ...rest }: ViewProps): ReactElement {
  const offset = useSharedValue(DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS }));
  }, [offset]);

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return <Animated.View style={[style, motion]} {...rest} />;
}
