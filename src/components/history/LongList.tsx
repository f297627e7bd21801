// A virtualised list between the page's gutters. It draws little more than a
// screenful, so it opens as fast with ten thousand rows as with ten.

import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../../theme/theme';

const FIRST_ROWS = 6;
const SCREENS_KEPT = 5;

export default function LongList<Item>(
  props: FlatListProps<Item>
): ReactElement {
  return (
    <FlatList
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_KEPT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.m, paddingTop: spacing.s },
});
