// Keeps the virtual phone and the panel's choices in the browser across reloads.

import type { SavedPhone } from '../phone/types';

const KEY = 'doorcue-preview-1';

export interface Choices {
  /** Seconds on the phone for each real one. */
  speed: number;
  liveWeather: boolean;
}

interface SavedPreview {
  phone: SavedPhone;
  choices: Choices;
  savedAt: number;
}

let isWiped = false;

export function loadPreview(): SavedPreview | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null');
}

export function savePreview(phone: SavedPhone, choices: Choices): void {
  if (isWiped) return;
  const saved: SavedPreview = { phone, choices, savedAt: Date.now() };
  localStorage.setItem(KEY, JSON.stringify(saved));
}

/** Starts again from a first launch. */
export function resetPreview(): void {
  isWiped = true;
  localStorage.removeItem(KEY);
  location.reload();
}
