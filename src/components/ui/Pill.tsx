// A small rounded button. Given `selected`, it is one choice of a `radiogroup`.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  /** Shown after the label. */
  icon?: LucideIcon;
  selected?: boolean;
  onPress: () => void;
}

export default function Pill({
  label,
  spokenLabel,
  icon,
  selected,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = selected ? 'onFill' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: selected ? colors.action : colors.inset },
        ]}
      >
        <AppText
          variant="smallStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon icon={icon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
