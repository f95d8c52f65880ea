import { readClockTime, readCoordinates, readEndTime, readNumber } from '../parse';

it.each([
  ['150,50', 150.5],
  ['150.50', 150.5],
  [' 150 zł ', 150],
  ['1 200', 1200],
  ['1\u00A0200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
])('reads the rate %j as %d', (typed, rate) => {
  expect(readNumber('hourlyRate', typed).value).toBe(rate);
});

it.each(['1,200', '1.200'])('does not guess what %s means', (typed) => {
  expect(readNumber('hourlyRate', typed).refusal).toEqual({ kind: 'ambiguousNumber' });
});

it.each(['abc', '-5', '1e3', '1 50', '1500.555', '100001'])('refuses the rate %j', (typed) => {
  expect(readNumber('hourlyRate', typed).refusal).toEqual({
    kind: 'breaksRule',
    field: 'hourlyRate',
  });
});

it.each([
  ['0', false],
  ['1', true],
  ['744', true],
  ['745', false],
  ['10,5', false],
])('keeps the monthly limit to whole hours from 1 to 744: %s', (typed, isAccepted) => {
  expect(readNumber('monthlyLimitH', typed).ok).toBe(isAccepted);
});

it.each([
  '52.2297, 21.0122',
  '52.2297,21.0122',
  '52,2297, 21,0122',
  '52,2297 21,0122',
  '(52.2297; 21.0122)',
  '52,22970° N, 21,01220° E',
])('reads the coordinates %j', (typed) => {
  expect(readCoordinates(typed).value).toEqual({ lat: 52.2297, lon: 21.0122 });
});

it.each(['-33.45, −70.66', '33.45 S 70.66 W'])('reads %j as south and west', (typed) => {
  expect(readCoordinates(typed).value).toEqual({ lat: -33.45, lon: -70.66 });
});

it.each(['52,21', '52,21.0122', '91, 21', '21.01 E, 52.22 N', `52°13'47"N 21°00'44"E`, 'Warsaw'])(
  'refuses the coordinates %j',
  (typed) => {
    expect(readCoordinates(typed).ok).toBe(false);
  },
);

it.each([
  ['7:30', '07:30'],
  ['7.30', '07:30'],
  ['1530', '15:30'],
  ['8', '08:00'],
  ['24:00', null],
  ['7:3', null],
  ['', null],
])('reads the time %j as %j', (typed, time) => {
  expect(readClockTime(typed)).toBe(time);
});

it.each([
  ['24:00', '24:00'],
  ['2400', '24:00'],
  [' 24', '24:00'],
  ['240', '02:40'],
  ['24:01', null],
])('reads the end %j as %j', (typed, time) => {
  expect(readEndTime(typed)).toBe(time);
});

it.each([
  '180 zł/godz.',
  '180zł / h',
  '180/godz',
  '180 PLN an hour',
  '180 zł za godzinę',
  '180,- zł.',
])('reads the rate %s', (typed) => {
  expect(readNumber('hourlyRate', typed).value).toBe(180);
});

it.each([
  ['monthlyLimitH', '600 m'],
  ['radiusM', '2 km'],
  ['radiusM', '300 h'],
  ['hourlyRate', '180 h'],
])('refuses another field’s unit in %s: %s', (field, typed) => {
  expect(readNumber(field, typed).refusal).toEqual({ kind: 'breaksRule', field });
});

it.each(['52°13', '52° 13', '52°13.8', '52.2297-21.0122', '52.2297 - 21.0122'])(
  'does not take %s for two coordinates',
  (typed) => {
    expect(readCoordinates(typed).refusal).toEqual({ kind: 'notCoordinates' });
  },
);
