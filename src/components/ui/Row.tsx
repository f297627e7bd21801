// Sets buttons or tiles side by side at equal widths, and stacks them when the
// text is too large for that.

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';

interface Props extends PropsWithChildren {
  /** The narrowest that one item can be, at the usual text size. */
  itemWidth?: number;
}

export default function Row({
  itemWidth = 110,
  children,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.item, { flexBasis: itemWidth * fontScale }]}>
              {child}
            </View>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  item: { flexGrow: 1, flexShrink: 1 },
});
