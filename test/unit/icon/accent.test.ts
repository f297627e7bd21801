// No palette or hex colour makes text unreadable, and each finds its icon.

import fc from 'fast-check';
import { accentFor, nearestPalette } from '../../../src/theme/accent';
import { contrastBetween } from '../../../src/theme/contrast';
import { PALETTES } from '../../../src/theme/palettes';
import { themeFor } from '../../../src/theme/theme';

const BEHIND_OR_ON_TOP = [
  'page',
  'inset',
  'card',
  'sageTint',
  'amberTint',
  'redTint',
  'onFill',
];

function worstContrast(accent) {
  const ratios = ['light', 'dark'].flatMap(scheme => {
    const { colors } = themeFor(scheme, accent[scheme]);
    return BEHIND_OR_ON_TOP.map(name =>
      contrastBetween(colors.action, colors[name])
    );
  });
  return Math.min(...ratios);
}

test('contrast follows WCAG', () => {
  expect(contrastBetween('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastBetween('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(contrastBetween('#0000FF', '#FFFFFF')).toBeCloseTo(8.59);
});

test('the default is the blue of the look', () => {
  expect(accentFor({ palette: 0, customHex: null })).toEqual({
    exact: '#0761E0',
    light: '#0761E0',
    dark: '#64B0FF',
  });
});

test.each(PALETTES.map((colours, palette) => ({ ...colours, palette })))(
  '$name is readable, and is its own nearest palette',
  ({ palette, ground, ink }) => {
    const accent = accentFor({ palette, customHex: null });
    expect(worstContrast(accent)).toBeGreaterThanOrEqual(4.5);
    expect(contrastBetween(ink, ground)).toBeGreaterThanOrEqual(4.5);
    expect(nearestPalette(ground)).toBe(palette);
  }
);

test('no hex colour makes text unreadable', () => {
  const hex = fc
    .nat(0xffffff)
    .map(value => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
  fc.assert(
    fc.property(hex, customHex => {
      const accent = accentFor({ palette: 0, customHex });
      expect(accent.exact).toBe(customHex);
      expect(worstContrast(accent)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 20270412, numRuns: 2000, examples: [['#000000'], ['#FFFFFF']] }
  );
});

test('a colour that reads already is left alone', () => {
  expect(accentFor({ palette: 0, customHex: '#5B21B6' }).light).toBe('#5B21B6');
  expect(accentFor({ palette: 0, customHex: '#FFD60A' }).dark).toBe('#FFD60A');
});

test.each([
  ['#000080', 'Blue'],
  ['#800080', 'Violet'],
  ['#FFC0CB', 'Berry'],
  ['#8B4513', 'Apricot'],
  ['#FFFF00', 'Lemon'],
  ['#006400', 'Mint'],
  ['#00FFFF', 'Teal'],
  ['#FFFFFF', 'Graphite'],
  ['#000000', 'Graphite'],
])('%s is nearest to %s', (hex, name) => {
  expect(PALETTES[nearestPalette(hex)].name).toBe(name);
});
