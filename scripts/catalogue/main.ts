import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileCatalogue, COMPILED_FOLDER } from './compile';

for (const [name, content] of Object.entries(compileCatalogue()))
  writeFileSync(join(COMPILED_FOLDER, name), `${JSON.stringify(content)}\n`);
