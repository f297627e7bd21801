// A Lucide icon in one of the theme's colours. Screen readers pass over it.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export default function Icon({
  icon: Glyph,
  color = 'secondary',
  size = 20,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
