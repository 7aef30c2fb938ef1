import { describe, expect, it } from 'vitest';
import { recogniserWith } from '@/domain/recogniser/recogniser';
import * as pack from './compiled/pack-ar-words';

const arabic = recogniserWith(pack);

describe('the Arabic pack', () => {
  it.each([
    ['أعرف قيادة الرافعة الشوكية', ['forklift']],
    ['أَطْبُخُ وَأُنَظِّفُ وأعتني بالأطفال', ['cooking', 'cleaning', 'childcare']],
    ['اجيد الاكسل والوورد وادخال البيانات', ['excel', 'word', 'data-entry']],
    ['بنضف مكاتب وشبابيك', ['commercial-cleaning', 'window-cleaning']],
    ['كنغسل الماعن', ['dishwashing']],
    ['بغير الشراشف', ['bed-making']],
    ['بنضف Fenster', ['window-cleaning']],
    ['بسوق الـStapler وعندي Führerschein', ['forklift', 'driving-licence-b']],
    ['عندي شهادة شتابلر', ['forklift-licence']],
    ['أحمل رخصة قيادة', ['driving-licence-b']],
    ['بحكي عربي وانكليزي وشوي ألماني', ['arabic', 'english', 'german-basic']],
    ['طيب، بعرف شوي كمبيوتر', ['computer-basics']],
  ])('reads the skills in %s', (text, skills) => {
    expect(arabic.recognise(text).stated).toEqual(skills);
  });

  it.each([
    ['أنا سائق شاحنة', 'truck-driver'],
    ['عملت كطباخ في مطعم إيطالي', 'cook'],
    ['چنت اشتغل فيتر سيارات', 'car-mechanic'],
    ['اشتغلت باللاغر', 'warehouse-worker'],
    ['زوجي نجار وأنا ربة منزل', 'homemaker'],
    ['معلمة لغة عربية', 'tutor'],
    ['مشغل آلة نقش', 'engraver'],
    ['مصلح تدفئة', 'heating-installer'],
    ['سائقو الشاحنات', 'truck-driver'],
    ['بواب عمارة', 'caretaker'],
    ['صناع الخزائن', 'joiner'],
    ['عامل تشغيل المخارط', 'turner'],
    ['عامل تركيب المطابخ', 'furniture-fitter'],
    ['كاتب عمومي', 'clerk'],
    ['براد صيانة', 'industrial-mechanic'],
    ['مصلح خزائن', 'joiner'],
  ])('finds the job in %s', (text, id) => {
    expect(arabic.recognise(text).occupations[0]?.id).toBe(id);
  });

  it.each([
    ['ليس لدي رخصة قيادة', [], ['driving-licence-b']],
    ['معنديش رخصة', [], ['driving-licence-b']],
    ['ما بعرف اطبخ بس بعرف نضف', ['cleaning'], ['cooking']],
    ['أجيد التغليف ولا أعرف اللحام', ['packing'], ['welding']],
  ])('hears the negation in %s', (text, stated, denied) => {
    expect(arabic.recognise(text)).toMatchObject({ stated, denied });
  });

  it.each([
    'مرحبا كيف حالك',
    'رحت عند الحلاق مبارح',
    'اسمي أحمد النجار',
    'وصلت ألمانيا قبل سنتين',
    'أنا أمين ومنظم',
    'رئيس جامعة',
    'عالم فلك',
    'حارس مرمى',
  ])('finds no skill in %s', (text) => {
    expect(arabic.recognise(text)).toMatchObject({ stated: [], core: [] });
  });

  it.each([
    ['أيوه، تمام', 'yes'],
    ['لا', 'no'],
    ['والله ما بعرف', 'unsure'],
  ])('takes %s as %s', (text, meaning) => {
    expect(arabic.readSmallWords(text)).toBe(meaning);
  });

  it('reads a first name', () => {
    expect(arabic.readFirstNames('السلام عليكم، اسمي عبد الله')).toEqual(['عبد الله']);
    expect(arabic.readFirstNames('أنا علي من سوريا')).toEqual(['علي']);
  });

  it('reads areas, job type and hours', () => {
    expect(arabic.readAreas('المستودعات والمطاعم', [])).toEqual(['logistics', 'hospitality']);
    expect(arabic.readAreas('أي شيء إلا البناء', [])).not.toContain('trades');
    expect(arabic.readJobType('بدي شغل ثابت')).toBe('permanent');
    expect(arabic.readJobType('عملًا دائمًا')).toBe('permanent');
    expect(arabic.readJobType('ما بدي ميني جوب')).toBe('permanent');
    expect(arabic.readJobType('الاتنين')).toBe('both');
    expect(arabic.readWishedHours('دوام جزئي في الصباح فقط', true)).toEqual({
      workloads: ['part_time'],
      times: ['morning'],
    });
  });

  it('reads a place and a radius', () => {
    expect(arabic.readPlaceQuery('أنا ساكن في Köln')).toBe('Köln');
    expect(arabic.readPlaceQuery('ساكن ببرلين')).toBe('Berlin');
    expect(arabic.readPlaceQuery('في ميونخ')).toBe('München');
    expect(arabic.readRadiusKm('٣٠ كم')).toBe(30);
    expect(arabic.readRadiusKm('خمسة وعشرين كيلومتر')).toBe(25);
  });
});
