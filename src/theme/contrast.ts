// Colour arithmetic on #RRGGBB: WCAG contrast, mixing, and the Oklab space in
// which equal distances look equally different.

type Triple = [number, number, number];

function channelsOf(hex: string): Triple {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function linear(channel: number): number {
  const level = channel / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
}

function weigh(hex: string, weights: Triple): number {
  const [red, green, blue] = channelsOf(hex);
  return (
    weights[0] * linear(red) +
    weights[1] * linear(green) +
    weights[2] * linear(blue)
  );
}

function luminanceOf(hex: string): number {
  return weigh(hex, [0.2126, 0.7152, 0.0722]);
}

/** From 1, for the same colour, to 21, for black and white. */
export function contrastBetween(a: string, b: string): number {
  const ratio = (luminanceOf(a) + 0.05) / (luminanceOf(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `share` runs from 0, all `from`, to 1, all `to`. */
export function mix(from: string, to: string, share: number): string {
  const [a, b] = [channelsOf(from), channelsOf(to)];
  const digits = ([0, 1, 2] as const).map(at =>
    Math.round(a[at] + (b[at] - a[at]) * share)
      .toString(16)
      .padStart(2, '0')
  );
  return `#${digits.join('').toUpperCase()}`;
}

/** Lightness, green to red, and blue to yellow. */
export function oklabOf(hex: string): Triple {
  const l = Math.cbrt(weigh(hex, [0.4122214708, 0.5363325363, 0.0514459929]));
  const m = Math.cbrt(weigh(hex, [0.2119034982, 0.6806995451, 0.1073969566]));
  const s = Math.cbrt(weigh(hex, [0.0883024619, 0.2817188376, 0.6299787005]));
  return [
    0.2104542553 * l + 0.793617785 * m - 0.0040720468 * s,
    1.9779984951 * l - 2.428592205 * m + 0.4505937099 * s,
    0.0259040371 * l + 0.7827717662 * m - 0.808675766 * s,
  ];
}
