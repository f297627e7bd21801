// The action colour that follows from the user's palette or own hex colour, and
// the bundled palette that is nearest to that colour.

import type { Settings } from '../domain/records/settings';
import { contrastBetween, mix, oklabOf } from './contrast';
import { paletteAt, PALETTES } from './palettes';

interface Accent {
  /** As chosen, for fills and marks that carry no text. */
  exact: string;
  /** Reads as text on every light surface, and under a white label. */
  light: string;
  /** Reads as text on every dark surface, and under a near-black label. */
  dark: string;
}

const MIN_CONTRAST = 4.5;
const NUDGES = 50;

// What reads on these two reads on every other surface, tint and button label.
const DARKEST_LIGHT_SURFACE = '#FFEBEA';
const LIGHTEST_DARK_SURFACE = '#3A3A3C';

// People name a colour by its hue: navy and sky are both blue. So lightness
// counts for little, and chroma only tells greys from colours.
const LIGHTNESS_WEIGHT = 0.5;
const CLEARLY_COLOURED_CHROMA = 0.06;

function readableOn(surface: string, colour: string, towards: string): string {
  for (let step = 0; step < NUDGES; step++) {
    const nudged = mix(colour, towards, step / NUDGES);
    if (contrastBetween(nudged, surface) >= MIN_CONTRAST) {
      return nudged;
    }
  }
  return towards;
}

export function accentFor({
  palette,
  customHex,
}: Pick<Settings, 'palette' | 'customHex'>): Accent {
  if (customHex === null) {
    const { action } = paletteAt(palette);
    return { exact: action.light, ...action };
  }
  return {
    exact: customHex,
    light: readableOn(DARKEST_LIGHT_SURFACE, customHex, '#000000'),
    dark: readableOn(LIGHTEST_DARK_SURFACE, customHex, '#FFFFFF'),
  };
}

function impressionOf(hex: string): [number, number, number] {
  const [lightness, a, b] = oklabOf(hex);
  const scale = Math.max(Math.hypot(a, b), CLEARLY_COLOURED_CHROMA);
  return [lightness * LIGHTNESS_WEIGHT, a / scale, b / scale];
}

/** The position of the palette whose ground looks most like this #RRGGBB. */
export function nearestPalette(hex: string): number {
  const [l, a, b] = impressionOf(hex);
  const distances = PALETTES.map(({ ground }) => {
    const other = impressionOf(ground);
    return Math.hypot(l - other[0], a - other[1], b - other[2]);
  });
  return distances.indexOf(Math.min(...distances));
}
