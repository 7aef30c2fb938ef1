import { expect, test } from 'vitest';
import { recogniserIn } from '@/scripts/catalogue/recogniser-in';
import { recogniser } from './recogniser';

const found = recogniser.searchSkills;

test.each([
  ['stap', 'forklift'],
  [' KASSE ', 'cash-register'],
  ['schweis', 'welding'],
  ['bueg', 'ironing'],
  ['ameise', 'pallet-truck'],
  ['regale einr', 'stocking-shelves'],
  ['order pi', 'order-picking'],
  ['komission', 'order-picking'],
  ['exc', 'excel'],
  ['Arbeiten in der Hö', 'working-at-height'],
  ['Kredite u', 'lending'],
])('"%s" puts %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

test.each(['', ' ?! ', 'qqqqqq'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});

test.each([
  ['de', 'Säfte und Smoothies zubereiten', 'juices-smoothies'],
  ['en', 'Working at height', 'working-at-height'],
  ['ar', 'اللحام', 'welding'],
  ['ar', 'التدريس والدروس الخصوصية', 'tutoring'],
  ['pl', 'Opieka nad końmi', 'horse-care'],
  ['ro', 'Studii de piață și sondaje', 'market-research'],
  ['tr', 'Nakit ve kartla ödeme', 'cash-handling'],
  ['uk', 'Допомога на кухні', 'kitchen-help'],
])('in %s, every keystroke of "%s" keeps %s among the results', async (language, name, id) => {
  const { searchSkills } = await recogniserIn(language);
  for (let length = 3; length <= name.length; length++)
    expect(searchSkills(name.slice(0, length)), name.slice(0, length)).toContain(id);
});
