// Which event titles count as important.

import { keywordMatcher } from '../../src/domain/calendar/keywords';

test.each([
  ['interview', 'Second INTERVIEW, on site', true],
  ['interview', 'Interviewing skills', false],
  ['board  meeting', 'Q3 Board-Meeting', true],
  ['1:1', 'Weekly 1:1', true],
  ['1:1', 'At 11:15', false],
  ['Prüfung', 'PRÜFUNG Mathe', true],
  ['суд', 'Судно', false],
  ['面接', '最終面接です', true],
  ['❗', 'Dentist ❗', true],
  ['.*', 'Lunch', false],
])('%j in %j is %s', (keyword, title, isImportant) => {
  expect(keywordMatcher([keyword])(title)).toBe(isImportant);
});
