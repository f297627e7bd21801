// A virtualised list between the page's gutters. It draws little more than a
// screenful, so it opens as fast with ten thousand rows as with ten.

import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useScrollerProps } from '../../hooks/useScrollerProps';
import { spacing } from '../../theme/theme';

const FIRST_ROWS = 4;
const SCREENS_KEPT = 5;

export default function LongList<Item>(
  props: FlatListProps<Item>
): ReactElement {
  const scrollerProps = useScrollerProps();
  return (
    <FlatList
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_KEPT}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...scrollerProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.m, paddingTop: spacing.s },
});
