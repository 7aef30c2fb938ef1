import { createInterface } from 'node:readline';
import { recognise } from '@/domain/recogniser/recognise';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (phrase) => {
  const { skills, suggested, areas } = recognise(phrase);
  console.log(JSON.stringify({ skills, suggested, areas }));
});
