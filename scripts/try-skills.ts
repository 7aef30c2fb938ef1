import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { findSkills } from '@/domain/catalogue/skills';
import { profileAfter } from './catalogue/profile-after';
import { recogniserIn } from './catalogue/recogniser-in';

const { language } = parseArgs({ options: { language: { type: 'string', default: 'de' } } }).values;

void recogniserIn(language).then((recogniser) =>
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (phrase) => {
    const { stated, typical, areas } = recogniser.recognise(phrase);
    const profile = profileAfter(phrase, recogniser);
    console.log(
      JSON.stringify({ skills: findSkills(stated), suggested: findSkills(typical), areas, profile }),
    );
  }),
);
