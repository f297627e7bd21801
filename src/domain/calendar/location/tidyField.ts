// Reduces a location field to plain, visible text of a bounded length.

/** Far more than any address with a few long meeting links beside it. */
const MAX_FIELD_LENGTH = 4000;

const ENTITIES = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    rsquo: '’',
    nbsp: ' ',
    ndash: '–',
    mdash: '—',
    deg: '°',
    szlig: 'ß',
    shy: '',
  })
);
const ACCENTS = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    ring: '\u030A',
    cedil: '\u0327',
  })
);

const TAG = /<\/?([a-z][a-z\d]*(?::[a-z]+)?)(?:\s[^<>]*=[^<>]*|\s?\/?)>/gi;
const INLINE_TAG = /^(?:b|i|u|em|strong|span|font|sup|wbr)$/i;
const INVISIBLE =
  /[\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC\uFFFD]|[\uFE00-\uFE0F]|\u034F|\u20E3/g;
// Joiners are part of the spelling in Persian and the Indic scripts.
const STRAY_JOINER =
  /(?<![\u0621-\u064A\u0671-\u06D3]|[\u0900-\u0963]|[\u0980-\u0DFF])(?:\u200C|\u200D)/g;
const STYLED_CHARACTER = /\uD835[\uDC00-\uDFFF]|[\u2460-\u24EA\u2121]/g;
const PICTURE = /[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2190-\u21FF\u2300-\u2BFF]/g;
// Half a surrogate pair cannot be put in a URL.
const UNPRINTABLE =
  /[^\n -~\u00A0-\uFFFF]|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Cuts after a whole line or clause: half a phone number looks like a house's. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) {
    return text;
  }
  const head = text.slice(0, limit);
  const ends = ['\n', '; ', ', ', '<br'].map(end => head.lastIndexOf(end));
  return head.slice(0, Math.max(0, ...ends));
}

function decodeEntity(entity: string, name: string): string {
  if (name.startsWith('#')) {
    const code = Number(`0${name.slice(1)}`);
    return code <= 0x10ffff ? String.fromCodePoint(code) : ' ';
  }
  const accent = ACCENTS.get(name.slice(1));
  return accent
    ? name.charAt(0) + accent
    : (ENTITIES.get(name.toLowerCase()) ?? entity);
}

function replaceTag(tag: string, name: string): string {
  const target = /\shref=["']?([a-z]+:[^\s"'>]+)/i.exec(tag)?.[1];
  if (target) {
    return `\n${target}\n`;
  }
  return INLINE_TAG.test(name) ? '' : '\n';
}

export function tidyField(text: string): string {
  return (
    shorten(text, MAX_FIELD_LENGTH)
      .replace(/&(?:amp;)?(#\d+|#x[\da-f]+|[a-z]+);/gi, decodeEntity)
      .replace(TAG, replaceTag)
      // Some calendar feeds leave iCalendar's escapes in.
      .replace(/\\([,;])/g, '$1')
      .replace(/\\[nr]|[\r\v\f\u0085\u2028\u2029]/g, '\n')
      .replace(INVISIBLE, '')
      .replace(STRAY_JOINER, '')
      .replace(STYLED_CHARACTER, character => character.normalize('NFKC'))
      .replace(PICTURE, '\n')
      .replace(UNPRINTABLE, ' ')
      .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
      .normalize('NFC')
      .trim()
  );
}
