// Reads a latitude and longitude written as decimals, or as degrees, minutes
// and seconds.

import { pointSchema, type Point } from '../../geo';
import { fold } from './folding';

const NUMBER = '\\d{1,3}(?:[.,]\\d{1,20})?';
const ANGLE = `${NUMBER}(?:(?: ?° ?|[ :])${NUMBER}(?:(?: ?' ?|[ :])${NUMBER} ?(?:"|'')?| ?')?| ?°)?`;
const BETWEEN = '(?: ?[,;/] ?|\\s)';

const WITH_HEMISPHERES = [
  `(${ANGLE} ?[ns])${BETWEEN}?(${ANGLE} ?[ew])`,
  `([ns] ?${ANGLE})${BETWEEN}?([ew] ?${ANGLE})`,
];
const WITH_SIGNS = [
  `lat(?:itude)?[ :=]*([+-]?${ANGLE})${BETWEEN}(?:lng|lon|long|longitude)[ :=]*([+-]?${ANGLE})`,
  // Without a third decimal or a sign, a pair is more likely rooms or times.
  '(?<=^\\(?)(?=.*(?:-|\\.\\d{3}))(-?\\d+\\.\\d+), ?(-?\\d+\\.\\d+)(?=\\)?$)',
  `([+-]?\\d{1,3}[.,]\\d{3,20})°?${BETWEEN}([+-]?\\d{1,3}[.,]\\d{3,20})°?`,
  `([+-]?(?=[\\d.]{1,6}°)${ANGLE})${BETWEEN}([+-]?(?=[\\d.]{1,6}°)${ANGLE})`,
];
const NOTATIONS = [...WITH_HEMISPHERES, ...WITH_SIGNS].map(
  source => new RegExp(`(?<![a-z\\d.+-])${source}(?![a-z\\d]|\\.\\d)`)
);

/** Null when out of range, or at 0, 0, which apps write for "unknown". */
export function pointAt(lat: number, lon: number): Point | null {
  const point = pointSchema.safeParse({ lat, lon });
  return point.success && (lat !== 0 || lon !== 0) ? point.data : null;
}

function degreesIn(angle: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (
    angle.replace(/,/g, '.').match(/[\d.]+/g) ?? []
  ).map(Number);
  const size =
    minutes < 60 && seconds <= 60
      ? degrees + minutes / 60 + seconds / 3600
      : NaN;
  return /[sw-]/.test(angle) ? -size : size;
}

/** The first position in the text, and the text without it. */
export function findCoordinates(
  text: string
): { point: Point; rest: string } | null {
  const folded = fold(text);
  for (const notation of NOTATIONS) {
    const match = notation.exec(folded);
    const [whole = '', lat = '', lon = ''] = match ?? [];
    // "50 N 100 W" is a street address in Utah.
    const isPrecise = /[°.,]|\d[ :]\d/.test(lat);
    const point = isPrecise ? pointAt(degreesIn(lat), degreesIn(lon)) : null;
    if (match && point) {
      const after = text.slice(match.index + whole.length);
      return { point, rest: `${text.slice(0, match.index)}\n${after}` };
    }
  }
  return null;
}
