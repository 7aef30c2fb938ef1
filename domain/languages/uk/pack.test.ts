import { describe, expect, it } from 'vitest';
import { recogniserWith } from '@/domain/recogniser/recogniser';
import * as pack from './compiled/pack-uk-words';

const ukrainian = recogniserWith(pack);

describe('the Ukrainian pack', () => {
  it.each([
    ['Вмію водити навантажувач', ['forklift']],
    ['Я готую, прибираю і доглядаю за дітьми', ['cooking', 'cleaning', 'childcare']],
    ['прибирала офіси та мила вікна', ['commercial-cleaning', 'window-cleaning']],
    ['убирала офисы и мыла окна', ['commercial-cleaning', 'window-cleaning']],
    ['ложив плитку і красив стіни', ['tiling', 'painting']],
    ['їжджу Staplerом і маю Führerschein', ['forklift', 'driving-licence-b']],
    ['маю права на штаплер', ['forklift-licence']],
    ['допомагала в Küche і робила Frühstück', ['kitchen-help', 'breakfast-preparation']],
    ['Housekeeping', ['room-cleaning']],
    ['заповнювала регали', ['stocking-shelves']],
    ['робив на баустелі', ['construction-labour']],
    ['доглядала за бабусею, допомагала митися', ['elder-care', 'personal-care']],
    ['допомагала мити посуд', ['dishwashing']],
    ['збирала й пакувала замовлення', ['order-picking', 'packing']],
    ['допомагала покупцям', ['customer-advice']],
    ['робила в піцерії піцу', ['pizza-making']],
    ['займалася рахунками', ['invoicing']],
    ['права В і С', ['driving-licence-b', 'driving-licence-c']],
    ['крив дахи', ['roofing']],
    ['прибераня', ['cleaning']],
    ['права кат. СЕ', ['driving-licence-ce']],
    ['розмовляю англійською, німецька А2', ['english', 'german-basic']],
  ])('reads the skills in %s', (text, skills) => {
    expect(ukrainian.recognise(text).stated).toEqual(skills);
  });

  it.each([
    ['я водій вантажівки', 'truck-driver'],
    ['працювала кухаркою в італійському ресторані', 'cook'],
    ['працював на складі', 'warehouse-worker'],
    ['робив сварщиком', 'welder'],
    ['працювала в Küche', 'kitchen-assistant'],
    ['работала горничной', 'room-attendant'],
    ['зуборізальник', 'machinist'],
    ['ремонтник ліфтів', 'lift-technician'],
    ['машиніст пакувальної лінії', 'packaging-operator'],
    ['слюсар-водопровідник', 'plumber'],
    ['двірник', 'caretaker'],
    ['оператор баштового крана', 'crane-operator'],
    ['механік текстильних машин', 'industrial-mechanic'],
    ['механік сільськогосподарських машин', 'farm-machinery-mechanic'],
    ['механік холодильного обладнання', 'refrigeration-technician'],
    ['технік з технічного обслуговування', 'maintenance-technician'],
    ['клерк з перевезень', 'freight-forwarder'],
    ['водій важкої вантажівки', 'truck-driver'],
    ['водій фронтального навантажувача', 'construction-plant-operator'],
    ['друкарка', 'typist'],
    ['друкар', 'printer'],
    ['мій чоловік столяр, а я була касиркою', 'cashier'],
  ])('finds the job in %s', (text, id) => {
    expect(ukrainian.recognise(text).occupations[0]?.id).toBe(id);
  });

  it.each([
    ['у мене немає водійських прав', [], ['driving-licence-b']],
    ['прав нет', [], ['driving-licence-b']],
    ['я не вмію готувати, але вмію прибирати', ['cleaning'], ['cooking']],
  ])('hears the negation in %s', (text, stated, denied) => {
    expect(ukrainian.recognise(text)).toMatchObject({ stated, denied });
  });

  it.each([
    'привіт, як справи',
    'вчора ходила до перукаря',
    'чекаю на термін у Jobcenter',
    'мене звати Іван Коваль',
    'іду в магазин',
    'завідувач кафедри',
    'астроном',
    'працював майстром',
    'я з України, готова працювати',
  ])('finds no skill in %s', (text) => {
    expect(ukrainian.recognise(text)).toMatchObject({ stated: [], core: [] });
  });

  it.each([
    ['так, усе правильно', 'yes'],
    ['ні', 'no'],
    ['не знаю', 'unsure'],
  ])('takes %s as %s', (text, meaning) => {
    expect(ukrainian.readSmallWords(text)).toBe(meaning);
  });

  it('reads a first name', () => {
    expect(ukrainian.readFirstNames('Добрий день, мене звати Андрій')).toEqual(['Андрій']);
    expect(ukrainian.readFirstNames('я Мар’яна з Києва')).toEqual(['Мар’яна']);
  });

  it('reads areas, job type and hours', () => {
    expect(ukrainian.readAreas('склад або ресторан', [])).toEqual(['logistics', 'hospitality']);
    expect(ukrainian.readAreas('усе, крім будівництва', [])).toHaveLength(7);
    expect(ukrainian.readJobType('шукаю постійну роботу')).toBe('permanent');
    expect(ukrainian.readJobType('будь-яка')).toBe('both');
    expect(ukrainian.readWishedHours('неповний день, лише зранку', true)).toEqual({
      workloads: ['part_time'],
      times: ['morning'],
    });
  });

  it('reads a place and a radius', () => {
    expect(ukrainian.readPlaceQuery('я живу в Köln')).toBe('Köln');
    expect(ukrainian.readPlaceQuery('живу в Берліні')).toBe('Berlin');
    expect(ukrainian.readPlaceQuery('Відень')).toBe('Wien');
    expect(ukrainian.readRadiusKm('до двадцяти п’яти кілометрів')).toBe(25);
  });
});
