import { parseISO } from 'date-fns/parseISO';
import * as yup from 'yup';
import { LIMITS, type Range } from '@/domain/limits';
import { type FieldProblem, problem } from './problems';

const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;
/** Unicode calls the last three visible: the blank Braille cell, a missing object and a note without a head. */
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/gu;
export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LAST_INSTANT = Date.UTC(2100, 0);

const REQUIRED = problem('required');
const INVALID = problem('invalid');

type Text = yup.StringSchema<string>;
type List<T> = yup.ArraySchema<T[], yup.AnyObject>;
type ObjectOf<Shape extends yup.ObjectShape> = ReturnType<
  ReturnType<typeof yup.object<yup.AnyObject, Shape>>['nonNullable']
>;

// yup would turn 5 into "5" and "5" into 5, and throw on a value that cannot be converted.
function uncoerced<Fresh extends yup.Schema>(schema: Fresh): Fresh {
  schema.spec.coerce = false;
  return schema;
}

export function string(tidy: (typed: string) => string = (typed) => typed): Text {
  return uncoerced(yup.string())
    .transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value))
    .typeError(INVALID)
    .nonNullable(REQUIRED)
    .defined(REQUIRED);
}

const visibleLength = (typed: string): number => [...typed.replace(INVISIBLE, '').trim()].length;

function text({ min, max }: Range, tidy: (typed: string) => string): Text {
  return string((typed) => (visibleLength(typed) === 0 ? '' : tidy(typed).trim())).test({
    name: 'text',
    skipAbsent: true,
    test: (value, { createError }) => {
      if ([...value].length > max) return createError({ message: problem(`too_long:${max}`) });
      const length = visibleLength(value);
      if (length < min) return createError({ message: length ? problem(`too_short:${min}`) : REQUIRED });
      return !UNSTORABLE.test(value) || createError({ message: problem('bad_characters') });
    },
  });
}

export function line(length: Range): Text {
  return text(length, (typed) => {
    const spaced = typed.replace(/\s+/g, ' ');
    // Normalising a long run of accents takes quadratic time, and cannot shorten a text this much.
    return spaced.length > 8 * length.max ? spaced : spaced.normalize();
  });
}

export function paragraphs(length: Range): Text {
  return text(length, (typed) => typed.replace(/\r\n|[\r\v\f]/g, '\n'));
}

/** A text that may be left out; left empty, it becomes null. */
export function optional(schema: Text): yup.StringSchema<string | null | undefined> {
  return schema.transform((value: unknown) => (value === '' ? null : value)).notRequired();
}

export function id(): Text {
  return string().matches(ID_PATTERN, INVALID);
}

export function clientId(): Text {
  return line(LIMITS.clientId);
}

export function choice<const T extends string>(options: readonly T[]): yup.StringSchema<T> {
  return string().oneOf(options, INVALID);
}

export function instant(): Text {
  return string()
    .datetime({ allowOffset: true, message: INVALID })
    .test({
      name: 'real-date',
      message: INVALID,
      skipAbsent: true,
      // parseISO refuses 30 February but is slow on a long text. Date.parse refuses an offset of 99 hours.
      test: (value) =>
        value.length <= 40 && parseISO(value).getTime() > 0 && Date.parse(value) < LAST_INSTANT,
    });
}

export function number({ min, max }: Range): yup.NumberSchema<number> {
  return uncoerced(yup.number())
    .typeError(INVALID)
    .min(min, problem(`too_small:${min}`))
    .max(max, problem(`too_big:${max}`))
    .required(REQUIRED);
}

export function integer(range: Range): yup.NumberSchema<number> {
  return number(range).integer(INVALID);
}

export function flag(): yup.BooleanSchema<boolean> {
  return uncoerced(yup.boolean()).typeError(INVALID).required(REQUIRED);
}

/** A list without repeats. */
export function set<T>(
  entry: yup.Schema<T>,
  { min, max }: Range,
  whenEmpty: FieldProblem = 'required',
): List<T> {
  return yup
    .array(entry)
    .transform((value: unknown) => (Array.isArray(value) ? [...new Set(value)].slice(0, max + 1) : value))
    .typeError(INVALID)
    .min(min, whenEmpty)
    .max(max, problem(`too_many:${max}`))
    .required(whenEmpty);
}

/** An object that refuses unknown keys. */
export function record<Shape extends yup.ObjectShape>(shape: Shape): ObjectOf<Shape> {
  return yup
    .object(shape)
    .transform((value: unknown, _original, schema: yup.AnyObjectSchema) =>
      // yup takes a key such as "constructor" for one of its own fields and throws, so it never sees one.
      value && schema.isType(value)
        ? Object.fromEntries(Object.entries(value).filter(([key]) => Object.hasOwn(schema.fields, key)))
        : value,
    )
    .typeError(INVALID)
    .nonNullable(INVALID)
    .test('known-keys', (_value, { originalValue, schema, path, createError }) => {
      const unknown = Object.keys(originalValue ?? {}).find((key) => !Object.hasOwn(schema.fields, key));
      if (unknown === undefined) return true;
      const key = unknown.slice(0, 40);
      return createError({ path: path ? `${path}.${key}` : key, message: problem('unknown_field') });
    });
}
