// Text in one of the theme's sizes and colours.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme/theme';

// Display sizes are large already, and would outgrow the screen if doubled.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  countdown: 1.1,
  countdownLong: 1.1,
  unit: 1.25,
  figure: 1.25,
  title: 1.5,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
