import { describe, expect, test } from 'vitest';
import { recogniser } from './recogniser';
import { testSkills } from './testing/test-skills';

const { recognise } = recogniser;

describe('misspellings', () => {
  testSkills({
    'packete zustelen und sprinter faren': 'parcel-delivery van-driving',
    'kase gemacht und regale eingereumt': 'cash-register stocking-shelves',
    'reifen wekseln': 'tyre-fitting',
    'heke schneiden': 'pruning',
    'retuhren bearbeitn': 'returns-processing',
    'kabl ziehen': 'cable-laying',
    buchaltunk: 'bookkeeping',
    'hab lkws be und entladen mit der ameise': 'loading-unloading pallet-truck',
    'ich räume die Tische ab und decke neu ein': 'clearing-tables table-setting',
  });
});

describe('dialect', () => {
  testSkills({
    'i hob in da kuchl gholfn und ogwaschn': 'kitchen-help dishwashing',
    'ich ha Gstell uufgfüllt': 'stocking-shelves',
    'hob Packerl zuagstellt': 'parcel-delivery',
    'ha Schnee gschuflet': 'winter-service',
    'ha Rächnige gschriebe': 'invoicing',
    'ich habe Rüebli gerüstet': 'food-preparation',
  });
});

describe('a phrase serves the other language, and narrower words', () => {
  testSkills({
    'ich habe furniture aufgebaut und kitchens montiert': 'furniture-assembly kitchen-fitting',
    'I repaired Fahrräder and changed Reifen': 'bicycle-repair tyre-fitting',
    'hab die trucks geloadet': 'loading-unloading',
    'I serviced locomotives': 'rail-vehicle-maintenance',
    'ich habe neue Türen reingemacht': 'window-door-fitting',
    'ich habe Staubsauger repariert': 'appliance-repair',
    'ich habe die Bediener angelernt': 'training-others',
    'I worked on a lathe': 'turning',
    'ich plane die Touren': 'route-planning',
  });
});

describe('objects without a listed verb', () => {
  testSkills({
    'Gerüstbretter hochgegeben': 'scaffolding',
    'ich habe an der Siebträgermaschine gestanden': 'barista',
    'I dressed the mannequins': 'window-dressing',
    'ich habe nie Kompressionsstrümpfe angezogen': '',
    'Wellen auf Maß gedreht und Gewinde geschnitten': 'turning drilling',
    'cleaned rooms helped with breakfast': 'room-cleaning breakfast-service',
  });
});

describe('the rest of the text chooses between neighbouring skills', () => {
  testSkills({
    'heizungen eingebaut und rohre verlegt': 'heating-installation plumbing',
    'Bagger gefahren und Rohre verlegt': 'excavator pipeline-laying',
    'habe Broschüren gefalzt geheftet und verpackt': 'print-finishing packing',
    'ich kann Schubmaststapler fahren': 'reach-truck',
    'habe Termine für den Außendienst vereinbart': 'scheduling-appointments',
    'ich habe geputzt, geschweißt und gekellnert': 'cleaning welding serving',
  });
});

test.each([
  'heke',
  'ich habe die Stelle gewechselt',
  'ich hab schon viele Bewerbungen geschrieben',
  'ich mag Rührei',
  'I pick things up quickly',
  'I read the description',
])('a bold reading needs support: "%s"', (text) => {
  expect(recognise(text).stated).toEqual([]);
});
