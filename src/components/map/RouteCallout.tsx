// A route's travel time, set on its line in the sketch. Tapping it chooses that
// route, as the sheet's tiles do.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Pixel } from '../../helpers/mapProjection';
import { FLOATING_SHADOW, radius, spacing, TARGET } from '../../theme/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const WIDTH = 96;

interface Props {
  label: string;
  at: Pixel;
  selected: boolean;
  onPress: () => void;
}

export default function RouteCallout({
  label,
  at,
  selected,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      tabIndex={-1}
      style={[
        styles.target,
        { left: at.x - WIDTH / 2, top: at.y - TARGET / 2 },
      ]}
      onPress={onPress}
    >
      <View
        style={[
          styles.callout,
          { backgroundColor: selected ? colors.action : colors.card },
        ]}
      >
        <AppText
          variant="badge"
          color={selected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: WIDTH,
  },
  callout: {
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
});
