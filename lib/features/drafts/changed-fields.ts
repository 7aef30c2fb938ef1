import { keysOf } from '@/domain/objects';

const comparable = (value: unknown): string =>
  JSON.stringify(typeof value === 'string' ? value.trim() || null : (value ?? null));

/** A place changes as a whole. */
export function fieldsThatDiffer<Values extends object>(
  before: Values,
  after: Values,
  placeFields: readonly (keyof Values & string)[] = [],
): (keyof Values & string)[] {
  const changed = keysOf({ ...before, ...after }).filter(
    (name) => comparable(before[name]) !== comparable(after[name]),
  );
  const moved = changed.some((name) => placeFields.includes(name));
  return moved ? [...new Set([...changed, ...placeFields])] : changed;
}
