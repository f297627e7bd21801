// The travel minutes that the user types when no traffic can be had.

import { useState } from 'react';
import { typedTravelMinSchema } from '../domain/draft';
import { readWholeNumber } from '../helpers/typedText';

export interface MinutesField {
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

export function useTypedMinutes(): {
  field: MinutesField;
  /** Null until they are valid. */
  minutes: number | null;
  /** Hands on the minutes if they are valid, and else shows what is wrong. */
  submit: (onValid: (minutes: number) => void) => void;
} {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typed = typedTravelMinSchema.safeParse(readWholeNumber(text));

  function handleChange(next: string): void {
    setText(next);
    setError(undefined);
  }

  return {
    field: { text, error, onChange: handleChange },
    minutes: typed.data ?? null,
    submit(onValid) {
      if (typed.success) onValid(typed.data);
      else setError(typed.error.issues[0]?.message);
    },
  };
}
