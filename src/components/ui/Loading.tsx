// A spinner beside the name of what is being waited for.

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';
import AppText from './AppText';

interface Props {
  label: string;
}

export default function Loading({ label }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-live="polite" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.secondary} />
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
    paddingVertical: spacing.xl,
  },
  label: { flexShrink: 1 },
});
