import { expect, it } from 'vitest';
import { recogniser } from '@/domain/recogniser/recogniser';
import { guessColumns } from '@/domain/uploads/guess-columns';
import { COLUMNS } from '@/domain/uploads/job-table';
import { review } from '@/domain/uploads/plan';
import { readJobFile } from '@/domain/uploads/read-job-file';
import { readRows } from '@/domain/uploads/read-rows';
import { upload } from './upload';

it.each(Object.entries(upload))('the template in %s can be uploaded as it is', async (_, { template }) => {
  const table = await readJobFile(Buffer.from(`${template.header}\n${template.example}`));
  expect(table.columns).not.toContain(null);
  expect([...readRows(table, recogniser)].map(review)).toMatchObject([
    {
      checked: { valid: { area: 'logistics', address: 'Markt 1, 04109 Leipzig', workloads: ['full_time'] } },
    },
  ]);
});

it.each(Object.entries(upload))(
  'a column is known by the name that the app gives it in %s',
  (_, { column }) => {
    expect(guessColumns(COLUMNS.map((name) => column[name]))).toEqual(COLUMNS);
  },
);
