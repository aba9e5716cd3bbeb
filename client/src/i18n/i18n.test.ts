import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import type { Language } from '@fishing-permits/domain/languages';
import { addCatalogue, wordsIn } from '@fishing-permits/domain/words';
import { phone } from '@test/phone';
import { act, renderHook } from '@testing-library/react-native';
import { useDescribeError } from './describe-error';
import { useFormat } from './format';
import { currentLanguage, setLanguage } from './language';
import { useWords } from './use-words';

afterEach(() => act(() => setLanguage('en')));

test('words follow the chosen language, which is remembered', async () => {
  const { result } = await renderHook(() => useWords('explore'));
  const waters = () => [0, 1, 2].map((count) => result.current('waters', { count }));
  expect(waters()).toEqual(['0 waters', '1 water', '2 waters']);
  await act(() => setLanguage('sv'));
  expect(waters()).toEqual(['0 vatten', '1 vatten', '2 vatten']);
  expect(phone.preferences.get('language')).toBe('sv');
});

test('of two quick choices of language the later one holds', async () => {
  await Promise.all([setLanguage('de'), setLanguage('en')]);
  expect(currentLanguage()).toBe('en');
  expect(phone.preferences.get('language')).toBe('en');
});

test('a phone knows the plural forms of Polish, though its engine does not', () => {
  const polish = 'pl' as Language;
  const explore = { waters_one: 'woda', waters_few: 'wody', waters_many: 'wód' };
  addCatalogue(polish, { explore });
  const t = wordsIn(polish, 'explore');
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  expect([1, 2, 5, 22].map((count) => t('waters', { count })).join(' ')).toBe('woda wody wód wody');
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
