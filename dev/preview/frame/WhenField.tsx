// The browser's date or time input, in place of the phone's picker.

import { useState, type ReactElement } from 'react';
import type { WhenFieldProps } from '../../../src/components/native/types';
import { useTheme } from '../../../src/context/ThemeContext';
import { radius, spacing, TARGET, typography } from '../../../src/theme/theme';

export default function WhenField({
  kind,
  label,
  value,
  minDate,
  onChange,
}: WhenFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A picker never gives half a date, so the app hears only of whole ones.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  return (
    <input
      type={kind}
      aria-label={label}
      value={unfinished ?? value}
      required
      {...(kind === 'date' && { min: minDate, max: '2999-12-31' })}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{
        minHeight: TARGET,
        paddingBlock: 0,
        paddingInline: spacing.m,
        border: 0,
        borderRadius: radius.card,
        fontSize: typography.body.fontSize,
        color: colors.text,
        background: colors.inset,
        colorScheme: scheme,
      }}
    />
  );
}
