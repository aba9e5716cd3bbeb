/** Letters that Unicode does not take apart: Norwegian, Danish, Sami and German ones. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'a',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ǥ: 'g',
  ŋ: 'n',
  ŧ: 't',
  ʒ: 'z',
  ł: 'l',
  ß: 'ss',
};

/** Accents, apostrophes (Skolt Sami's among them), and what pasted text hides inside a word. */
const IGNORED = /[\u0300-\u036f'`\u00ad\u02b9-\u02bc\u2018\u2019\u200b-\u200d\u2060]/g;

/**
 * Text as it is compared in a search: lower case, without diacritics, and with one space in place
 * of any punctuation. "Lill-Jängen" gives "lill jangen".
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[æøđðǥŋŧʒłß]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
