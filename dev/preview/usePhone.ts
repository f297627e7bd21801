// Redraws the preview as the virtual phone changes.

import { useSyncExternalStore } from 'react';
import { Listeners } from '../phone/listeners';
import { phone } from './previewPhone';

const redraws = new Listeners();
let version = 0;
let frame = 0;

function redraw(): void {
  frame = 0;
  version += 1;
  redraws.call();
}

function subscribe(listener: () => void): () => void {
  return redraws.add(listener);
}

phone.subscribe(() => {
  frame ||= requestAnimationFrame(redraw);
});

/** The component that calls this, and all below it, may read `phone` freely. */
export function usePhone(): void {
  useSyncExternalStore(subscribe, () => version);
}

/** Changes the phone from a control, and lets the app react. */
export async function act(change: () => unknown): Promise<void> {
  const changed = change();
  redraw();
  await changed;
  await phone.settle();
}
