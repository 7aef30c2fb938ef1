import { describe, expect, it } from 'vitest';
import { recogniserWith } from '@/domain/recogniser/recogniser';
import * as pack from './compiled/pack-pl-words';
import { stem } from './stem';

const polish = recogniserWith(pack);

describe('the Polish pack', () => {
  it.each([
    ['Umiem jeździć wózkiem widłowym', ['forklift']],
    ['umiem jezdzic wozkiem widlowym', ['forklift']],
    ['Gotuję, sprzątam i opiekuję się dziećmi', ['cooking', 'cleaning', 'childcare']],
    ['sprzątałam biura i myłam okna', ['commercial-cleaning', 'window-cleaning']],
    ['jeżdżę Staplerem i mam Führerschein', ['forklift', 'driving-licence-b']],
    ['mam uprawnienia na wózki widłowe', ['forklift-licence']],
    ['sprzontam biura', ['commercial-cleaning']],
    ['wymieniam opony', ['tyre-fitting']],
    ['pomagałam klientom', ['customer-advice']],
    ['myłam Fenster', ['window-cleaning']],
    ['osoba pakująca', ['packing']],
    ['jeżdżę busem', ['van-driving']],
    ['szykowałam śniadania', ['breakfast-preparation']],
    ['prawo jazdy kat. C+E', ['driving-licence-ce']],
    ['kładłem płytki i malowałem ściany', ['tiling', 'painting']],
    ['mówię po angielsku i trochę po niemiecku', ['english', 'german-basic']],
  ])('reads the skills in %s', (text, skills) => {
    expect(polish.recognise(text).stated).toEqual(skills);
  });

  it.each([
    ['jestem kierowcą ciężarówki', 'truck-driver'],
    ['pracowałam jako kucharka we włoskiej restauracji', 'cook'],
    ['hydraulik', 'plumber'],
    ['kierowczyni tira', 'truck-driver'],
    ['suwnicowy', 'crane-operator'],
    ['operator maszyn dziewiarskich', 'knitter'],
    ['instalator okien', 'window-fitter'],
    ['kierowca wozu z meblami', 'driver'],
    ['byłam położną', 'midwife'],
    ['opiekunka dziecięca', 'childcare-assistant'],
    ['pracowałem na magazynie', 'warehouse-worker'],
    ['mój mąż jest stolarzem, a ja byłam kasjerką', 'cashier'],
  ])('finds the job in %s', (text, id) => {
    expect(polish.recognise(text).occupations[0]?.id).toBe(id);
  });

  it.each([
    ['nie mam prawa jazdy', [], ['driving-licence-b']],
    ['nie umiem gotować, ale umiem sprzątać', ['cleaning'], ['cooking']],
    ['pakowanie tak, spawanie nie', ['packing'], ['welding']],
  ])('hears the negation in %s', (text, stated, denied) => {
    expect(polish.recognise(text)).toMatchObject({ stated, denied });
  });

  it.each([
    'cześć, co słychać',
    'wczoraj poszedłem do fryzjera',
    'nazywam się Jan Kowal',
    'jestem z Polski',
    'jeżdżę na wózku inwalidzkim',
    'piłkarz',
    'kierownik katedry',
    'astronom',
  ])('finds no skill in %s', (text) => {
    expect(polish.recognise(text)).toMatchObject({ stated: [], core: [] });
  });

  it.each([
    ['tak, zgadza się', 'yes'],
    ['nie', 'no'],
    ['nie wiem', 'unsure'],
  ])('takes %s as %s', (text, meaning) => {
    expect(polish.readSmallWords(text)).toBe(meaning);
  });

  it.each([
    'system systemu systemie systemow systemami',
    'poziom poziomu poziomem',
    'ruchomy ruchomych',
    'gastronomia gastronomii gastronomie',
    'dodatkowy dodatkowo',
  ])('gives one stem to %s', (forms) => {
    expect(new Set(forms.split(' ').map(stem)).size).toBe(1);
  });

  it('reads a first name', () => {
    expect(polish.readFirstNames('Dzień dobry, mam na imię Łukasz')).toEqual(['Łukasz']);
    expect(polish.readFirstNames('jestem Kasia z Poznania')).toEqual(['Kasia']);
  });

  it('reads areas, job type and hours', () => {
    expect(polish.readAreas('magazyn albo gastronomia', [])).toEqual(['logistics', 'hospitality']);
    expect(polish.readAreas('wszystko oprócz budowy', [])).toHaveLength(7);
    expect(polish.readJobType('szukam stałej pracy')).toBe('permanent');
    expect(polish.readJobType('obojętnie')).toBe('both');
    expect(polish.readWishedHours('pół etatu, tylko rano', true)).toEqual({
      workloads: ['part_time'],
      times: ['morning'],
    });
  });

  it('reads a place and a radius', () => {
    expect(polish.readPlaceQuery('mieszkam w Köln')).toBe('Köln');
    expect(polish.readPlaceQuery('mieszkam w Monachium')).toBe('München');
    expect(polish.readPlaceQuery('w Hamburgu')).toBe('Hamburg');
    expect(polish.readRadiusKm('do dwudziestu pięciu kilometrów')).toBe(25);
  });
});
