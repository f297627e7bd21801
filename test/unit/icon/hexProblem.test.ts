// A refused hex colour is explained by its cause.

import { hexProblem } from '../../../src/components/icon/hexProblem';

test.each([
  ['  ', 'Type # and six characters from 0–9 and A–F.'],
  ['1a2b3c', 'Start with #, as in #1a2b3c.'],
  [' #f80 ', 'Write a short colour in full: #ff8800.'],
  ['#1a2b3', 'Use six characters after the #. This has 5.'],
  ['#1a2b3cff', 'Use six characters after the #. This has 8.'],
  ['##1a2b3c', 'Use one #, at the start.'],
  ['#1a 2b 3c', 'Take out the space or invisible character.'],
  ['#1a2b3c\u200B', 'Take out the space or invisible character.'],
  ['#FFOO00', "“O” can't be used. After the #, use only 0–9 and A–F."],
  ['#12345🎨', "“🎨” can't be used. After the #, use only 0–9 and A–F."],
])('%j: %s', (typed, message) => {
  expect(hexProblem(typed)).toBe(message);
});
