// A labelled whole number. Anything out of range is explained and changes nothing.

import { useState, type ReactElement } from 'react';
import { act } from '../usePhone';

interface Props {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export default function NumberField({
  label,
  value,
  max,
  onChange,
}: Props): ReactElement {
  const [typed, setTyped] = useState<{ text: string; isValid: boolean }>();
  return (
    <>
      <label className="field">
        {label}
        <input
          type="number"
          required
          min={1}
          max={max}
          value={typed?.text ?? value}
          onChange={({ target }) => {
            const isValid = target.validity.valid;
            setTyped({ text: target.value, isValid });
            if (isValid) act(() => onChange(target.valueAsNumber));
          }}
          onBlur={() => setTyped(undefined)}
        />
      </label>
      {typed?.isValid === false && (
        <p role="alert">Use a whole number from 1 to {max}.</p>
      )}
    </>
  );
}
