// A row that sets minutes with two buttons or the keypad. It reports what was
// typed as it is, so the caller's schema decides what is wrong with it.

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { readWholeNumber } from '../../helpers/typedText';
import { spacing, TARGET } from '../../theme/theme';
import IconButton from './IconButton';
import Input from './Input';
import SettingsRow from './SettingsRow';

interface Props {
  label: string;
  detail?: string;
  /** Null is unset. NaN is text that is not a whole number. */
  value: number | null;
  max: number;
  /** The minutes in force while unset. Only with it can the value become null. */
  fallback?: number;
  error?: string;
  onChange: (minutes: number | null) => void;
  /** After a button, or once typing ends: the moment to save a lone setting. */
  onSettle?: (minutes: number | null) => void;
}

export default function MinutesStepper({
  label,
  detail,
  value,
  max,
  fallback,
  error,
  onChange,
  onSettle,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const canUnset = fallback !== undefined;
  const read = (text: string): number | null =>
    readWholeNumber(text) ?? (canUnset ? null : NaN);
  const minutes =
    value === null || Number.isNaN(value) ? (fallback ?? 0) : value;

  function handleType(text: string): void {
    setTyped(text);
    onChange(read(text));
  }

  function set(next: number | null): void {
    onChange(next);
    onSettle?.(next);
  }

  return (
    <SettingsRow
      label={label}
      detail={
        detail ?? (value === null ? `Default, ${minutes} min` : 'Minutes')
      }
      error={error}
    >
      <View style={styles.controls}>
        {/* Its room is kept, so that a first press moves nothing. */}
        {canUnset && value === null && <View style={styles.undoRoom} />}
        {canUnset && value !== null && (
          <IconButton
            icon={Undo}
            label={`Use default for ${label}`}
            color="secondary"
            onPress={() => set(null)}
          />
        )}
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          disabled={minutes <= 0}
          onPress={() => set(Math.min(max, minutes - 1))}
        />
        <Input
          aria-label={`${label}, in minutes`}
          value={Object.is(read(typed), value) ? typed : String(value ?? '')}
          placeholder={fallback?.toString()}
          invalid={!!error}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={4}
          selectTextOnFocus
          style={[styles.input, { width: TARGET * fontScale }]}
          onChangeText={handleType}
          onBlur={() => onSettle?.(value)}
        />
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          disabled={minutes >= max}
          onPress={() => set(minutes + 1)}
        />
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  undoRoom: { width: TARGET },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
