import { assert, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './fold-text.ts';

test.each([
  ['VÄNERN', 'vanern'],
  ['Åsnen'.normalize('NFD'), 'asnen'],
  ['  Lill–Jängen (övre) ', 'lill jangen ovre'],
  ['Røssvatnet, Færen', 'rossvatnet faren'],
  ['Čieŋalluoppal Ruoŧŧa Áđđá', 'cienalluoppal ruotta adda'],
  ['Suõʹnnjel', 'suonnjel'],
  ['Weißfisch', 'weissfisch'],
  ['Stor\u00adsjön\u00a0２', 'storsjon 2'],
  ['🎣 *', ''],
])('%s folds to "%s"', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('composed and decomposed text fold alike', () =>
  assert(
    property(string({ unit: 'grapheme' }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    }),
  ));
