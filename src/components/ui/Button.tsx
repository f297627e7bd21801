// The app's one button. While busy it shows a spinner and ignores presses.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, type ColorName } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LOOKS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onFill', fill: 'action' },
  secondary: { text: 'action', fill: 'inset' },
  danger: { text: 'red', fill: 'redTint' },
  text: { text: 'action' },
};

interface Props {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Sets the icon above a smaller label, so that three fit in a row. */
  stacked?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export default function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  stacked = false,
  busy = false,
  disabled = false,
  style,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = LOOKS[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        stacked && styles.stacked,
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
      onPress={() => onPress()}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        <>
          {icon && <Icon icon={icon} color={text} size={18} />}
          <AppText
            variant={stacked ? 'smallStrong' : 'strong'}
            color={text}
            centered
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    minHeight: 50,
    padding: spacing.m,
    borderRadius: radius.button,
  },
  stacked: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
