// A small form that is checked by a schema and saved by one command. It asks
// before its edits are lost, and closes its screen once they are saved.

import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type * as z from 'zod';
import { useToast } from '../context/ToastContext';
import { useCommand } from './useCommand';
import { useDiscardGuard } from './useDiscardGuard';

export interface Form<Values> {
  values: Values;
  /** By the field's path, such as `weekdayBufferMin.1`. Empty until a save is tried. */
  errors: Record<string, string | undefined>;
  busy: boolean;
  change: (change: Partial<Values>) => void;
  submit: (save: (valid: Values) => Promise<void>) => void;
  /** Runs a command that makes the edits moot, such as a delete, then closes. */
  finish: (command: () => Promise<void>) => void;
}

export function useForm<Values extends object>(
  schema: z.ZodType<Values>,
  initial: Values,
  { isNew = false } = {}
): Form<Values> {
  const showToast = useToast();
  const { run, busy } = useCommand();
  const [values, setValues] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const close = useDiscardGuard(isNew || !isEqual(values, initial));
  const checked = schema.safeParse(values);
  const issues = (hasTried && checked.error?.issues) || [];

  return {
    values,
    errors: Object.fromEntries(
      issues.map(({ path, message }) => [path.join('.'), message])
    ),
    busy,
    change: change => setValues(before => ({ ...before, ...change })),
    submit(save) {
      setHasTried(true);
      if (checked.success) return run(() => save(checked.data), close);
      // The field at fault may be scrolled out of sight.
      showToast({ message: 'Not saved yet. Fix what is marked in red.' });
    },
    finish: command => run(command, close),
  };
}
