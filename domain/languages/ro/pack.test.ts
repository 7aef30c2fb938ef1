import { describe, expect, it } from 'vitest';
import { recogniserWith } from '@/domain/recogniser/recogniser';
import * as pack from './compiled/pack-ro-words';

const romanian = recogniserWith(pack);

describe('the Romanian pack', () => {
  it.each([
    ['am lucrat în depozit și știu să conduc stivuitorul', ['warehouse-work', 'forklift']],
    ['ştiu să gătesc şi să fac curăţenie', ['cooking', 'cleaning']],
    ['stiu sa gatesc si sa fac curatenie', ['cooking', 'cleaning']],
    ['merg cu Stapler-ul și am Führerschein', ['forklift', 'driving-licence-b']],
    ['pun gresie, zugrăvesc și sudez', ['tiling', 'painting', 'welding']],
    ['am avut grijă de bătrâni', ['elder-care']],
    ['am stat la casă și aranjam marfa pe rafturi', ['cash-register', 'stocking-shelves']],
    ['am permis CE', ['driving-licence-ce']],
    ['vorbesc engleză și puțină germană', ['english', 'german-basic']],
  ])('reads the skills in %s', (text, skills) => {
    expect(romanian.recognise(text).stated).toEqual(skills);
  });

  it.each([
    ['sunt șofer de tir', 'truck-driver'],
    ['am fost bucătăreasă într-un restaurant italian', 'cook'],
    ['lucrez la Lager cu Stapler', 'warehouse-worker'],
    ['soțul meu e zidar iar eu sunt vânzătoare', 'sales-assistant'],
    ['muncitor necalificat construcții', 'construction-labourer'],
    ['montator de sprinklere', 'plumber'],
    ['vânzător prin telefon', 'telemarketer'],
    ['vânzător de telefoane', 'phone-shop-assistant'],
    ['femeie de serviciu', 'cleaner'],
    ['sunt asistentă', 'nurse'],
    ['asistentă de dentist', 'dental-assistant'],
    ['mecanic de macarale', 'maintenance-technician'],
    ['operator la mașini de cusut', 'sewer'],
    ['îngrijitoare grădiniță', 'childcare-assistant'],
    ['operator la fabricarea zahărului', 'sweets-technologist'],
  ])('finds the job in %s', (text, id) => {
    expect(romanian.recognise(text).occupations[0]?.id).toBe(id);
  });

  it.each([
    ['n-am permis de conducere', [], ['driving-licence-b']],
    ['nu știu să gătesc, dar spăl vase', ['dishwashing'], ['cooking']],
    ['ambalare da, sudură nu', ['packing'], ['welding']],
  ])('hears the negation in %s', (text, stated, denied) => {
    expect(romanian.recognise(text)).toMatchObject({ stated, denied });
  });

  it.each([
    'bună ziua, ce faci',
    'ieri am fost la frizer',
    'sunt din România și stau în Germania',
    'sunt iubitor de animale',
    'călător',
    'sunt muncitor calificat',
    'număr de telefon',
    'am fost șef peste zece oameni',
  ])('finds no skill in %s', (text) => {
    expect(romanian.recognise(text)).toMatchObject({ stated: [], core: [] });
  });

  it.each([
    ['da, e bine', 'yes'],
    ['nu', 'no'],
    ['habar n-am', 'unsure'],
    ['nu știu', 'unsure'],
  ])('takes %s as %s', (text, meaning) => {
    expect(romanian.readSmallWords(text)).toBe(meaning);
  });

  it('reads the other answers', () => {
    expect(romanian.readFirstNames('Bună, mă numesc Ștefan')).toEqual(['Ștefan']);
    expect(romanian.readAreas('depozit sau restaurante', [])).toEqual(['logistics', 'hospitality']);
    expect(romanian.readAreas('orice în afară de construcții', [])).not.toContain('trades');
    expect(romanian.readJobType('ceva stabil')).toBe('permanent');
    expect(romanian.readJobType('nu contează')).toBe('both');
    expect(romanian.readWishedHours('jumătate de normă, doar dimineața', true)).toEqual({
      workloads: ['part_time'],
      times: ['morning'],
    });
    expect(romanian.readPlaceQuery('locuiesc lângă Köln')).toBe('Köln');
    expect(romanian.readPlaceQuery('stau în Viena')).toBe('Wien');
    expect(romanian.readRadiusKm('douăzeci și cinci de kilometri')).toBe(25);
  });
});
