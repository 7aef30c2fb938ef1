import { expect, test } from 'vitest';
import { recogniser } from '../recogniser';

const listed = ({ workloads, times }) => [...workloads, ...times].join(' ');

test.each([
  ['Kann nur vormittags 8 bis 13 Uhr', 'morning'],
  ['ich war Verkäuferin und kann nur von 8-13 Uhr', 'morning'],
  ['Ich habe geputzt, suche Teilzeit oder Minijob', 'part_time mini_job'],
  ['Kasse, Teilzeit', 'part_time'],
  ['ich suche eine Ausbildung', 'apprenticeship'],
  ['NUR ABENDS ODER AM WOCHENENDE', 'evening weekend'],
  ['keine Nachtschicht', 'morning day afternoon evening weekend rotating'],
  ['nur tagsueber', 'morning day afternoon'],
  ['I can only work mornings', 'morning'],
  ['ich habe eine Ausbildung als Koch', ''],
  ['Ausbildung zum Koch', ''],
  ['3 Jahre Vollzeit in der Nachtschicht gearbeitet', ''],
  ['ich habe nur nachts gearbeitet', ''],
  ['ich kann auch am Wochenende', ''],
  ['Nachtschicht ist kein Problem', ''],
  ['ich kann Schichtarbeit', ''],
  ['Guten Morgen', ''],
])('"%s" wishes for "%s"', (text, hours) => {
  expect(listed(recogniser.readWishedHours(text, false))).toBe(hours);
});

test.each([
  ['Teilzeit 30 Stunden', 'part_time'],
  ['80% Pensum', 'part_time'],
  ['geringfügig', 'mini_job'],
  ['was Festes', ''],
])('asked for the kind of job, "%s" wishes for "%s"', (text, hours) => {
  expect(listed(recogniser.readWishedHours(text, true))).toBe(hours);
});

test.each([
  ['Pflegefachperson 80 - 100%', 'full_time part_time'],
  ['38,5 Std./Woche, 7:30 – 16:00', 'full_time day'],
  ['von 22 Uhr bis 6 Uhr', 'night'],
  ['Vollzeit, keine Wochenendarbeit', 'full_time'],
  ['2 bis 3 Jahre Erfahrung', ''],
])('"%s" offers "%s"', (text, hours) => {
  expect(listed(recogniser.readHours(text))).toBe(hours);
});
