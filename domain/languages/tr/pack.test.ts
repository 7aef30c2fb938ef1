import { describe, expect, it } from 'vitest';
import { recogniserWith } from '@/domain/recogniser/recogniser';
import * as pack from './compiled/pack-tr-words';

const turkish = recogniserWith(pack);

describe('the Turkish pack', () => {
  it.each([
    ['Depoda çalıştım ve forklift kullanabiliyorum', ['warehouse-work', 'forklift']],
    ['Ütü yaparım, çocuklara bakarım', ['ironing', 'childcare']],
    ['utu yaparim cocuklara bakarim', ['ironing', 'childcare']],
    ["Stapler sürüyorum, Führerschein'ım var", ['forklift', 'driving-licence-b']],
    ['kasada durdum, rafları dizdim', ['cash-register', 'stocking-shelves']],
    ['çatıda çalıştım', ['roofing']],
    ['ofisleri temizliyorum', ['commercial-cleaning']],
    ['İngilizcem iyi, biraz Almanca biliyorum', ['english', 'german-basic']],
  ])('reads the skills in %s', (text, skills) => {
    expect(turkish.recognise(text).stated).toEqual(skills);
  });

  it.each([
    ['tır şoförüyüm', 'truck-driver'],
    ['TIR SOFORUYUM', 'truck-driver'],
    ['beş yıl garsonluk yaptım', 'waiter'],
    ['bir otelde aşçı olarak çalıştım', 'cook'],
    ["Lager'de çalışıyorum", 'warehouse-worker'],
    ['garsonluktan anlarım', 'waiter'],
    ['dokuma makinesi operatörü', 'weaver'],
    ['iş makinesi operatörü', 'construction-plant-operator'],
    ['vinç tamircisi', 'maintenance-technician'],
    ['traktor tamircisi', 'farm-machinery-mechanic'],
    ['kamyon şöferi', 'truck-driver'],
    ['kamyon yükleyicisi', 'loader'],
    ['nakliyat acentası', 'freight-forwarder'],
    ['nakliye görevlisi', 'freight-forwarder'],
    ['nakliye işçisi', 'mover'],
    ['çağrı merkezi satış temsilcisi', 'telemarketer'],
    ['teknik bakım elemanı', 'maintenance-technician'],
    ['ambar süpervizörü', 'warehouse-manager'],
    ['okul müdürü', 'tutor'],
    ['dış ilişkiler uzmanı', 'marketing-assistant'],
    ['dürüm ustası', 'snack-bar-worker'],
    ['eşim marangoz, ben ev hanımıyım', 'homemaker'],
  ])('finds the job in %s', (text, id) => {
    expect(turkish.recognise(text).occupations[0]?.id).toBe(id);
  });

  it.each([
    ['ehliyetim yok', [], ['driving-licence-b']],
    ['yemek yapamam ama bulaşık yıkarım', ['dishwashing'], ['cooking']],
    ['paketleme yaptım kaynak yapmayı bilmiyorum', ['packing'], ['welding']],
    ['Excel ve Word bilmiyorum', [], ['excel', 'word']],
    ['temizlik yapmak istemiyorum', [], ['cleaning']],
  ])('hears the negation in %s', (text, stated, denied) => {
    expect(turkish.recognise(text)).toMatchObject({ stated, denied });
  });

  it('takes a wish for no skill', () => {
    expect(turkish.recognise('elektrikçi olmak istiyorum').core).toEqual(['willing-to-learn']);
  });

  it.each([
    'merhaba nasılsın',
    'dün berbere gittim',
    'adım Ali',
    'iki yıl önce Almanya’ya geldim',
    'yabancıyım',
    'kalıcı iş',
    'yolcu',
    'temiz bir işçiyim',
    'sorumluluk sahibiyim',
    'orkestra şefi',
  ])('finds no skill in %s', (text) => {
    expect(turkish.recognise(text)).toMatchObject({ stated: [], core: [] });
  });

  it.each([
    ['evet, tamam', 'yes'],
    ['hayır', 'no'],
    ['hiç bilmiyorum', 'unsure'],
  ])('takes %s as %s', (text, meaning) => {
    expect(turkish.readSmallWords(text)).toBe(meaning);
  });

  it('reads the other answers', () => {
    expect(turkish.readFirstNames('Merhaba, benim adım Ayşe')).toEqual(['Ayşe']);
    expect(turkish.readAreas('depo veya restoran', [])).toEqual(['logistics', 'hospitality']);
    expect(turkish.readAreas('inşaat hariç her şey', [])).not.toContain('trades');
    expect(turkish.readJobType('kalıcı bir iş istiyorum')).toBe('permanent');
    expect(turkish.readJobType('fark etmez')).toBe('both');
    expect(turkish.readWishedHours('yarım gün, sadece sabahları', true)).toEqual({
      workloads: ['part_time'],
      times: ['morning'],
    });
    expect(turkish.readPlaceQuery('Köln civarında')).toBe('Köln');
    expect(turkish.readPlaceQuery('Hagen’de oturuyorum')).toBe('Hagen');
    expect(turkish.readPlaceQuery('Münih')).toBe('München');
    expect(turkish.readPlaceQuery('Stade')).toBe('Stade');
    expect(turkish.readRadiusKm('yirmi beş kilometre')).toBe(25);
  });
});
