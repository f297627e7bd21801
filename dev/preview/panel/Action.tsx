// A button that does something to the virtual phone.

import type { ComponentProps, ReactElement } from 'react';
import { act } from '../usePhone';

interface Props extends ComponentProps<'button'> {
  run: () => unknown;
}

let lastPress: Promise<unknown> = Promise.resolve();

/** Presses take turns, so that none lands in the middle of a step of the clock. */
function press(run: () => unknown): void {
  lastPress = Promise.allSettled([lastPress]).then(() => act(run));
}

export default function Action({ run, ...button }: Props): ReactElement {
  return <button type="button" onClick={() => press(run)} {...button} />;
}
