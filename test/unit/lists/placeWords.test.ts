// What is said of a place's learned adjustments.

import { describeLearned } from '../../../src/helpers/placeWords';

it('lists what was learned from Monday on, with a true minus sign', () => {
  expect(
    describeLearned({ learnedAdjustMin: [-10, -4, 0, 0, 0, 0, 0] })
  ).toEqual(['Monday −4 min', 'Sunday −10 min']);
});
