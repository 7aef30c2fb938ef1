const INDENT = '  ';

function isStream(value: unknown): value is AsyncIterable<unknown> {
  return value instanceof Object && Symbol.asyncIterator in value;
}

/** Indented JSON, piece by piece. An async iterable, alone or as an object's value, becomes a list and is never held whole. */
export async function* jsonText(value: unknown, newLine = '\n'): AsyncGenerator<string> {
  const inner = newLine + INDENT;
  if (isStream(value)) {
    let isFirst = true;
    for await (const item of value) {
      yield (isFirst ? '[' : ',') + inner;
      yield* jsonText(item, inner);
      isFirst = false;
    }
    yield isFirst ? '[]' : `${newLine}]`;
  } else if (value instanceof Object && Object.values(value).some(isStream)) {
    for (const [index, [key, item]] of Object.entries(value).entries()) {
      yield `${index === 0 ? '{' : ','}${inner}${JSON.stringify(key)}: `;
      yield* jsonText(item, inner);
    }
    yield `${newLine}}`;
  } else {
    yield JSON.stringify(value ?? null, null, INDENT).replaceAll('\n', newLine);
  }
}
