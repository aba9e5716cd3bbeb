import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { usedWords } from '../test/used-words.ts';
import { isErrorCode } from './api/refusal.ts';
import { LANGUAGES } from './languages.ts';
import { addCatalogue, wordsIn } from './words.ts';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const read = (language: string) =>
  JSON.parse(readFileSync(`domain/locales/${language}.json`, 'utf8'));

function flatten(group: object, path = ''): [key: string, text: string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

/** A catalogue's texts by message. A message with plural forms has several. */
function messagesOf(language: string) {
  return Map.groupBy(flatten(read(language)), ([key]) => key.replace(PLURAL_FORM, ''));
}

/** A plural form may spell out its number, as in "one day". */
function placeholdersOf([key, text]: [string, string]) {
  const names = text.match(/\{\{.*?\}\}/g) ?? [];
  return new Set(PLURAL_FORM.test(key) ? [...names, '{{count}}'] : names);
}

const english = messagesOf('en');

test('every catalogue belongs to a language', () => {
  const files = readdirSync('domain/locales').filter((name) => name.endsWith('.json'));
  expect(files.sort()).toEqual(LANGUAGES.map((language) => `${language}.json`).sort());
});

describe.each(LANGUAGES)('the catalogue %s', (language) => {
  const messages = messagesOf(language);

  test('has every message, and no other', () => {
    const written = [...messages].filter(([, texts]) => texts.every(([, text]) => text.trim()));
    expect(new Set(written.map(([name]) => name))).toEqual(new Set(english.keys()));
  });

  test('has the English placeholders', () => {
    for (const [name, [original]] of english) {
      for (const text of messages.get(name) ?? []) {
        expect.soft(placeholdersOf(text), text[0]).toEqual(placeholdersOf(original!));
      }
    }
  });

  test('has the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    for (const [name, texts] of messages) {
      const forms = [...texts, ...(english.get(name) ?? [])];
      if (!forms.some(([key]) => PLURAL_FORM.test(key))) continue;
      expect
        .soft(texts.map(([key]) => key).sort())
        .toEqual(pluralCategories.map((form) => `${name}_${form}`).sort());
    }
  });
});

describe('the source', () => {
  const uses = usedWords();

  test('writes out each key, or the group that it is chosen from', () => {
    expect(uses.filter(({ key }) => !key).map(({ file }) => file)).toEqual([]);
  });

  test('uses every message', () => {
    const isUsed = (name: string) => {
      const [, home, path] = /^(\w+)\.(.+)/.exec(name)!;
      return uses.some(
        ({ section, key }) =>
          key?.test(path!) &&
          (section === home || (home === 'common' && !english.has(`${section}.${path}`))),
      );
    };
    expect([...english.keys()].filter((name) => !isUsed(name))).toEqual([]);
  });

  test('has a refusal for each code that has words', () => {
    expect(Object.keys(read('en').refusals.codes).filter((code) => !isErrorCode(code))).toEqual([]);
  });
});

test('a user’s text stays as they wrote it', () => {
  addCatalogue('en', read('en'));
  const area = 'Åsa & <Bo> $& {{number}} $t(notYou)';
  expect(wordsIn('en', 'mail')('purchase.subject', { area, number: '123', count: 1 })).toBe(
    `Your fishing permit for ${area}: 123`,
  );
});
