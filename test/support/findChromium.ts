// Finds the browser that the tests drive.

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** $CHROMIUM, or the first on PATH. With neither, Playwright looks for its own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap(name =>
    folders.map(folder => join(folder, name))
  );
  return process.env.CHROMIUM || candidates.find(existsSync);
}
