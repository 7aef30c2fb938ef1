import { createInterface } from 'node:readline';
import { readAd } from '@/domain/ads/read-ad';
import { recogniser } from '@/domain/recogniser/recogniser';
import { printJobFile } from './print-job-file';

function printAd(line: string): void {
  if (line.trim() === '') return;
  const ad: unknown = JSON.parse(line);
  if (typeof ad !== 'string') throw new Error('Each line must be one JSON string.');
  console.log(JSON.stringify({ requiredSkills: [], niceSkills: [], ...readAd(ad, recogniser).fields }));
}

const [file] = process.argv.slice(2);
if (file) printJobFile(file);
else createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', printAd);
