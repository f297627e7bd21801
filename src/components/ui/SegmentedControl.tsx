// A choice of two or three, side by side on one inset track.

import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { PAID_TIER_NAME } from '../../domain/tier';
import { radius, spacing } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** Shows a lock. A press still calls back, to open the paywall. */
  locked?: boolean;
}

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        const color = isChosen ? 'text' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={
              option.locked
                ? `${option.label}, needs ${PAID_TIER_NAME}`
                : option.label
            }
            style={[
              styles.segment,
              isChosen
                ? { backgroundColor: colors.card, borderColor: colors.faint }
                : { borderColor: colors.inset },
            ]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={18} />}
            <AppText variant="smallStrong" color={color}>
              {option.label}
            </AppText>
            {option.locked && <Icon icon={Lock} size={14} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.button,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.s,
    borderWidth: 1,
    borderRadius: radius.button - TRACK_PADDING,
  },
});
