// A bare text input in the theme's type and colours.

import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, TARGET, typography } from '../../theme/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
}

export default function Input({
  invalid = false,
  style,
  ...rest
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.action}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.inset,
          borderColor: invalid ? colors.red : colors.inset,
          outlineColor: colors.action,
        },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderWidth: 1,
    borderRadius: radius.card,
    fontSize: typography.body.fontSize,
  },
});
