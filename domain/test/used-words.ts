/** Reads from the source which messages it asks for. */
import { globSync, readFileSync } from 'node:fs';
import { type Argument, parseSync, Visitor } from 'oxc-parser';

const SOURCES = ['{client,domain,server}/src/**/*.{ts,tsx}', 'client/app.config.ts'];

export interface Use {
  file: string;
  section: string;
  /** Null when the key is neither written out nor chosen within a named group. */
  key: RegExp | null;
}

function keysOf(node: Argument | undefined): Use['key'][] {
  if (node?.type === 'ConditionalExpression')
    return [node.consequent, node.alternate].flatMap(keysOf);
  if (node?.type === 'Literal') return [new RegExp(`^${RegExp.escape(String(node.value))}$`)];
  if (node?.type !== 'TemplateLiteral' || !node.quasis[0]?.value.raw.endsWith('.')) return [null];
  return [new RegExp(`^${node.quasis.map(({ value }) => RegExp.escape(value.raw)).join('\\w+')}$`)];
}

/** The section in `useWords('explore')` or `wordsIn(language, 'permit')`. */
function sectionOf(node: Argument | null): string | undefined {
  if (node?.type !== 'CallExpression' || node.callee.type !== 'Identifier') return undefined;
  const last = node.arguments.at(-1);
  const isWords = ['useWords', 'wordsIn'].includes(node.callee.name);
  return isWords && last?.type === 'Literal' ? String(last.value) : undefined;
}

function usesIn(file: string): Use[] {
  const source = readFileSync(file, 'utf8');
  if (!/useWords|wordsIn|Letter|Words</.test(source)) return [];
  const uses: Use[] = [];
  /** The section that each name was last given, as in `const t = useWords('explore')`. */
  const sections = new Map<string, string | undefined>();
  new Visitor({
    VariableDeclarator({ id, init }) {
      if (id.type === 'Identifier') sections.set(id.name, sectionOf(init));
    },
    // Words that arrive as a parameter are called `t`, in a `Letter` or typed as `Words<'section'>`.
    TSTypeReference({ start, end }) {
      const type = source.slice(start, end);
      const section = type === 'Letter' ? 'mail' : /^Words<'(\w+)'>$/.exec(type)?.[1];
      if (section) sections.set('t', section);
    },
    CallExpression({ callee, arguments: [key] }) {
      const section = callee.type === 'Identifier' ? sections.get(callee.name) : sectionOf(callee);
      if (section) uses.push(...keysOf(key).map((key) => ({ file, section, key })));
    },
  }).visit(parseSync(file, source, { preserveParens: false }).program);
  return uses;
}

export function usedWords(): Use[] {
  return globSync(SOURCES, { exclude: ['**/*.test.*'] }).flatMap(usesIn);
}
