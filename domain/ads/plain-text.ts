import { compile } from 'html-to-text';
import { marked } from 'marked';

export const BULLET = '• ';

const INVISIBLE = /(?![\t\n\u200d])[\p{Cc}\p{Cf}\p{Cs}\ufffd]/gu;
/** Word's bullets are private characters of symbol fonts, or their letters before a tab. */
const ANY_BULLET =
  /^(?:[•·▪■●○◦►▶➢➤✓✔\ue000-\uf8ff]\ufe0f?|[-–—*+>](?=\s|$)|[-*](?=\p{L}[^*]*$)|[o§Øü](?=\t))\s*/u;
const TAG = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i;
const SIGN_OF_HTML = /<(?:\/[a-z]|!|(?:br|hr|p|li)\b|[a-z][^<>]*=)/i;
const HOTEL_STARS = /(?<!\*)\*{3,5}(?!\*)/g;
const BOLD_OR_DIVIDER = /(?<!\*)(?:\*\*(?!\*)|(\*{3,})[^*]+\1(?![*\p{L}]))|^\*+$/u;

/** Pairing marks up takes quadratic time, so any further ones stay as they are. */
const MOST_MARKS = 300;
/** The search for its end takes cubic time. */
const UNCLOSED_LINK = /(?<=\])\((?![^()\n]*(?:\([^()\n]*\)[^()\n]*)?\))/g;

const htmlToText = compile({
  wordwrap: false,
  whitespaceCharacters: ' \n',
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: BULLET } },
    ...['img', 'hr', 'title'].map((selector) => ({ selector, format: 'skip' })),
    ...['blockquote', 'td', 'th', 'dt', 'dd'].map((selector) => ({ selector, format: 'block' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Ads mix tags with typed line breaks, and put addresses in angle brackets. */
function withoutHtml(text: string): string {
  const markup = SIGN_OF_HTML.test(text) ? text : text.replaceAll('<', '&lt;');
  const html = markup
    .replace(/\n+/g, (breaks, at: number) => {
      const isBesideTag = markup[at - 1] === '>' && TAG.test(markup.slice(markup.lastIndexOf('<', at), at));
      return isBesideTag ? '<div></div>' : '<br>'.repeat(breaks.length);
    })
    .replace(/<(?=[^\s<>@]+@|https?:|www\.)/g, '&lt;');
  return htmlToText(html);
}

function withoutMarkdown(text: string): string {
  const markdown = text
    .split('\n')
    .map((line) => line.trim().replace(ANY_BULLET, BULLET))
    .map((line) =>
      BOLD_OR_DIVIDER.test(line) ? line : line.replace(HOTEL_STARS, (stars) => '&#42;'.repeat(stars.length)),
    )
    .join('\n')
    // Not Markdown: "Kolleg*innen", "gibt`s", and "3. Oktober", which a list would renumber.
    .replace(/(?<=[\p{L}\d])[*`](?=[\p{L}\d])|(?<=^\d{1,9})[.)]|[<~]/gmu, '\\$&')
    .replace(UNCLOSED_LINK, '\\(');
  // Editors leave spaces inside bold marks, where Markdown no longer reads them.
  const unbold = markdown.replace(/\*{2,}/g, '');
  let marks = 0;
  const bounded = unbold.replace(/(?<!\\)[*_>]/g, (mark) =>
    ++marks > MOST_MARKS ? `&#${mark.charCodeAt(0)};` : mark,
  );
  return htmlToText(marked.parse(bounded, { async: false, breaks: true }));
}

/** Text as a description holds it: plain lines, one kind of bullet, and at most one empty line in a row. */
export function toPlainText(pasted: string): string {
  const lines = pasted.replace(/\r\n|[\r\v\f\u2028\u2029]/g, '\n');
  return withoutMarkdown(withoutHtml(lines).replace(INVISIBLE, ''))
    .replace(INVISIBLE, '')
    .replace(/\p{L}\p{M}/gu, (accented) => accented.normalize())
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $|^• ?$/gm, '')
    .replace(/\n{2,}(?=•)/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
