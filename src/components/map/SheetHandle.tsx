// The map sheet's handle. It can be tapped as well as dragged.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/theme';
import Touchable from '../ui/Touchable';
import { OPENING_STOP } from './sheetStops';

export default function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();

  return (
    <Touchable
      aria-label="Show more or less of the trip"
      style={styles.handle}
      onPress={() =>
        Math.round(animatedIndex.get()) === OPENING_STOP
          ? expand()
          : snapToIndex(OPENING_STOP)
      }
    >
      <View style={[styles.grip, { backgroundColor: colors.faint }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target reaches above the sheet, so that it costs the content no room.
  handle: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -spacing.gutter,
    paddingBottom: spacing.m,
  },
  grip: { width: 44, height: 4, borderRadius: radius.round },
});
