// A labelled menu that sets something on the virtual phone.

import { useId, type ReactElement } from 'react';
import { act } from '../usePhone';

interface Props<Value extends string> {
  label: string;
  value: Value;
  /** The words for each value. */
  options: Partial<Record<Value, string>>;
  onChoose: (value: Value) => unknown;
}

export default function Choice<Value extends string>({
  label,
  value,
  options,
  onChoose,
}: Props<Value>): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={({ target }) => act(() => onChoose(target.value as Value))}
      >
        {(Object.keys(options) as Value[]).map(option => (
          <option key={option} value={option}>
            {options[option]}
          </option>
        ))}
      </select>
    </div>
  );
}
