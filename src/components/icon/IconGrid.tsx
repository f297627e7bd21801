// Every mark in every palette: a row for each mark, and a column for each
// palette. Where eight targets don't fit across, each row folds in two.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MARKS } from '../../assets/marks.generated';
import { useTheme } from '../../context/ThemeContext';
import { PALETTES } from '../../theme/palettes';
import { radius, TARGET } from '../../theme/theme';
import Touchable from '../ui/Touchable';
import AppMark from './AppMark';
import { iconName } from './iconName';

const ROW_WIDTH = PALETTES.length * TARGET;
const RING_WIDTH = 2;

interface Props {
  variant: number;
  palette: number;
  onChoose: (variant: number, palette: number) => void;
}

export default function IconGrid({
  variant,
  palette,
  onChoose,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isFolded = useSafeAreaFrame().width < ROW_WIDTH;

  return (
    <View
      role="radiogroup"
      aria-label="App icon"
      style={[styles.grid, !isFolded && styles.fullRows]}
    >
      {MARKS.flatMap((_mark, row) =>
        PALETTES.map((_palette, column) => {
          const isChosen = row === variant && column === palette;
          const name = iconName(row, column);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isChosen}
              style={[styles.cell, isFolded && styles.foldedCell]}
              onPress={() => onChoose(row, column)}
            >
              <View
                style={[styles.ring, isChosen && { borderColor: colors.text }]}
              >
                <AppMark
                  variant={row}
                  palette={column}
                  size={isFolded ? TARGET : TARGET - 4 * RING_WIDTH}
                />
              </View>
            </Touchable>
          );
        })
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
  },
  // On most phones, eight full targets reach into the gutters.
  fullRows: { minWidth: ROW_WIDTH },
  cell: { alignItems: 'center', width: '12.5%' },
  foldedCell: { width: '25%' },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card + RING_WIDTH,
  },
});
