// Whatever is mixed with an address, and however, no secret reaches the query.
// The addresses and the secrets' forms are model-written.

import fc from 'fast-check';
import { read } from './read';

const SEEDED = { seed: 20270412, numRuns: 1500 };

// Secrets are made of 7, 8, 9, q, x and z, which no address here contains.
const LEAK = /[789qxz@]/i;

const ADDRESSES = [
  ['410 Terry Ave N', ', Seattle, WA'],
  ['25 Bank St', ', London E14 5JP'],
  ['60 Wall Street', ', New York, NY 10005'],
  ['14 Elm Road', ''],
  ['Torstraße 120', ', 10115 Berlin'],
  ['5 rue Daunou', ', Paris'],
  ['Calle Mayor, 45', ', Madrid'],
  ['Rua Augusta, 1500', ' - São Paulo - SP, 01304-001'],
  ['Damrak 1', ', 1012 LG Amsterdam'],
  ['ул. Арбат, 10', ', Москва'],
  ['東京都港区六本木6-10-1', ''],
  ['서울특별시 강남구 테헤란로 152', ''],
  ['Science Museum', ''],
];

const PHONE_SHAPES = [
  '+1 ###-###-####',
  '(###) ###-####',
  '###.###.####',
  '###-####',
  '##########',
  '+44 (0)## #### ####',
  '0#### ######',
  '0# ## ## ## ##',
  '0#.##.##.##.##',
  '0##/### ## ##',
  '0#-####-####',
  '(##) #####-####',
  '### ### ###',
  '#### ####',
  '+# (###) ###-##-##',
  '###-###-#### ext. ###',
];

const from = (characters, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });
const oneOf = (...texts) => fc.constantFrom(...texts);
const joined = (...parts) => fc.tuple(...parts).map(texts => texts.join(''));
const shaped = shapes =>
  fc
    .tuple(oneOf(...shapes), from('789', 30, 30))
    .map(([shape, digits]) => shape.replace(/#/g, (_mark, at) => digits[at]));

const digits = from('789', 4, 8);
const token = from('789qxzQXZ', 5, 12);
const is = oneOf(' ', ': ', ':', ' : ', ' = ', ' is ', ':\n', ' - ');

const secret = fc.oneof(
  joined(oneOf('', 'Tel. ', 'call ', 'T: ', '☎ '), shaped(PHONE_SHAPES)),
  joined(shaped(['+1##########,,#########']), oneOf('#', '#,,,,*9787#')),
  joined(
    oneOf(
      'Passcode',
      'password',
      'PW',
      'Kennwort',
      'Mot de passe',
      'パスワード'
    ),
    is,
    fc.oneof(digits, token, joined(token, oneOf(...',;!.-/(@ '), token))
  ),
  joined(
    oneOf('PIN', 'door code', 'Gate code', 'digicode', 'Türcode', 'код'),
    is,
    fc.oneof(digits, token, shaped(['## ## ##', '###-###'])),
    oneOf('', '#')
  ),
  joined(
    oneOf('Meeting ID', 'Zoom', 'ID', 'Webex', 'Access code', '会议号'),
    is,
    shaped(['### #### ####', '###-###-###', '###########'])
  ),
  joined(
    oneOf(
      'https://zoom.us/j/1?pwd=',
      'meet.example.org/',
      'www.example.de/',
      'sip:'
    ),
    token
  ),
  joined(token, oneOf('@example.com', '.sam@example.co.uk'))
);

const toFullWidth = text =>
  text.replace(/[!-~]/g, mark =>
    String.fromCharCode(mark.charCodeAt(0) + 0xfee0)
  );
const disguised = fc
  .tuple(
    secret,
    oneOf(
      text => text,
      text => text,
      text => text.replace(/ /g, '\u00A0').replace(/-/g, '\u2011'),
      text => [...text].join('\u200B'),
      text => `<b>${text.replace(/ /g, '&nbsp;')}</b>`,
      toFullWidth
    )
  )
  .map(([text, disguise]) => disguise(text));

const gap = oneOf(', ', '; ', '\n', ' | ', ' - ', ' / ', '<br>');

test('a secret beside an address is dropped, and the street is kept', () => {
  const layout = oneOf(
    (address, between, one) => address + between + one,
    (address, between, one) => one + between + address,
    (address, _between, one) => `${address} (${one})`,
    (address, between, one, two) => [one, address, two].join(between),
    (address, between, one, two) => [address, one, two].join(between)
  );
  fc.assert(
    fc.property(
      oneOf(...ADDRESSES),
      layout,
      gap,
      disguised,
      disguised,
      ([street, town], lay, between, one, two) => {
        const { query } = read(lay(street + town, between, one, two));
        expect(query).toContain(street);
        expect(query.normalize('NFKC')).not.toMatch(LEAK);
      }
    ),
    SEEDED
  );
});

test('secrets that run on from an address or each other never leak', () => {
  fc.assert(
    fc.property(
      oneOf(...ADDRESSES, ['', '']),
      fc.array(disguised, { minLength: 1, maxLength: 3 }),
      (address, secrets) => {
        const { query = '' } = read([address.join(''), ...secrets].join(' '));
        expect(query.normalize('NFKC')).not.toMatch(LEAK);
      }
    ),
    SEEDED
  );
});

test.each([1000, 4000])(
  'the limit at %i characters never leaves half a phone number',
  limit => {
    for (let length = limit - 50; length < limit; length++) {
      const padding = (limit === 4000 ? 'https://' : '').padEnd(length, '-');
      const { query = '' } = read(`${padding}\n14 Elm Road 787 989 7878`);
      expect(['', '14 Elm Road']).toContain(query);
    }
  }
);

test.each(['a', '1 ', '(', '<a ', 'room ', 'code ', 'a.', '東', '😀', ', '])(
  'an address is found before 100 KB of %j',
  unit => {
    const field = `14 Elm Road, Ely; ${unit.repeat(100_000)}`;
    expect(read(field)).toEqual({ kind: 'search', query: '14 Elm Road, Ely' });
  }
);

test('any text gives a reading whose query can go in a URL', () => {
  const unit = fc.oneof(
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
    oneOf(...'()<>,;:%&# \n', '&#xD800;', '1 Elm Rd', 'geo:', '?q=', 'Room')
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), field => {
      const { query = 'none' } = read(field);
      expect(encodeURIComponent(query)).not.toMatch(/^$|%0A|%EF%BF%B[CD]/);
    }),
    SEEDED
  );
});
