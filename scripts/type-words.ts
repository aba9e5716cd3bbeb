/**
 * TypeScript reads each text in a JSON file as any string. This declaration keeps the English
 * texts as they are, so that `domain/src/words.ts` can tell which values a message needs.
 */
import { readFileSync, writeFileSync } from 'node:fs';

const english = readFileSync('domain/locales/en.json', 'utf8');
writeFileSync(
  'domain/locales/en.d.json.ts',
  `declare const catalogue: ${english}export default catalogue;\n`,
);
