// The base of everything that can be tapped: large enough for a thumb, and
// dimmed while pressed.

import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../../theme/theme';

const LONGEST_TAP = 32;

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export default function Touchable({
  style,
  onPressIn,
  onPress,
  ...rest
}: Props): ReactElement {
  const start = useRef<{ pageX: number; pageY: number }>(null);

  function handlePressIn(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent;
    start.current = { pageX, pageY };
    onPressIn?.(event);
  }

  // A sheet or a swiped row travels with the finger, so a drag ends on the very
  // target where it began.
  function handlePress(event: GestureResponderEvent): void {
    const from = start.current;
    start.current = null;
    const isDrag =
      from &&
      Math.hypot(
        event.nativeEvent.pageX - from.pageX,
        event.nativeEvent.pageY - from.pageY
      ) > LONGEST_TAP;
    if (!isDrag) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPressIn={handlePressIn}
      onPress={handlePress}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.6 },
});
