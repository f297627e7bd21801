// The icon in use at its home-screen size, and the colour that the app wears.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Settings } from '../../domain/records/settings';
import { radius, spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import AppMark from './AppMark';
import { iconName } from './iconName';

interface Props {
  settings: Settings;
}

export default function ChosenIcon({
  settings: { iconVariant, palette, customHex },
}: Props): ReactElement {
  const { colors } = useTheme();
  const swatch = {
    backgroundColor: customHex ?? colors.action,
    borderColor: colors.faint,
  };

  return (
    <Card style={styles.card}>
      <AppMark variant={iconVariant} palette={palette} size={60} />
      <View style={styles.words}>
        <AppText variant="strong">{iconName(iconVariant, palette)}</AppText>
        <View style={styles.colour}>
          <View style={[styles.swatch, swatch]} />
          <AppText variant="small" color="secondary" style={styles.words}>
            {customHex ? `App colour ${customHex}` : 'App colour to match'}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.m },
  words: { flex: 1, gap: spacing.xs },
  colour: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  swatch: {
    width: 16,
    height: 16,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.round,
  },
});
