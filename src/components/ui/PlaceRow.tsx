// A place in a list: an icon, its name and its address.

import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing, type Tint } from '../../theme/theme';
import AppText from './AppText';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** Children are shown at the row's end. */
interface Props extends AccessibilityProps, PropsWithChildren {
  name: string;
  address: string;
  icon?: LucideIcon;
  tint?: Tint;
  onPress: () => void;
}

export default function PlaceRow({
  name,
  address,
  icon = MapPin,
  tint,
  onPress,
  children,
  ...access
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.row, { borderColor: colors.border }]}
      onPress={() => onPress()}
      {...access}
    >
      <IconDisc icon={icon} tint={tint} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        {address !== '' && address !== name && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {address}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
