// The card that floats over the map and names where the trip starts and ends.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Spot } from '../../domain/geo';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/theme';
import EndDot from '../trip/EndDot';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** Any larger, and the card would leave no map. */
const LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface Props {
  /** Left out while it is not known. */
  from?: string;
  to: Spot;
  onChangeAddress?: () => void;
}

export default function EndsCard({
  from,
  to,
  onChangeAddress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.end}>
        <EndDot end="origin" />
        <AppText
          accessibilityHint="Starting point"
          variant="small"
          color="secondary"
          style={styles.words}
          {...LINE}
        >
          {from ?? '—'}
        </AppText>
      </View>
      <View style={[styles.divider, { borderColor: colors.faint }]} />
      <View style={styles.end}>
        <EndDot end="destination" />
        <View accessible style={styles.words}>
          <AppText variant="strong" {...LINE}>
            {to.name}
          </AppText>
          {to.address !== '' && to.address !== to.name && (
            <AppText variant="caption" color="secondary" {...LINE}>
              {to.address}
            </AppText>
          )}
        </View>
        {onChangeAddress && (
          <Touchable
            aria-label="Change the address"
            style={styles.change}
            onPress={onChangeAddress}
          >
            <AppText variant="smallStrong" color="action" {...LINE}>
              Change
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.button,
    boxShadow: FLOATING_SHADOW,
  },
  end: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  words: { flex: 1 },
  divider: {
    marginStart: 22,
    borderTopWidth: StyleSheet.hairlineWidth,
    opacity: 0.6,
  },
  change: { justifyContent: 'center' },
});
