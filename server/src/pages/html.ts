const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to send. Only this file makes any. */
class Markup {
  readonly #text: string;

  constructor(text: string) {
    this.#text = text;
  }

  toString(): string {
    return this.#text;
  }
}

export type Html = Markup;

/** Text, markup or a list of them. `false`, `null` and `undefined` give nothing. */
export type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? '');
}

/** A template whose values stay text, both between tags and in quoted attributes. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Markup(String.raw({ raw: parts }, ...values.map(render)));
}

/** A style sheet, which needs none of the source's line breaks and indentation. */
export function css(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Markup(render(html(parts, ...values)).replace(/\n\s*/g, ' '));
}
