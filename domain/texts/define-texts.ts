interface Texts {
  [key: string]: string | Texts;
}

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

interface Translated<English> {
  de: NoInfer<SameKeys<English>>;
  en: English;
}

/** A key that only one of the languages has is a type error. */
export function defineTexts<const English extends Texts>(texts: Translated<English>): Translated<English> {
  return texts;
}
