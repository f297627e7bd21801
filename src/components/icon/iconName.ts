// What an icon is called, on screen and aloud.

import { MARKS } from '../../assets/marks.generated';
import { paletteAt } from '../../theme/palettes';

export function iconName(variant: number, palette: number): string {
  return `${(MARKS[variant] ?? MARKS[0]).name} in ${paletteAt(palette).name}`;
}
