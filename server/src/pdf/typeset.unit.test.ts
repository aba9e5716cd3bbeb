import { expect, test } from 'vitest';
import { Document } from './document.ts';
import { createFontPicker, INTER } from './fonts.ts';
import { typeset } from './typeset.ts';

/** Every UTF-16 unit is one wide. */
function set(text: string, width = Infinity) {
  return typeset(text, {
    fontFor: createFontPicker()(text, true),
    widthOf: (runs) => runs.reduce((sum, run) => sum + run.text.length, 0),
    width,
  });
}
const textsOf = (text: string, width?: number) =>
  set(text, width).map((runs) => runs.map((run) => run.text));
const glyphsOf = (text: string) =>
  set(text)
    .flat()
    .flatMap((run) => run.font.layout(run.text).glyphs.map(({ id }) => id));

test.each(
  `محمد الأحمد, علی‌رضا پورمحمدی, ڕێبوار, שָׂרָה כהן, ܐܫܘܪ, ተስፋዬ ገብረሥላሴ, Արամ, ნინო, สมศักดิ์ น้ำผึ้ง, ສົມພອນ,
  ស្រីពៅ, အောင်ဆန်း, लक्ष्मी, শ্রীকান্ত, ਗੁਰਪ੍ਰੀਤ, કૃષ્ણ, ପ୍ରିୟଙ୍କା, கோபால், శ్రీనివాస్, ಶ್ರೀಕಾಂತ್, നായർ, ශ්‍රියානි, 王小明,
  張惠妹, 髙橋 さくら 𠮷田, 김민준, Nguyễn Thị Ánh, Áile Šiljá, Li 李 Ким محمد`.split(/,\s+/),
)('%s has no box for a missing letter', (name) => {
  expect(glyphsOf(name)).not.toContain(0);
});

test('Arabic letters join, and run from right to left', () => {
  const [joined, apart] = [glyphsOf('حسم'), Array.from('حسم').flatMap(glyphsOf)];
  expect(joined.filter((id) => apart.includes(id))).toEqual([]);
  expect(glyphsOf('دار')).toEqual(Array.from('راد').flatMap(glyphsOf));
});

test('a name that mixes directions keeps its words, brackets and digits in order', () => {
  expect(textsOf('Anna (آنا حسن) Berg')).toEqual([['Anna (', 'حسن', ' ', 'آنا', ') Berg']]);
  expect(textsOf('سارة (Sara) حسن')).toEqual([['حسن', ' (', 'Sara', ') ', 'سارة']]);
  expect(glyphsOf('۱۳۶')).toEqual(Array.from('۱۳۶').flatMap(glyphsOf));
});

test('lines break between words, and inside only a word that is too long', () => {
  expect(textsOf('Ett spö per man\n\nabcdefghi', 7).map(String)).toEqual([
    'Ett spö',
    'per man',
    '',
    'abcdefg',
    'hi',
  ]);
  expect(textsOf('محمد عبد حسن', 8)).toEqual([['عبد', ' ', 'محمد'], ['حسن']]);
});

test('one document opens a limited number of font files, however many its text asks for', () => {
  const rare = Array.from({ length: 200 }, (_, n) => String.fromCodePoint(0x4e00 + n * 103));
  const fonts = new Set(rare.map(createFontPicker()('', false)));
  fonts.delete(INTER.regular);
  expect(fonts.size).toBeLessThanOrEqual(40);
});

test('a text fits on a line of its own width', () => {
  const [pdf, text, size] = [new Document(), 'Långsjön بحيرة', 40];
  const width = pdf.printedWidth(text, { size }) + 0.01;
  expect(pdf.printedHeight(text, { size, width })).toBeLessThan(2 * size);
});
