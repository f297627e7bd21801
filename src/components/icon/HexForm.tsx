// The field for a colour of the user's own, with buttons to use and clear it.

import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hexSchema } from '../../domain/records/settings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import TextField from '../ui/TextField';
import { hexProblem } from './hexProblem';

interface Props {
  saved: string | null;
  onChange: (hex: string | null) => void;
}

export default function HexForm({ saved, onChange }: Props): ReactElement {
  const [text, setText] = useState(saved ?? '');
  const [error, setError] = useState<string>();
  const hex = hexSchema.safeParse(text).data;
  useDiscardGuard(text.trim() !== '' && hex !== saved);

  function edit(typed: string): void {
    setText(typed);
    setError(undefined);
  }

  function save(chosen: string | null): void {
    edit(chosen ?? '');
    Keyboard.dismiss();
    onChange(chosen);
  }

  const submit = (): void => (hex ? save(hex) : setError(hexProblem(text)));

  return (
    <View style={styles.form}>
      <TextField
        label="Your own colour"
        placeholder="#RRGGBB"
        value={text}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      <AppText variant="caption" color="secondary">
        It colours the app, the lock-screen activity and the widgets, shaded
        where text needs it. The icon takes the nearest palette.
      </AppText>
      <View style={styles.buttons}>
        {saved !== null && (
          <Button
            label="Clear colour"
            variant="secondary"
            style={styles.button}
            onPress={() => save(null)}
          />
        )}
        <Button label="Use colour" style={styles.button} onPress={submit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.s },
  buttons: { flexDirection: 'row', gap: spacing.m, paddingTop: spacing.xs },
  button: { flex: 1 },
});
