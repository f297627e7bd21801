// An icon on a tinted disc, to lead a row or head a page.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, TINTS, type Tint } from '../../theme/theme';
import Icon from './Icon';

interface Props {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

export default function IconDisc({
  icon,
  tint = 'action',
  size = 36,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TINTS[tint];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
