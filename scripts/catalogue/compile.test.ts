import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { compileCatalogue } from './compile';

test('the compiled catalogue is current (if not, run `npm run catalogue:build`)', async () => {
  const stale = [...(await compileCatalogue())].filter(
    ([path, content]) => readFileSync(path, 'utf8') !== content,
  );
  expect(stale.map(([path]) => path)).toEqual([]);
}, 90_000);
