// Runs a command for a control, and tells the user when it fails.

import { useCallback, useState } from 'react';
import { useToast } from '../context/ToastContext';
import { CommandError } from '../domain/errors';

interface CommandRunner {
  /** `onDone` runs only if the command succeeded. */
  run: <Result>(
    command: () => Promise<Result>,
    onDone?: (result: Result) => void
  ) => void;
  /** Hand it to the button, which then ignores a second press. */
  busy: boolean;
}

/** Only a CommandError's own message is fit for a screen. */
export function explain(error: unknown): string {
  return error instanceof CommandError
    ? error.message
    : "That didn't work. Try again.";
}

export function useCommand(): CommandRunner {
  const showToast = useToast();
  const [running, setRunning] = useState(0);

  const run = useCallback<CommandRunner['run']>(
    (command, onDone) => {
      setRunning(count => count + 1);
      command()
        .then(onDone)
        .catch(error => showToast({ isError: true, message: explain(error) }))
        .finally(() => setRunning(count => count - 1));
    },
    [showToast]
  );

  return { run, busy: running > 0 };
}
