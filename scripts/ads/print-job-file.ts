import { readFile } from 'node:fs/promises';
import { recogniser } from '@/domain/recogniser/recogniser';
import { readJobFile } from '@/domain/uploads/read-job-file';
import { readRows } from '@/domain/uploads/read-rows';
import { upload } from '@/lib/translations/screens/upload';

async function print(path: string): Promise<void> {
  const table = await readJobFile(await readFile(path));
  if (typeof table === 'string') throw new Error(upload.en.fileProblem[table]);
  if (!table.columns.some((column) => column === 'title' || column === 'description'))
    throw new Error(`No column holds a title or a description. Found: ${table.headers.join(', ')}`);
  for (const { job } of readRows(table, recogniser))
    console.log(JSON.stringify({ ...job, clientId: undefined }));
}

export function printJobFile(path: string): void {
  print(path).catch((error: Error) => {
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
  });
}
