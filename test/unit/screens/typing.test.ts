// Searches and numbers, as people really type them.

import type { Place } from '../../../src/domain/records/place';
import { isSearchable, matchingPlaces } from '../../../src/helpers/placeSearch';
import { readWholeNumber } from '../../../src/helpers/typedText';

const places = [
  { name: 'Café Müller', address: '4 Königstraße' },
  { name: '東京駅', address: '千代田区' },
  { name: 'İstinye Park', address: 'Sarıyer' },
  { name: "Mum's", address: '9 Mill Lane' },
] as Place[];

test.each([
  ['CAFE', ['Café Müller']],
  ['  muller   cafe\u0301 ', ['Café Müller']],
  ['konig', ['Café Müller']],
  ['istinye', ['İstinye Park']],
  ['東京', ['東京駅']],
  ['ｍｉｌｌ', ["Mum's"]],
  ['mum’s', ["Mum's"]],
  ['mums', ["Mum's"]],
  ['.*', []],
])('%j finds %j', (text, names) => {
  expect(matchingPlaces(places, text).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['ab', false],
  [' ab  ', false],
  ['e\u0301a', false],
  ['😀😀', false],
  ['東', false],
  ['abc', true],
  ['東京', true],
  ['서울', true],
])('%j is worth a request: %s', (text, expected) => {
  expect(isSearchable(text)).toBe(expected);
});

test.each([
  [' 25 ', 25],
  ['007', 7],
  ['２５', 25],
  ['٢٥', 25],
  ['۲۵', 25],
  ['  ', null],
  ['2.5', NaN],
  ['-3', NaN],
  ['1e2', NaN],
  ['0x10', NaN],
])('%j reads as %s', (text, expected) => {
  expect(readWholeNumber(text)).toBe(expected);
});
