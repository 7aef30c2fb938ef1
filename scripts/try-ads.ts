import { createInterface } from 'node:readline';
import { recogniser } from '@/domain/recogniser/recogniser';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  const [title = '', ...rest] = (JSON.parse(line) as string).trim().split('\n');
  const description = rest.join('\n').trim();
  const { area, required, nice } = recogniser.suggestForJob(title, description);
  console.log(JSON.stringify({ title, description, area, requiredSkills: required, niceSkills: nice }));
});
