// The sheet over the map. It cannot be dismissed, and scrolls when fully open.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/theme';
import SheetHandle from './SheetHandle';
import { OPENING_STOP, SHEET_STOPS } from './sheetStops';

interface Props extends PropsWithChildren {
  ref: Ref<BottomSheet>;
}

export default function MapSheet({ ref, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <BottomSheet
      ref={ref}
      index={OPENING_STOP}
      snapPoints={SHEET_STOPS}
      topInset={insets.top}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      handleComponent={SheetHandle}
      // By default the sheet and its background are sliders to a screen reader,
      // and hide everything inside them.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.page }]}
    >
      <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    gap: spacing.m,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.l,
  },
});
