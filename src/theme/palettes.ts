// The eight colour schemes of the app icon. Each brings an action colour, and
// none of those is green, orange or red, which are kept for time.

export interface Palette {
  name: string;
  /** Behind the mark. */
  ground: string;
  /** The body of the mark. */
  ink: string;
  /** The one detail of the mark that stands out. */
  highlight: string;
  action: { light: string; dark: string };
}

/** Settings and the launcher icons' names hold positions in this list. */
export const PALETTES: readonly [Palette, ...Palette[]] = [
  {
    name: 'Blue',
    ground: '#0761E0',
    ink: '#FFFFFF',
    highlight: '#FFD75E',
    action: { light: '#0761E0', dark: '#64B0FF' },
  },
  {
    name: 'Violet',
    ground: '#7133D4',
    ink: '#FFFFFF',
    highlight: '#8FF0DA',
    action: { light: '#7133D4', dark: '#C2A3FF' },
  },
  {
    name: 'Berry',
    ground: '#C81862',
    ink: '#FFFFFF',
    highlight: '#FFCFA3',
    action: { light: '#B01A80', dark: '#F794DA' },
  },
  {
    name: 'Apricot',
    ground: '#F2703A',
    ink: '#3D1442',
    highlight: '#FFFFFF',
    action: { light: '#7A2A7F', dark: '#E0A6E6' },
  },
  {
    name: 'Lemon',
    ground: '#FFD23F',
    ink: '#1A2456',
    highlight: '#2F5BEA',
    action: { light: '#2B3C96', dark: '#A5B4FF' },
  },
  {
    name: 'Mint',
    ground: '#8FE3A8',
    ink: '#0A3541',
    highlight: '#0A7A96',
    action: { light: '#0B5F7D', dark: '#7CCBEA' },
  },
  {
    name: 'Teal',
    ground: '#047A8A',
    ink: '#FFFFFF',
    highlight: '#D4F57A',
    action: { light: '#03707F', dark: '#55CFDD' },
  },
  {
    name: 'Graphite',
    ground: '#33353B',
    ink: '#FFFFFF',
    highlight: '#64B0FF',
    action: { light: '#3F424A', dark: '#D5D7DD' },
  },
];

export function paletteAt(index: number): Palette {
  return PALETTES[index] ?? PALETTES[0];
}
