// A figure over its label, on an inset tile. Set several in a Row.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, type ColorName } from '../../theme/theme';
import AppText from './AppText';

interface Props {
  value: string;
  label: string;
  color?: ColorName;
}

export default function StatTile({ value, label, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.inset }]}>
      <AppText variant="heading" color={color} centered>
        {value}
      </AppText>
      <AppText variant="caption" color="secondary" centered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.m,
    borderRadius: radius.button,
  },
});
