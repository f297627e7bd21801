// A round button that shows only an icon. The label is for screen readers.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, type ColorName } from '../../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  filled?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function IconButton({
  icon,
  label,
  color = 'action',
  filled = false,
  busy = false,
  disabled = false,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, filled && { backgroundColor: colors.inset }]}
      onPress={() => onPress()}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={disabled ? 'faint' : color} size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
