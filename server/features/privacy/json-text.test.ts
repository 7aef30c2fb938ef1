import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jsonText } from './json-text';

async function* streamOf(items) {
  yield* items;
}

test('streamed lists read exactly as whole ones would', async () => {
  const chat = fc.record({ title: fc.string({ unit: 'binary' }), messages: fc.array(fc.jsonValue()) });
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), fc.array(chat), async (user, chats) => {
      const streamed = chats.map((each) => ({ ...each, messages: streamOf(each.messages) }));
      expect(await text(Readable.from(jsonText({ user, chats: streamOf(streamed) })))).toBe(
        JSON.stringify({ user, chats }, null, 2),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
