import { expect, test } from 'vitest';
import { withGenderMarker } from './gender-marker';

test.each([
  ['Lagerhelfer ', 'Lagerhelfer (m/w/d)'],
  ['Koch/Köchin', 'Koch/Köchin (m/w/d)'],
  ['Fahrer (m/w) Klasse B/C/D', 'Fahrer Klasse B/C/D (m/w/d)'],
  ['Helfer für diverse Arbeiten', 'Helfer für diverse Arbeiten (m/w/d)'],
  ['x'.repeat(72), `${'x'.repeat(72)} (m/w/d)`],
])('"%s" is offered a marker', (title, marked) => {
  expect(withGenderMarker(title)).toBe(marked);
});

test.each([
  'Koch (m/w/d)',
  'Koch W / M / D',
  'Cook (f|m|x)',
  'Koch (m/w/divers)',
  'Koch (gn)',
  'Cook (all genders)',
  'Verkäufer*in',
  'Verkäufer:innen gesucht',
  'Ko',
  'x'.repeat(73),
])('"%s" is left alone', (title) => {
  expect(withGenderMarker(title)).toBeUndefined();
});
