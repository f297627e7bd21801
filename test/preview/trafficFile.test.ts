// Recordings of drive times, as people and spreadsheets save them.

import { travelSecAt } from '../../dev/phone/world/traffic';
import { START_TIME, START_ZONE, zoneNamed } from '../../dev/phone/world/zones';
import {
  playFromNow,
  readTrafficFile,
} from '../../dev/preview/panel/trafficFile';
import { MINUTE } from '../../src/domain/time';

/** The drive at 08:00, when the file is loaded, and five minutes later. */
function play(text: string) {
  const series = playFromNow(
    readTrafficFile(text),
    START_TIME,
    zoneNamed(START_ZONE)
  );
  return [0, 5].map(minute =>
    travelSecAt(series, START_TIME + minute * MINUTE)
  );
}

test.each([
  'time,travelSec\n2012-03-01T07:50:00-08:00,600\n2012-03-01T08:10:00-08:00,1000\n',
  'time,travelSec\n2012-03-11T07:50:00-08:00,6E+02\n2012-03-11T09:10:00-07:00,１０００',
  'time,travelSec\r\n2012-03-01 08:10,1000\r\n\r\n2012-03-01 07:50,600',
  '\uFEFFMy commute\n\nTravel_Sec;Time\n600,0;07:50\n1000,0;8:10:00\n;\n',
  '"time"\t"travelSec"\tnote\n 7:50 AM \t600\twet\n08:10 am\t1000\t',
])('plays from the time of day: %j', text => {
  expect(play(text)).toEqual([800, 900]);
});

test('a recording of another time of day plays from its start', () => {
  expect(play('time,travelSec\n17:00,600\n17:10,800')).toEqual([600, 700]);
});

test.each([
  ['', 'Line 1: expected the header'],
  ['08:00,600', 'Line 1: expected the header'],
  ['time,travelSec\n', 'Line 2: there are no readings'],
  [
    'time,travelSec\n08:00,600\n\n01/02/2027 08:05,600',
    'Line 4: “01/02/2027 08:05” is not a time',
  ],
  ['time,travelSec\n08:00,', 'Line 2: “” is not plain seconds'],
  ['time,travelSec\n08:00,-5', 'Line 2: “-5” is not plain seconds'],
  ['time;travelSec\n08:00;1.200', 'Line 2: “1.200” is not plain seconds'],
  ['time,travelSec\n08:00,1,200', 'Line 2: “200” lies beyond the last column'],
])('%j is refused with its line', (text, message) => {
  expect(() => readTrafficFile(text)).toThrow(message);
});
