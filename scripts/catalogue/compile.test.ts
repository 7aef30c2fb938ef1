import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { compileCatalogue, COMPILED_FOLDER } from './compile';

test('the compiled catalogue is current (if not, run `npm run catalogue:build`)', () => {
  const stale = Object.entries(compileCatalogue()).filter(
    ([name, content]) =>
      readFileSync(`${COMPILED_FOLDER}/${name}`, 'utf8').trim() !== JSON.stringify(content),
  );
  expect(stale.map(([name]) => name)).toEqual([]);
});
