type Field = HTMLInputElement | HTMLTextAreaElement;

const STORAGE_KEY = 'typed-text';
const WAIT_FOR_FIELDS_MS = 30_000;

const fields = (): Field[] => [
  ...document.querySelectorAll<Field>('input[aria-label], textarea[aria-label]'),
];
const labelOf = (field: Field): string => field.getAttribute('aria-label') ?? '';

export function hasTypedText(): boolean {
  return fields().some(({ value }) => value !== '');
}

/** Drafts come back by themselves. This is for the text that is in no draft. */
export function reloadWithTypedText(): void {
  const texts = fields()
    .filter(({ value, offsetParent }) => value && offsetParent)
    .map((field) => [labelOf(field), field.value]);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(texts));
  location.reload();
}

function type(field: Field, text: string): void {
  // Past the setter that React puts on the element, or React would see no change.
  Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Puts each text back once its field shows. */
export function restoreTypedText(): void {
  const texts = new Map<string, string>(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]'));
  sessionStorage.removeItem(STORAGE_KEY);
  if (texts.size === 0) return;

  const { pathname } = location;
  const observer = new MutationObserver(() => {
    if (location.pathname !== pathname) return;
    for (const field of fields()) {
      const text = texts.get(labelOf(field));
      if (text && texts.delete(labelOf(field))) type(field, text);
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
  setTimeout(() => observer.disconnect(), WAIT_FOR_FIELDS_MS);
}
