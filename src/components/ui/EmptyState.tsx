// Fills a screen that has nothing to show, and says what to do next.

import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tint } from '../../theme/theme';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';
import type { Action } from './types';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  message: string;
  action?: Action;
}

export default function EmptyState({
  icon,
  tint,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.mark}>
        <IconDisc icon={icon} tint={tint} size={80} />
      </View>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="secondary" centered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.s,
    paddingVertical: spacing.xl,
  },
  mark: { alignItems: 'center', marginBottom: spacing.s },
  message: { marginBottom: spacing.l, paddingHorizontal: spacing.m },
});
