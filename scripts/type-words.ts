/**
 * TypeScript reads each text in a JSON file as any string. This declaration keeps the English
 * texts as they are, so that `domain/src/words.ts` can tell which values a message needs.
 */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = 'domain/locales/en.d.json.ts';

const english = readFileSync('domain/locales/en.json', 'utf8');
const declaration = `declare const catalogue: ${english}export default catalogue;\n`;
if (!existsSync(OUTPUT) || readFileSync(OUTPUT, 'utf8') !== declaration) {
  writeFileSync(OUTPUT, declaration);
}
