export function keysOf<T extends object>(object: T): (keyof T & string)[] {
  return Object.keys(object) as (keyof T & string)[];
}

export function pick<T, Key extends keyof T>(object: T, keys: readonly Key[]): Pick<T, Key> {
  return Object.fromEntries(keys.map((key) => [key, object[key]])) as Pick<T, Key>;
}

type Plucked<T, Part extends keyof T[keyof T]> = { [Key in keyof T]: T[Key][Part] };

/** One part of each entry, under the entry's key. */
export function pluck<T extends object, Part extends keyof T[keyof T]>(
  table: T,
  part: Part,
): Plucked<T, Part> {
  return Object.fromEntries(Object.entries(table).map(([key, entry]) => [key, entry[part]])) as Plucked<
    T,
    Part
  >;
}
