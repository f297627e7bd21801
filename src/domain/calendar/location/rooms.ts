// Takes rooms and floors out of a location field, along with the rooms' names.

import { evidenceIn, isAddress, NUMBERED_STREET, PLACE_WORD } from './evidence';
import { cut, fold } from './folding';
import { WORD_END, WORD_START } from './words/anyOf';
import { LITTLE_WORD } from './words/filler';
import {
  INSTITUTION,
  ROOM_AS_BUSINESS,
  STREET_ENDING,
  STREET_OPENING,
} from './words/places';
import {
  FLOOR,
  FLOOR_NAME,
  NUMBERED_ROOM,
  ROOM,
  ROOM_FACILITY,
} from './words/rooms';

const NUMBER = `\\.?[ -]?(?:#|no\\.? ?|nr\\.? ?|№ ?)?(?:(?:[a-z]{1,2}[.-]?)?\\d[\\da-z./-]*|[a-z]${WORD_END}(?!'))`;
const ORDINAL = `(?<![\\d-])\\d{1,3}(?:st|nd|rd|th|er|e|eme|de|[.°ªoa]|-?й)?`;

// "3rd floor", "Level 5" and "18階", but not Florida's "FL 33101".
const FLOOR_PHRASE = [
  `(?:${ORDINAL}|${FLOOR_NAME})[ -]?(?:${FLOOR}(?! \\d{1,2}\\b(?! [a-z]))|\\bfl\\b(?! \\d{5}))\\.?`,
  `(?:${FLOOR}|${WORD_START}fl)[.:]? ?-?\\d{1,3}\\b`,
  `(?:地下|\\bb|(?<![\\d-]))\\d{1,3}(?:[階层層楼樓층]|/f\\b|f$)`,
].join('|');
// Booking systems name rooms by site, floor and name: "LON-4-Thames".
const BOOKING_NAME = '^[a-z]{2,}\\d*(?:-[a-z]+){0,3}-[a-z]?\\d[a-z\\d.]*-.*';

// "第3会議室", "Room 2.14" and "301호".
const ROOM_WITH_NUMBER = [
  `(?:第.|(?<![\\d-])\\d+)${ROOM}(?:${NUMBER})?`,
  `(?:${ROOM}|${NUMBERED_ROOM})(?! ${NUMBERED_STREET})${NUMBER}`,
  '(?<![\\d-])\\d+[室호]',
].join('|');

// A business is matched first and outside any group, so that it is passed over.
const INTERIOR = new RegExp(
  `${ROOM_AS_BUSINESS}(?! \\d)|(${FLOOR_PHRASE})|(${ROOM_WITH_NUMBER})|(${ROOM}|${BOOKING_NAME})`,
  'g'
);
const FACILITIES = new RegExp(
  ` ?[([](?:(?:\\d{1,3}(?!\\d)|${ROOM_FACILITY})[ ,:./]{0,2}){1,5}[)\\]]`,
  'g'
);

// "La Salle Street", "12 Sala Daeng Road", "Via Sala".
const NAME_CONTINUES = new RegExp(`^ (?:${STREET_ENDING}|${INSTITUTION}$)`);
const NAME_BEGAN = new RegExp(
  `^(?:\\d+ )?${STREET_OPENING} (?:${LITTLE_WORD} ){0,2}$`
);
const STREET = new RegExp(`\\b${NUMBERED_STREET}`);
const UP_TO_LAST_PLACE_WORD = new RegExp(
  `^(?:\\d{4,5} (?:[a-z]{2} )?\\S+$|.*(?:${PLACE_WORD}(?: [ns]?[ew]?\\b)?|\\d[a-z号號]{0,2}))`
);
const HAS_INSTITUTION = new RegExp(INSTITUTION);
const PLACE_INTRODUCED = /(?:^| )(?:at|in|im|@|au|en) /;

/** Rewrites "Thames (8) [VC]" as "Thames room", which is what it means. */
export function withFacilitiesAsRooms(text: string): string {
  return cut(text, FACILITIES, () => ' room');
}

function isPartOfName(folded: string, start: number, end: number): boolean {
  const street = STREET.exec(folded);
  return (
    folded === 'la salle' ||
    NAME_CONTINUES.test(folded.slice(end)) ||
    NAME_BEGAN.test(folded.slice(0, start)) ||
    (street !== null &&
      street.index < start &&
      street.index + street[0].length > end)
  );
}

// The words just before "Room" are usually its name.
function placeBefore(text: string, roomHasNumber: boolean): string {
  const folded = fold(text);
  const end = UP_TO_LAST_PLACE_WORD.exec(folded)?.[0].length ?? 0;
  const evidence = evidenceIn(text);
  if (evidence === 'venue' && roomHasNumber) {
    return text;
  }
  const isVenue =
    evidence === 'venue' && (end < text.length || HAS_INSTITUTION.test(folded));
  return isAddress(evidence) || isVenue ? text.slice(0, end) : '';
}

// So are the words just after it.
function placeAfter(text: string, roomHasNumber: boolean): string {
  const folded = fold(text);
  const introduction = PLACE_INTRODUCED.exec(folded);
  if (introduction) {
    return text.slice(introduction.index + introduction[0].length);
  }
  const street = STREET.exec(folded);
  if (street) {
    return text.slice(street.index);
  }
  const isPlace =
    isAddress(evidenceIn(text)) ||
    HAS_INSTITUTION.test(folded) ||
    / (?:hall|building)$/.test(folded);
  return roomHasNumber && isPlace ? text : '';
}

/**
 * What may be a place on each side of a clause's first room or floor, or null
 * if it has neither.
 */
export function splitAtRoom(clause: string): [string, string] | null {
  const folded = fold(clause);
  for (const match of folded.matchAll(INTERIOR)) {
    const [phrase, floor, numberedRoom, otherRoom] = match;
    const end = match.index + phrase.length;
    if (
      (floor ?? numberedRoom ?? otherRoom) &&
      !isPartOfName(folded, match.index, end)
    ) {
      const before = clause.slice(0, match.index).trim();
      const after = clause.slice(end).trim();
      return [
        floor ? before : placeBefore(before, !otherRoom),
        placeAfter(after, !otherRoom),
      ];
    }
  }
  return null;
}
