// A virtualised list between the page's gutters. It draws little more than a
// screenful, so it opens as fast with ten thousand rows as with ten.

import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

const FIRST_ROWS = 4;
const SCREENS_KEPT = 5;

export default function LongList<Item>(
  props: FlatListProps<Item>
): ReactElement {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlatList
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_KEPT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      style={[
        styles.list,
        { borderColor: isScrolled ? colors.border : colors.page },
      ]}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.m, paddingTop: spacing.s },
});
