// The small uppercase heading above a group.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from './AppText';

interface Props {
  children: string;
}

export default function SectionLabel({ children }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondary"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.s, paddingBottom: spacing.xs },
});
