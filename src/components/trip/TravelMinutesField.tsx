// The field for a travel time that the user knows and the maps service doesn't.

import type { ReactElement } from 'react';
import type { MinutesField } from '../../hooks/useTypedMinutes';
import TextField from '../ui/TextField';

interface Props extends MinutesField {
  hint?: string;
  onFocus?: () => void;
  onSubmit: () => void;
}

export default function TravelMinutesField({
  text,
  error,
  hint = 'Live traffic takes over as soon as it can be read.',
  onChange,
  onFocus,
  onSubmit,
}: Props): ReactElement {
  return (
    <TextField
      label="Travel time in minutes"
      placeholder="How long it usually takes"
      value={text}
      error={error}
      hint={hint}
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={8}
      onChangeText={onChange}
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
    />
  );
}
