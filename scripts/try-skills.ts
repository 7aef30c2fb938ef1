import { createInterface } from 'node:readline';
import { findSkills } from '@/domain/catalogue/skills';
import { recogniser } from '@/domain/recogniser/recogniser';
import { profileAfter } from './catalogue/profile-after';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (phrase) => {
  const { stated, typical, areas } = recogniser.recognise(phrase);
  const profile = profileAfter(phrase, recogniser);
  console.log(JSON.stringify({ skills: findSkills(stated), suggested: findSkills(typical), areas, profile }));
});
