import type { Language } from '../language';

export const ROLES: Language['roles'] = {
  stop: 'but however only though although because instead just',
  and: 'and plus',
  or: 'or nor',
  subject: 'i ive we you',
  auxiliary: 'can could have has had is are was were do does did know',
  not: 'not never dont didnt doesnt cant cannot couldnt havent hasnt wont wasnt isnt hardly useless hopeless',
  none: 'no neither nothing none zero hate',
  no: 'nope expired',
  without: 'without except',
  wish: 'interested want wanna would wish hope',
  yes: 'yes good well fine fluent fluently',
  place: 'in at on',
  link: 'the a an of for with to from by as up out off into',
  filler: `wanted very really much some bit little lot lots any my their me them him her his our then every daily
    mostly mainly sometimes usually too also often always ever yet been years year experience quite all two three
    four five six seven eight nine ten twelve twenty each peoples like`,
};

const ABOUT_THE_DAY = `today yesterday tomorrow tonight broken delicious weather raining hungry tired holiday vacation
  eating drinking watching birthday joke why where`;

export const LISTED_MARKS: Language['marks'] = {
  everyday: `${ABOUT_THE_DAY}
    honest reliable friendly punctual motivated flexible hard fast quick great excellent player learner
    hello hey hi what whats how thanks thank please sorry goodbye morning evening night nice awesome
    cool sure maybe later whatever something anything everything help skip next back cancel continue
    example question answer over after other better second unemployed retired beginner career most side
    sort order forward earth mess bear cost costs coast account market source received receive remove
    removed message password relationship sleeping singing singer wearing woke kept rode toilet medical
    words type types handle prefer biggest fond bleeding beaten reported picked orders germany russia
    spelling failing nails rails dish stock take main cases codes pots coats stages bags bushes
    purchases programs stamp evaluation offices`,
  ambiguous: `it word office outlook zoom python java robot polish till truck reports soup sauce dough juice plastic
    sales reservation calendar calendars pick reception complaints dishes shelves gardens brakes`,
  aboutWork:
    'responsible duties can know speak work worked working experience experienced skills trained years months',
  aboutTheDay: ABOUT_THE_DAY,
  trouble: 'problem problems accident accidents trouble afraid issues',
  beforeOwnJob: 'as was been',
  beforeSomeone: 'the',
  beforeAside: 'for about from after before against',
};

export const STEM_KINDS: Language['stemKinds'] = {
  empty: 'skills work',
  general: 'manage operate use make handle process system equipment service plan prepare',
  anyWorker: `worker helper assistant aide associate specialist technician tech hand man attendant coordinator
    representative rep agent officer supervisor manager lead leader foreman staff member crew employee
    laborer labourer apprentice trainee journeyman contractor professional engineer expert maker builder
    tender operative consultant analyst designer provider processor`,
  vagueJob: 'clerk operator mechanic driver installer',
  figurative: 'polish buff',
  broad: 'assemble repair maintain sort',
  handling: 'sell pack deliver clean',
  whole: 'homework man bar car saw die gas',
};

export const FAMILIES = `clean wash scrub wipe, install fit mount, repair fix mend, check inspect test examine verify, cut
  chop slice dice trim, build construct, part component, machine machinery, vegetable veg veggie,
  carry haul lug, enter input, buy purchase, clothes garment, house apartment, make prepare produce
  create do, handle process deal, change replace swap, plan organize coordinate arrange, operate run,
  deliver delivery, maintain maintenance, stock restock stack fill refill replenish, manage lead
  supervise, car vehicle auto automobile automotive, truck lorry hgv, parcel package, goods product
  merchandise item, customer client, staff employee colleague coworker, team crew, licence license
  certificate, tyre tire, mould mold, shelf shelves, child children kid, phone telephone, computer pc,
  elderly senior old, relative mother father parent grandmother grandfather grandma grandpa nan granny
  mum mom dad, trash rubbish garbage waste, box carton crate, lawn grass, toilet restroom washroom,
  shop store, food meal, help assist, answer respond reply, technician tech, labourer laborer`;

export const IRREGULAR_VERBS = `drive drove driven, sell sold, build built, make made, take took taken, write wrote written, teach
  taught, lay laid, lead led, keep kept, feed fed, sweep swept, speak spoke spoken, buy bought, dig
  dug, grow grew grown, hang hung, run ran, deal dealt, sew sewn, draw drew drawn, do did done, bring
  brought, pay paid, babysit babysat, stand stood, ring rang, hold held, give gave given, send sent,
  mow mown, bend bent, get got gotten, find found, catch caught, stick stuck, tear tore torn, win won,
  oversee oversaw, show shown`;
