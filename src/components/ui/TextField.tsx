// A text input with its label above, and its hint or error below.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Input, { type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export default function TextField({
  label,
  hint,
  error,
  ...rest
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <Input
        aria-label={label}
        invalid={!!error}
        style={styles.input}
        {...rest}
      />
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.s },
  input: { minHeight: 50 },
});
