import type { JobTypePreference } from '@/domain/vocabulary';
import type { DemoCompany, DemoSeeker } from './accounts';

function berliner(
  firstName: string,
  postcode: string,
  jobType: JobTypePreference,
  skills: string,
): DemoSeeker {
  return {
    firstName,
    email: `${firstName.toLowerCase()}@kannwas.example`,
    address: `${postcode} Berlin`,
    jobType,
    skills: skills.split(' '),
    areas: ['logistics', 'retail'],
  };
}

export const DEMO_SEEKER = berliner(
  'Mira',
  '12043',
  'both',
  'forklift order-picking packing hand-scanner cash-register stocking-shelves driving-licence-b english',
);

export const DEMO_EMPLOYER: DemoCompany = {
  email: 'jonas@kannwas.example',
  name: 'Spreekiste Versand GmbH',
  address: 'Kistenweg 7, 12099 Berlin',
  description:
    'Wir lagern, packen und verschicken für 60 kleine Berliner Marken, von Kaffee bis Keramik. In unserer Halle in Tempelhof arbeiten 35 Leute, und freitags kochen wir zusammen.',
  logo: { motif: 'waves', colour: '#0f766e' },
};

export const OTHER_SEEKERS = [
  berliner(
    'Emre',
    '12347',
    'permanent',
    'forklift forklift-licence order-picking hand-scanner goods-receiving packing turkish',
  ),
  berliner('Olena', '10365', 'both', 'order-picking packing hand-scanner stocktaking excel ukrainian'),
  berliner(
    'Piotr',
    '12681',
    'permanent',
    'forklift order-picking loading-unloading load-securing driving-licence-b polish',
  ),
  berliner('Sabine', '12205', 'both', 'packing order-picking cash-register customer-advice stocking-shelves'),
  berliner('Ahmad', '13353', 'both', 'driving-licence-b delivering forklift loading-unloading arabic'),
  berliner('Leonie', '10245', 'flexible', 'packing serving barista cash-register english'),
  berliner(
    'Dennis',
    '13585',
    'permanent',
    'forklift order-picking goods-receiving warehouse-software team-leading',
  ),
  berliner('Linh', '10315', 'both', 'order-picking hand-scanner packing quality-control vietnamese'),
  berliner(
    'Marco',
    '12555',
    'permanent',
    'forklift pallet-truck heavy-lifting driving-licence-b van-driving',
  ),
  berliner('Dawit', '10967', 'both', 'order-picking goods-sorting dishwashing cleaning tigrinya'),
  berliner('Florin', '12279', 'both', 'forklift packing palletising machine-operation romanian'),
  berliner('Katrin', '13187', 'both', 'order-picking stocking-shelves goods-receiving stocktaking'),
];

export const DEMO_FIRM: DemoCompany = {
  email: 'petra@kannwas.example',
  name: 'Lindenlicht Seniorenhäuser gGmbH',
  address: 'Lindenlichtweg 1, 10115 Berlin',
  description:
    'Zwölf kleine Pflegehäuser in ganz Berlin. Wir leben in Wohngruppen, kochen selbst und kommen ohne Leiharbeit aus.',
  logo: { motif: 'leaf', colour: '#4d7c0f' },
};

export const FIRM_MEMBERS = ['deniz@kannwas.example', 'tobias@kannwas.example'];

export const CARERS: DemoSeeker[] = [
  berliner('Agnieszka', '10997', 'both', 'clinical-nursing medication wound-care elder-care polish'),
  berliner('Birgit', '12157', 'permanent', 'personal-care dementia-care activity-programmes'),
  berliner('Chinedu', '13347', 'both', 'personal-care patient-transfer english'),
  berliner('Fatma', '12049', 'both', 'personal-care home-care housekeeping turkish'),
  berliner('Hannes', '10439', 'permanent', 'clinical-nursing medication care-documentation night-work'),
  berliner('Iryna', '10317', 'both', 'personal-care elder-care vital-signs ukrainian'),
  berliner('Jasmin', '12435', 'both', 'personal-care dementia-care basic-care-course'),
  berliner('Maricel', '10555', 'permanent', 'clinical-nursing medication elder-care english'),
  berliner('Nikola', '10783', 'both', 'personal-care disability-support driving-licence-b'),
  berliner('Ute', '13086', 'permanent', 'clinical-nursing medication palliative-care team-leading'),
].map((carer) => ({ ...carer, areas: ['service'] }));
