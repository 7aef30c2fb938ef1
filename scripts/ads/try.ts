import { createInterface } from 'node:readline';
import { readAd } from '@/domain/ads/read-ad';
import { recogniser } from '@/domain/recogniser/recogniser';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim() === '') return;
  const ad: unknown = JSON.parse(line);
  if (typeof ad !== 'string') throw new Error('Each line must be one JSON string.');
  console.log(JSON.stringify({ requiredSkills: [], niceSkills: [], ...readAd(ad, recogniser).fields }));
});
