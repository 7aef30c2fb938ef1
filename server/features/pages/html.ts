import escape from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false ? '' : escape(String(content ?? ''));
}

/** Escapes every value that is not markup already. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part.replace(/\n\s*/g, ' ') + render(values[index])).join(''));
}

/** The same for SVG and sitemaps, which the formatter must not treat as HTML. */
export const xml = html;
