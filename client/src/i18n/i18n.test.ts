import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { phone } from '@test/phone';
import { act, renderHook } from '@testing-library/react-native';
import { useDescribeError } from './describe-error';
import { useFormat } from './format';
import { setLanguage } from './language';
import { defineStrings, useStrings } from './use-strings';

// As on Hermes.
delete Intl.PluralRules;

const strings = defineStrings({
  en: { trips_one: '{{count}} trip', trips_other: '{{count}} trips', hello: 'Hello {{name}}' },
  sv: { trips_one: '{{count}} tur', trips_other: '{{count}} turer', hello: 'Hej {{name}}' },
  de: { trips_one: '{{count}} Tour', trips_other: '{{count}} Touren', hello: 'Hallo {{name}}' },
});

afterEach(() => act(() => setLanguage('en')));

test('words follow the chosen language, which is remembered', async () => {
  const { result } = await renderHook(() => useStrings(strings));
  const trips = () => [0, 1, 2].map((count) => result.current('trips', { count }));
  expect(trips()).toEqual(['0 trips', '1 trip', '2 trips']);
  await act(() => setLanguage('sv'));
  expect(trips()).toEqual(['0 turer', '1 tur', '2 turer']);
  expect(phone.preferences.get('language')).toBe('sv');
});

test('a user’s text stays as they wrote it', async () => {
  const { result } = await renderHook(() => useStrings(strings));
  const name = 'Åsa & <Bo> $& {{name}} $t(trips_one)';
  expect(result.current('hello', { name })).toBe(`Hello ${name}`);
});

test('times are Swedish in summer and winter, and figures take the right unit', async () => {
  const { current: format } = (await renderHook(useFormat)).result;
  expect(format.dateTime('2027-06-30T22:30:00Z')).toBe('1 Jul 2027, 00:30');
  expect(format.dateTime('2027-01-06T22:30:00Z')).toBe('6 Jan 2027, 23:30');
  expect(format.date('2027-01-06')).toBe('6 Jan 2027');
  const figures = [
    ...[846, 996, 4240, 37_400].map(format.distance),
    ...[1, 999_500].map(format.fileSize),
  ];
  expect(figures.join(', ').replaceAll('\u00a0', ' ')).toBe(
    '850 m, 1 km, 4.2 km, 37 km, 1 kB, 1 MB',
  );
});

test('an error is put in the reader’s words, never a programmer’s', async () => {
  const { current: describeError } = (await renderHook(useDescribeError)).result;
  expect(describeError(new Refusal('unreadable_code'))).toBe('Unreadable code');
  expect(describeError(new Unreachable())).toMatch(/could not be reached. Try again/);
  expect(describeError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
