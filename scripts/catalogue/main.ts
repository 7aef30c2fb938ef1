import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { compileCatalogue } from './compile';

void compileCatalogue().then((files) =>
  files.forEach((content, path) => {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }),
);
