// Meeting keywords, as people type and paste them.

import { readKeywords } from '../../../src/helpers/keywordList';

it.each([
  ['', []],
  [' , ;\n', []],
  ['interview,board', ['interview', 'board']],
  ['  Board \t  Meeting ,, 1:1 ,', ['Board Meeting', '1:1']],
  ['CEO; ceo\r\nＣＥＯ', ['CEO']],
  ['面接、会議，\u3000重要', ['面接', '会議', '重要']],
  ['مقابلة، اجتماع', ['مقابلة', 'اجتماع']],
])('%j is read as %j', (typed, keywords) => {
  expect(readKeywords(typed)).toEqual(keywords);
  expect(readKeywords(keywords.join(', '))).toEqual(keywords);
});
