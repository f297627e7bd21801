// Coordinates and map links resolve without the geocoder where they can.
// The fields are model-written and model-labelled.

import { read } from './read';

test.each([
  ['48°51′30″N 2°17′40″E', 48.85833, 2.29444],
  ['33°51\'24.5"S 151°12\'55.1"E', -33.8568, 151.2153],
  ['N 47° 36.372 W 122° 19.926', 47.6062, -122.3321],
  ['51.5007 -0.1246', 51.5007, -0.1246],
  ['48,8584; 2,2945', 48.8584, 2.2945],
  ['Trailhead 46.7860, -121.7353', 46.786, -121.7353],
  ['lat: 35.6586, lng: 139.7454', 35.6586, 139.7454],
  ['GEO:48.2010,16.3695', 48.201, 16.3695],
  ['-33.8688,151.2093', -33.8688, 151.2093],
  ['40.7128° N 74.0060° W', 40.7128, -74.006],
  ['40°41′21″N, 74°2′40″W', 40.68917, -74.04444],
  ['N51.4779 W0.0015', 51.4779, -0.0015],
  ['GPS: 45.8326, 6.8652 (car park)', 45.8326, 6.8652],
  ['37.7749, −122.4194', 37.7749, -122.4194],
  ['52.52, 13.405', 52.52, 13.405],
  ['geo:37.78,-122.4?z=12', 37.78, -122.4],
  ['geo:35.0116,135.7681', 35.0116, 135.7681],
  ['64.1466,-21.9426', 64.1466, -21.9426],
  ['22°54′30″S 43°11′47″W', -22.90833, -43.19639],
  ['S 33.9249, E 18.4241', -33.9249, 18.4241],
  ['https://www.google.com/maps/@35.6586,139.7454,17z', 35.6586, 139.7454],
  ['https://www.google.co.uk/maps/place/51.5007,-0.1246', 51.5007, -0.1246],
  [
    'https://maps.apple.com/?ll=37.8199,-122.4783&q=Golden%20Gate',
    37.8199,
    -122.4783,
  ],
  [
    'https://maps.apple.com/place?coordinate=48.8606,2.3376&name=Louvre',
    48.8606,
    2.3376,
  ],
  ['https://www.bing.com/maps?cp=47.6205~-122.3493&lvl=16', 47.6205, -122.3493],
  ['https://yandex.ru/maps/?pt=37.6208,55.7539&z=17', 55.7539, 37.6208],
  ['https://share.here.com/l/52.5163,13.3777,Gate', 52.5163, 13.3777],
  ['https://www.openstreetmap.org/#map=18/59.3293/18.0686', 59.3293, 18.0686],
  [
    'https://www.waze.com/live-map/directions?to=ll.32.0853%2C34.7818',
    32.0853,
    34.7818,
  ],
  [
    'http://maps.google.com/maps?daddr=41.8902,12.4922&saddr=41.9,12.5',
    41.8902,
    12.4922,
  ],
  ['https://www.google.com/maps/search/41.8902,+12.4922', 41.8902, 12.4922],
  ['google.com/maps?q=loc:41.8902+12.4922', 41.8902, 12.4922],
  ['maps://?daddr=34.0522,-118.2437', 34.0522, -118.2437],
  ['https://wego.here.com/?map=52.5200,13.4050,15,normal', 52.52, 13.405],
  [
    'https://bing.com/maps/default.aspx?rtp=~pos.47.6097_-122.3422_Market',
    47.6097,
    -122.3422,
  ],
  [
    'https://yandex.com/maps/213/moscow/?ll=37.6176%2C55.7558&z=12',
    55.7558,
    37.6176,
  ],
  [
    'Picnic spot (https://maps.google.com/?q=51.5073,-0.1657)',
    51.5073,
    -0.1657,
  ],
  [
    'https://maps.apple.com/?daddr=45.5152,-122.6784&dirflg=d',
    45.5152,
    -122.6784,
  ],
  ['https://www.google.com/maps?ll=50.0875,14.4213&z=15', 50.0875, 14.4213],
  [
    "https://www.google.com/maps/place/41%C2%B024'12.2%22N+2%C2%B010'26.5%22E/@41.40,2.17,17z",
    41.40339,
    2.17403,
  ],
  ['https://ul.waze.com/ul?ll=40.6892%2C-74.0445', 40.6892, -74.0445],
])('%s is at %d, %d', (field, lat, lon) => {
  expect(read(field)).toMatchObject({
    kind: 'coordinates',
    point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  });
});

test.each([
  [
    'https://www.google.com/maps/dir/Home/Union+Station,+Denver/',
    'Union Station, Denver',
  ],
  ['https://www.google.com/maps/place/Pike+Place+Market', 'Pike Place Market'],
  ['geo:0,0?q=1600+Pennsylvania+Ave+NW', '1600 Pennsylvania Ave NW'],
  ['https://waze.com/ul?q=66%20Acacia%20Avenue', '66 Acacia Avenue'],
  ['https://maps.apple.com/?q=Ferry+Building', 'Ferry Building'],
  [
    'https://www.openstreetmap.org/search?query=Alexanderplatz%20Berlin',
    'Alexanderplatz Berlin',
  ],
  [
    'https://www.google.com/maps/dir/?api=1&destination=Fenway+Park%2C+Boston',
    'Fenway Park, Boston',
  ],
  ['https://www.bing.com/maps?q=Pike+Place+Market', 'Pike Place Market'],
  ['https://maps.apple.com/?q=14+Elm+Road,+door+code+4471', '14 Elm Road'],
])('%s is looked up as %j', (field, query) => {
  expect(read(field)).toEqual({ kind: 'search', query });
});

test("a link's pin outranks the middle of its view, and brings its name", () => {
  expect(
    read(
      'https://www.google.com/maps/place/Ely+Cathedral/@52.39,0.25,14z/data=!3d52.3986!4d0.2639'
    )
  ).toEqual({
    kind: 'coordinates',
    point: { lat: 52.3986, lon: 0.2639 },
    label: 'Ely Cathedral',
  });
});

test('a label holds no secret', () => {
  expect(read('Boat House, gate code 4471, 52.3986, 0.2639').label).toBe(
    'Boat House'
  );
});
