/** pdfkit draws in one font and from left to right, so text is cut into runs that it can draw. */
import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';

const bidi = bidiFactory();
/** A letter with its marks and joiners, which must stay together. */
const LETTER = /.[\p{M}\u200c\u200d]*/gsu;
const RIGHT_TO_LEFT_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}]/u;

export interface Run {
  font: Font;
  text: string;
}

interface Setting {
  fontFor: (letter: string) => Font;
  widthOf: (runs: Run[]) => number;
  width: number;
}

/** Letters in reading order that share a font and a level. Odd levels run from right to left. */
interface Stretch {
  font: Font;
  level: number;
  letters: string[];
}

function stretchesOf(text: string, levels: ArrayLike<number>, { fontFor }: Setting): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { 0: letter, index } of text.matchAll(LETTER)) {
    const [font, level] = [fontFor(letter), levels[index] ?? 0];
    const last = stretches.at(-1);
    if (last?.font === font && last.level === level) last.letters.push(letter);
    else stretches.push({ font, level, letters: [letter] });
  }
  return stretches;
}

/** Rule L2 of Unicode's bidirectional algorithm, for stretches in place of characters. */
function fromLeftToRight(stretches: Stretch[], level = 0): Stretch[] {
  const groups: Stretch[][] = [];
  for (const [index, stretch] of stretches.entries()) {
    if (stretch.level > level && (stretches[index - 1]?.level ?? 0) > level)
      groups.at(-1)?.push(stretch);
    else groups.push([stretch]);
  }
  return (level % 2 ? groups.toReversed() : groups).flatMap((group) =>
    group[0]?.level === level ? group : fromLeftToRight(group, level + 1),
  );
}

/** fontkit turns around what is in a right-to-left script, Arabic digits too, and nothing else. */
function runOf({ font, level, letters }: Stretch): Run {
  const isRightToLeft = level % 2 === 1;
  const shown = isRightToLeft
    ? letters.map((letter) => bidi.getMirroredCharacter(letter) ?? letter)
    : letters;
  const isTurned = RIGHT_TO_LEFT_SCRIPT.test(shown.join(''));
  return { font, text: (isTurned === isRightToLeft ? shown : shown.toReversed()).join('') };
}

/** A word that is wider than a line is broken between any two letters. */
function wrap(paragraph: string, setting: Setting): string[] {
  const widthOf = (text: string): number =>
    setting.widthOf(
      stretchesOf(text, [], setting).map(({ font, letters }) => ({ font, text: letters.join('') })),
    );
  const measured = (text: string): { text: string; width: number } => ({
    text,
    width: widthOf(text),
  });
  const pieces = Array.from(new LineBreaker(paragraph), ({ substring }) =>
    measured(substring),
  ).flatMap((word) =>
    word.width > setting.width ? (word.text.match(LETTER) ?? []).map(measured) : word,
  );

  const lines: string[] = [];
  let [line, room] = ['', setting.width];
  for (const { text, width } of pieces) {
    // The space after a word may stick out.
    if (line && width > room && widthOf(text.trimEnd()) > Math.max(room, 0)) {
      lines.push(line);
      [line, room] = ['', setting.width];
    }
    line += text;
    room -= width;
  }
  return [...lines, line];
}

/** The lines of a text, each as its runs from left to right. */
export function typeset(text: string, setting: Setting): Run[][] {
  const paragraphs = text.replaceAll('\t', ' ').split('\n');
  return paragraphs.flatMap((paragraph) => {
    let { levels } = bidi.getEmbeddingLevels(paragraph);
    return wrap(paragraph, setting).map((line) => {
      const runs = fromLeftToRight(stretchesOf(line.trimEnd(), levels, setting)).map(runOf);
      levels = levels.subarray(line.length);
      return runs;
    });
  });
}
