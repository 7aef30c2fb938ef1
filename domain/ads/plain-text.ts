import { compile } from 'html-to-text';
import { marked } from 'marked';

export const BULLET = '• ';

const INVISIBLE = /(?![\t\n\u200d])[\p{Cc}\p{Cf}\p{Cs}\ufffd]/gu;
/** Word's bullets are private characters of symbol fonts, or their letters before a tab. */
const ANY_BULLET =
  /^(?:[•·▪■●○◦►▶➢➤✓✔\ue000-\uf8ff]\ufe0f?|[-–—*+>](?=\s|$)|[-*](?=\p{L}[^*]*$)|[o§Øü](?=\t))\s*/u;
const TAG = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i;

/** Pairing marks up takes quadratic time, so any further ones stay as they are. */
const MOST_MARKS = 300;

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
  const html = text
    .replace(/\n+/g, (breaks, at: number) => {
      const isBesideTag = text[at - 1] === '>' && TAG.test(text.slice(text.lastIndexOf('<', at), at));
      return isBesideTag ? '<div></div>' : '<br>'.repeat(breaks.length);
    })
    .replace(/<(?=[^\s<>@]+@|https?:|www\.)/g, '&lt;');
  return htmlToText(html);
}

function withoutMarkdown(text: string): string {
  const markdown = text
    .split('\n')
    .map((line) => line.trim().replace(ANY_BULLET, BULLET))
    .join('\n')
    // Not Markdown: the star of "Kolleg*innen", and "3. Oktober", which a list would renumber.
    .replace(/(?<=[\p{L}\d])\*(?=[\p{L}\d])|(?<=^\d{1,9})[.)]|[<~]/gmu, '\\$&');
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
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $|^• ?$/gm, '')
    .replace(/\n{2,}(?=•)/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
