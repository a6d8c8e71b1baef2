import fc from 'fast-check';
import { parseCoordinates } from './parseCoordinates';

function createExpectedResult(latitude, longitude) {
  return {
    status: 'parsed',
    coordinates: { latitude: expect.closeTo(latitude, 3), longitude: expect.closeTo(longitude, 3) },
  };
}

const HOME = createExpectedResult(45.5231, -122.6412);

test.each([
  '45.5231, -122.6412',
  '45.5231,-122.6412',
  '  45.5231 -122.6412\n',
  '45.5231\t-122.6412',
  '45.5231\n-122.6412',
  '45.5231; -122.6412',
  '45.5231 / -122.6412',
  '(45.5231000, -122.6412000)',
  '"45.5231, -122.6412".',
  '+45.5231, −122.6412',
  '45.5231,\u00A0–122.6412',
  '\u202A45.5231, \u200E-122.6412\u202C',
  '45,5231, -122,6412',
  '45,5231 -122,6412',
  '45,5231,-122,6412',
  '45.5231° N, 122.6412° W',
  '45,52310° N, 122,64120° W',
  '45.5231° N, -122.6412° W',
  'n 45.5231 w 122.6412',
  '45.5231N122.6412W',
  '45.5231 north, 122.6412 west',
  '122.6412 W, 45.5231 N',
  'Latitude: 45.5231 Longitude: -122.6412',
  'lon=-122.6412, lat=45.5231',
  '{"lat": 45.5231, "lng": -122.6412}',
])('parses the decimal pair %j', text => {
  expect(parseCoordinates(text)).toEqual(HOME);
});

test.each([
  `45°31'23.2"N 122°38'28.3"W`,
  '45° 31′ 23″ N, 122° 38′ 28″ W',
  '45º31’23,2”N 122º38’28,3”W',
  `45°31'23.2'' -122°38'28.3''`,
  `45 deg 31' 23.16" N, 122 deg 38' 28.32" W`,
  '45 31 23 N 122 38 28 W',
  'N 45° 31.386 W 122° 38.472',
])('parses the degrees and minutes in %j', text => {
  expect(parseCoordinates(text)).toEqual(HOME);
});

test.each([
  'geo:45.5231,-122.6412',
  'geo:45.5231,-122.6412,30;crs=wgs84;u=35',
  'geo:0,0?q=45.5231,-122.6412(Home)',
  'https://www.google.com/maps/@45.5231,-122.6412,17z',
  'google.co.uk/maps?q=45.5231,-122.6412',
  'https://www.google.com/maps/search/?api=1&query=45.5231%2C-122.6412',
  'https://www.google.com/maps/search/45.5231,+-122.6412?entry=tts',
  'https://maps.apple.com/?ll=45.5231,-122.6412&q=Dropped%20Pin',
  'Marked Location\nhttps://maps.apple.com/place?coordinate=45.5231%2C-122.6412&name=Home',
  'https://www.openstreetmap.org/#map=17/45.5231/-122.6412',
  'https://www.bing.com/maps?cp=45.5231%7E-122.6412&lvl=16',
  'https://ul.waze.com/ul?ll=45.5231%2C-122.6412',
  '45.5231, -122.6412 https://maps.app.goo.gl/AbCdEf123',
])('parses the link %j', text => {
  expect(parseCoordinates(text)).toEqual(HOME);
});

test.each([
  'https://www.google.com/maps/place/Alder+St/@45.6,-122.7,12z/data=!8m2!3d45.5231!4d-122.6412',
  'https://www.google.com/maps/place/A/data=!3d45.6!4d-122.7!3m5!8m2!3d45.5231!4d-122.6412',
  `https://www.google.com/maps/place/45%C2%B031'23.2%22N+122%C2%B038'28.3%22W/@45.6,-122.7,12z`,
  'https://www.openstreetmap.org/?mlon=-122.6412&mlat=45.5231#map=12/45.6/-122.7',
])('prefers the marker to other positions in %s', text => {
  expect(parseCoordinates(text)).toEqual(HOME);
});

test.each([
  '84QVG9F5+6G',
  '84qvg9f5+6gr',
  '84QVG9F5+6G Portland',
  'https://plus.codes/84QVG9F5+6G',
])('parses the full Plus Code %j', text => {
  expect(parseCoordinates(text)).toEqual(HOME);
});

test('keeps the sign of an angle below one degree', () => {
  expect(parseCoordinates(`51°30', -0°7'30"`)).toEqual(createExpectedResult(51.5, -0.125));
});

test.each([
  ['G9F5+6G', 'shortPlusCode'],
  ['G9F5+6G Portland, Oregon', 'shortPlusCode'],
  ['84QVG9F5+', 'impreciseCode'],
  ['84QV0000+', 'impreciseCode'],
  ['-122.6412, 45.5231', 'outOfRange'],
  ['45.5231, 237.3588', 'outOfRange'],
  ['XXQVG9F5+6G', 'outOfRange'],
  ['Dropped pin\nhttps://maps.app.goo.gl/AbCdEf123', 'shortLink'],
  ['maps.apple/p/AbCdEf123', 'shortLink'],
  ['geo:0,0?q=12+Alder+Street', 'unreadableLink'],
  ['geo:39.9075,116.3972;crs=gcj02', 'unreadableLink'],
  ['https://www.google.com/maps/place/Alder+St/@45.6,-122.7,12z', 'unreadableLink'],
  ['https://www.google.com/maps/dir/45.1,-122.1/45.9,-122.9/@45.5,-122.5,9z', 'unreadableLink'],
  ['https://yandex.com/maps/?ll=37.6173%2C55.7558', 'unreadableLink'],
  ['https://maps.apple.com/?ll=45.5231%2', 'unreadableLink'],
])('rejects %j as %s', (text, expectedStatus) => {
  expect(parseCoordinates(text)).toEqual({ status: expectedStatus, message: expect.any(String) });
});

test.each([
  '',
  '12 Alder Street',
  '45.5231',
  '45,52',
  '45,52,13',
  '45.5231,2,17',
  '45.5231 - 122.6412',
  '45.5231 W 22.6412',
  '45.5231 N, 22.6412 S',
  '-45.5231 N, 122.6412 W',
  '52,5162° N, 13,3777° O',
  `45°31'23.2"N`,
  `45°31'N`,
  '45° 31.386',
  'N 45° 31.386',
  `45°71'N 122°38'W`,
  'POINT(13.3777 52.5162)',
])('does not guess a position from %j', text => {
  expect(parseCoordinates(text).status).toBe('notUnderstood');
});

test('reads any decimal pair back with either decimal mark and any separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -900_000, max: 900_000 }).map(value => value / 10_000),
      fc.integer({ min: -1_800_000, max: 1_800_000 }).map(value => value / 10_000),
      fc.constantFrom('.', ','),
      fc.constantFrom(',', ', ', ' ', '; '),
      (latitude, longitude, decimalMark, separator) => {
        const text = [latitude, longitude]
          .map(degrees => degrees.toFixed(4).replace('.', decimalMark))
          .join(separator);

        expect(parseCoordinates(text)).toEqual(createExpectedResult(latitude, longitude));
      },
    ),
    { seed: 1 },
  );
});
