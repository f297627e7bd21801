// A saved place's name settles a location field, unless an address is written.

import { read } from './read';

const SAVED = ['Home', 'Office', 'Starbucks', 'Ely', 'Room 12', 'Acme Labs'];

test.each([
  [' home\n', 'Home'],
  ['At the office', 'Office'],
  ['Room 12', 'Room 12'],
  ['Office; Microsoft Teams Meeting', 'Office'],
  ['Office or Zoom', 'Office'],
  ['Office, Room 4', 'Office'],
  ['Home (door code 4471)', 'Home'],
  ['Boardroom, Acme Labs', 'Acme Labs'],
  ['Acme Labs - Room 4', 'Acme Labs'],
  ['https://zoom.us/j/81234509876 | Starbucks', 'Starbucks'],
])('%j is the saved %s', (field, placeId) => {
  expect(read(field, SAVED)).toEqual({ kind: 'saved', placeId });
});

test.each([
  ['Starbucks, 14 Elm Road', 'Starbucks, 14 Elm Road'],
  ['Office, 14 Elm Road', '14 Elm Road'],
  ['The Cutter Inn, Ely', 'The Cutter Inn, Ely'],
  ['Home Depot', 'Home Depot'],
])('%j is somewhere else', (field, query) => {
  expect(read(field, SAVED)).toEqual({ kind: 'search', query });
});
