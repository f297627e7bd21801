// An outlined card. Given `onPress`, the whole of it is one button.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/theme';
import Touchable from './Touchable';

interface Props extends ViewProps {
  /** Outlines it in the action colour. */
  selected?: boolean;
  onPress?: () => void;
}

export default function Card({
  selected = false,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    {
      backgroundColor: colors.page,
      borderColor: selected ? colors.action : colors.border,
    },
    style,
  ];
  return onPress ? (
    <Touchable style={look} onPress={() => onPress()} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.m,
    padding: spacing.l,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
