// Every colour that the screens set text in can be read on what lies under it.

import { DEFAULT_SETTINGS } from '../../../src/domain/records/settings';
import { accentFor } from '../../../src/theme/accent';
import { contrastBetween } from '../../../src/theme/contrast';
import { themeFor } from '../../../src/theme/theme';

const INKS = ['text', 'secondary', 'action', 'sage', 'amber', 'red'] as const;
const SURFACES = [
  'page',
  'inset',
  'card',
  'sageTint',
  'amberTint',
  'redTint',
] as const;

describe.each(['light', 'dark'] as const)('%s', scheme => {
  const { colors } = themeFor(scheme, accentFor(DEFAULT_SETTINGS)[scheme]);

  test.each(INKS)('%s reaches 4.5:1 on every surface', ink => {
    const tooFaintOn = SURFACES.filter(
      surface => contrastBetween(colors[ink], colors[surface]) < 4.5
    );
    expect(tooFaintOn).toEqual([]);
  });

  test.each(INKS)('a label reaches 4.5:1 on a fill of %s', fill => {
    expect(contrastBetween(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(
      4.5
    );
  });

  test('an alternate route reaches 3:1 on the sketch', () => {
    expect(
      contrastBetween(colors.alternateRoute, colors.inset)
    ).toBeGreaterThanOrEqual(3);
  });
});
