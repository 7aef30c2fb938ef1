import { expect, test } from 'vitest';
import { AREAS } from '@/domain/vocabulary';
import { recogniser } from '../recogniser';

const { readAreas, readFirstNames, readJobType, readPlaceQuery, readRadiusKm } = recogniser;
const allBut = (refused) => AREAS.filter((area) => area !== refused);

test.each([
  ['Ich heiße Anna', 'Anna'],
  ["hi i'm tom", 'Tom'],
  ['Mein Name ist Ayşe Yılmaz', 'Ayşe or Ayşe Yılmaz'],
  ['Abdul Rahman', 'Abdul Rahman'],
  ['anna maria', 'Anna or Anna Maria'],
  ['My', 'My'],
  ['my name is My', 'My'],
  ['Hallo zusammen, Eva', 'Eva'],
  ['Ich bin Eva und suche Arbeit', 'Eva'],
  ['Eva, 23 Jahre', 'Eva'],
  ['hallo, ich bin die anna-lena!', 'Anna-Lena'],
  ['ich bin 30 und heisse JONAS', 'Jonas'],
  ['Anna heiße ich', 'Anna'],
  ['Jana', 'Jana'],
  ['Мария Иванова', 'Мария or Мария Иванова'],
  ['ich heiße محمد', 'محمد'],
  ['DeShawn 😀', 'DeShawn'],
  ['sag ich nicht', null],
  ['hallo', null],
  ['123', null],
  ['a'.repeat(41), null],
])('the first name in "%s" is %s', (text, name) => {
  expect(readFirstNames(text).join(' or ') || null).toBe(name);
});

test.each([
  ['Lager oder Büro', ['logistics', 'office']],
  ['ich möchte in die Gastro', ['hospitality']],
  ['retail, but no office', ['retail']],
  ['Dachdecker', ['trades']],
  ['egal', AREAS],
  ['alles außer Handwerk', allBut('trades')],
  ['anything but hospitality', allBut('hospitality')],
  ['alles bis auf Lager', allBut('logistics')],
  ['alles außer Küche', allBut('hospitality')],
  ['egal, nur keine Pflege', allBut('service')],
  ['Ja, und Verkauf', ['trades', 'manufacturing', 'retail']],
  ['ja, aber kein Handwerk', ['manufacturing']],
  ['weiß nicht', []],
])('the areas in "%s" are %j', (text, areas) => {
  expect(readAreas(text, ['trades', 'manufacturing'])).toEqual(areas);
});

test.each([
  ['was Festes', 'permanent'],
  ['full-time', 'permanent'],
  ['Minijob', 'flexible'],
  ['nichts Festes', 'flexible'],
  ['Vollzeit, kein Minijob', 'permanent'],
  ['Teilzeit oder Vollzeit', 'both'],
  ["I don't mind", 'both'],
  ['Teilzeit 30 Stunden', 'both'],
  ['Festanstellung in Teilzeit', 'permanent'],
  ['Ausbildung', 'permanent'],
  ['geringfügig', 'flexible'],
  ['80% Pensum', 'both'],
  ['hm', null],
])('the job type in "%s" is %s', (text, jobType) => {
  expect(readJobType(text)).toBe(jobType);
});

test.each([
  ['25km', 25],
  ['zwanzig Kilometer', 20],
  ['so fünfunddreißig', 35],
  ['twenty-five', 25],
  ['one hundred km', 100],
  ['10 bis 15 km ab 50667', 15],
  ['10 miles', 16],
  ['30 Minuten', null],
  ['ein bisschen weiter', null],
])('the radius in "%s" is %s', (text, km) => {
  expect(readRadiusKm(text)).toBe(km);
});

test.each([
  ['ich wohne in Köln', 'Köln'],
  ['in der Nähe von Bad Tölz.', 'Bad Tölz'],
  ["I'm based in Vienna", 'Vienna'],
  ['meine PLZ ist 50667', '50667'],
  ["Köln'de", 'Köln'],
  ['Frankfurt am Main', 'Frankfurt am Main'],
  ['Ingolstadt und Umgebung', 'Ingolstadt'],
  ['Weiden in der Oberpfalz', 'Weiden in der Oberpfalz'],
])('the place in "%s" is %s', (text, place) => {
  expect(readPlaceQuery(text)).toBe(place);
});
