// The strip that keeps a screen's main buttons in view.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

export default function Footer({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
