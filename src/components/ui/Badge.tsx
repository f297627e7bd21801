// A small tinted label for a status.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, TINTS, type Tint } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

interface Props {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export default function Badge({
  label,
  tint = 'neutral',
  icon,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TINTS[tint];
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} color={text} size={13} />}
        <AppText variant="badge" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as narrow as its words, in a column as in a row.
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
