/** Inter sets Latin, Greek and Cyrillic. Noto Sans sets the other scripts, and is read only as needed. */
import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

/** The font for a letter with its marks, in a text whose other letters may tell its language. */
export type FontPicker = (text: string, isBold: boolean) => (letter: string) => Font;

const SCRIPTS = `Arabic Hebrew Syriac Ethiopic Armenian Georgian Thai Lao Khmer Myanmar Devanagari
  Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam Sinhala`.split(/\s+/);
const EAST_ASIAN = /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}\uff00-\uffef]/u;
const KANA = /[\p{sc=Hira}\p{sc=Kana}]/u;

/** Each is the package `@fontsource-variable/noto-sans-NAME`. The first that has a letter sets it. */
const FAMILIES = [
  ...SCRIPTS.map((name) => ({
    name: name.toLowerCase(),
    letters: RegExp(`\\p{scx=${name}}`, 'u'),
  })),
  ...['sc', 'tc', 'jp', 'kr'].map((name) => ({ name, letters: EAST_ASIAN })),
];
/** Japanese shares its characters with Chinese, but draws some of them in its own way. */
const JAPANESE_FIRST = [{ name: 'jp', letters: EAST_ASIAN }, ...FAMILIES];

/** Between regular and bold, and used for both: pdfkit takes two weights of one file for the same font. */
const NOTO_WEIGHT = 500;
/** Each takes about 2 MB, and a text made for it could ask for 400. A Chinese name needs up to four. */
const MOST_FILES = 40;

function read(path: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(path)));
}

function open(path: string, weight?: number): Font {
  const file = create(read(path));
  if (!('characterSet' in file)) throw new Error(`${path} is not a single font`);
  const font = weight ? file.getVariation({ wght: weight }) : file;
  // A glyph first met as a part of another is cached without its letter, and could then not be copied as text.
  for (const letter of font.characterSet) font.glyphForCodePoint(letter);
  return font;
}

/** Parsing them is most of the cost of a page, so all documents share them. */
export const INTER = {
  regular: open('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: open('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

/** A family comes in files of a few hundred letters each. Its index has ranges such as `U+0600-06FF`. */
function readIndex(family: string): { path: string; letters: RegExp }[] {
  const folder = `@fontsource-variable/noto-sans-${family}`;
  const index: Record<string, string> = JSON.parse(String(read(`${folder}/unicode.json`)));
  return Object.entries(index).map(([part, ranges]) => ({
    path: `${folder}/files/noto-sans-${family}-${part.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    letters: RegExp(`[${ranges.replace(/(?:,?U\+)?([\da-f]+)/gi, '\\u{$1}')}]`, 'u'),
  }));
}

function once<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  const value = known.get(key) ?? make();
  known.set(key, value);
  return value;
}

function has(font: Font, letter: string): boolean {
  for (const part of letter)
    if (!font.hasGlyphForCodePoint(part.codePointAt(0) ?? 0) && !/\p{DI}/u.test(part)) return false;
  return true;
}

/** For one document, so that the memory of the files that it opens goes with it. */
export function createFontPicker(): FontPicker {
  const indexes = new Map<string, ReturnType<typeof readIndex>>();
  const fonts = new Map<string, Font>();

  function* candidates(families: typeof FAMILIES, letter: string): Generator<Font> {
    for (const family of families.filter(({ letters }) => letters.test(letter))) {
      for (const { path, letters } of once(indexes, family.name, () => readIndex(family.name)))
        if (letters.test(letter) && (fonts.has(path) || fonts.size < MOST_FILES))
          yield once(fonts, path, () => open(path, NOTO_WEIGHT));
    }
  }

  return (text, isBold) => {
    const families = KANA.test(text) ? JAPANESE_FIRST : FAMILIES;
    const inter = isBold ? INTER.bold : INTER.regular;
    return (letter) =>
      has(inter, letter)
        ? inter
        : (candidates(families, letter).find((font) => has(font, letter)) ?? inter);
  };
}
