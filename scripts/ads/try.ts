import { createInterface } from 'node:readline';
import { answerLine } from './answer-line';
import { printJobFile } from './print-job-file';

function printAd(line: string): void {
  if (line.trim() === '') return;
  const answer = answerLine(line);
  if ('error' in answer) process.exitCode = 1;
  console.log(JSON.stringify(answer));
}

const [file] = process.argv.slice(2);
if (file) printJobFile(file);
else createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', printAd);
