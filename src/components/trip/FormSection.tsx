// A labelled group of the trip editor's fields.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import SectionLabel from '../ui/SectionLabel';

interface Props extends PropsWithChildren {
  label: string;
  /** Reports how far down the form it starts. */
  onPlaced: (top: number) => void;
}

export default function FormSection({
  label,
  onPlaced,
  children,
}: Props): ReactElement {
  return (
    <View
      style={styles.section}
      onLayout={event => onPlaced(event.nativeEvent.layout.y)}
    >
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
