import type { Language } from '@/domain/recogniser/languages/language';

export const NUMBERS = 'doi două trei patru cinci șase șapte opt nouă zece';

export const ROLES: Language['roles'] = {
  stop: 'dar însă iar doar numai deși fiindcă deoarece totuși ci',
  and: 'și plus',
  or: 'sau ori',
  subject: 'eu',
  auxiliary: 'am are avem aveam avut sunt sînt este eram era fost pot știu știe pricep descurc',
  not: 'nu niciodată deloc',
  none: 'nici niciun nicio nimic urăsc',
  no: 'expirat suspendat',
  without: 'fără exceptând',
  wish: 'vreau vrea doresc dori plăcea caut interesează sper',
  yes: 'da bine',
  place: 'în la pe într prin',
  link: 'de cu din pentru ca un o al ale a unui unei niște să despre după până',
  filler: `mă m îmi mi meu mea mei mele foarte mult multă multe mulți puțin ceva cam prea mai deja încă acum apoi
    înainte mereu zilnic uneori des an ani luni timp experiență ${NUMBERS} câțiva câteva tot toate limba nivel place
    acolo unde care`,
};

const ABOUT_THE_DAY = `azi astăzi ieri mâine aseară diseară stricat stricată vremea plouă foame obosit obosită concediu
  vacanță mâncat mănânc băut beau glumă`;

/** These end like a job, and name none that the catalogue has. */
const NO_JOBS = `călător vizitator spectator fumător fumătoare iubitor iubitoare amator amatoare băutor mâncător
  consumator cumpărător donator jucător jucătoare suporter colecționar proprietar proprietară locatar pasager turist
  primar senator scriitor scriitoare comentator prezentator regizor pictor fizician primitor compozitor utilizator
  important interesant tânăr tânără număr uscător dormitor calendar buzunar viitor`;

export const LISTED_MARKS: Language['marks'] = {
  everyday: `${ABOUT_THE_DAY} ${NO_JOBS} bună salut ziua seara mulțumesc mersi rog poate orice serios serioasă harnic
    harnică om punctual cinstit șomer pensionar începător germania românia italia spania franța anglia austria grecia
    turcia rusia moldova acasă cum ce faci când cine frumos frumoasă vorbesc cunosc secret politic boxer lector curată
    gata aude martor diplomat atlet`,
  ambiguous: 'sud vase bandă rufe taxi bar flex',
  aboutWork:
    'lucrat lucrez lucram muncit muncesc știu pot pricep experiență ani luni vorbesc ocupat calificat',
  aboutTheDay: ABOUT_THE_DAY,
  trouble: 'problemă probleme accident accidente frică teamă',
  beforeOwnJob: 'ca sunt sînt fost eram meserie profesie',
  beforeSomeone: 'la cu',
};

export const STEM_KINDS: Language['stemKinds'] = {
  empty: 'muncă cunoștințe',
  general: `făcut operare utilizare sistem servicii pregătire preparare planificare pus dat calificat autorizat
    specializat universal general bun mare personal particular privat executiv intern tehnic echipă partid noapte`,
  anyWorker: `lucrător muncitor ajutor asistent specialist tehnician agent șef manager director responsabil angajat
    ucenic inginer consultant coordonator`,
  vagueJob: `operator mașinist șofer montator funcționar referent îngrijitor confecționer finisor supraveghetor
    administrator distribuitor reparator constructor meșter`,
};

/** Working persons whom no ending gives away. */
export const PERSONS = `agent asistent șef mecanic electromecanic zugrav lăcătuș barman picol manipulant laborant
  contabil paznic medic paramedic poștaș vatman meseriaș bonă dădacă badantă casnică gospodină moașă coafeză maseur
  maseuză cioban fotograf tipograf topograf avocat arhitect referent maistru gardian jandarm ghid psiholog tehnolog
  guvernantă comerciant fizioterapeut kinetoterapeut terapeut reprezentant consultant responsabil proiectant expert
  oficiant impiegat intendent deservent ucenic steward`;

/** These only end like a person. */
export const THINGS = `calculator computer stivuitor motostivuitor electrostivuitor tractor excavator motor aspirator
  laborator abator cuptor interior exterior ușor scaner container inventar mortar grătar numerar sanitar alimentar
  șantier atelier mobilier camer laser gater fier ascensor compresor generator transformator malaxor laminor calorifer
  televizor frigider covor pahar zahăr păr scrisoare floare aer feroviar rutier forestier portuar hotelier minier
  financiar bancar imobiliar funerar dentar solar școlar nuclear universitar literar auxiliar temporar particular
  necesar`;

export const FAMILIES = `curățat spălat șters, montare montaj instalare, verificare control, tăiat tocat,
  făcut preparare pregătire fabricare, piese componente, marfă produse articole, colete pachete, camion tir autocamion,
  geamuri ferestre, permis carnet, autorizație certificat atestat diplomă, bătrâni vârstnici, gunoi deșeuri,
  lucrător muncitor angajat operator, șef manager director responsabil, auto autovehicule vehicule,
  condus coordonare administrare, schimbat înlocuit, planificare organizare, haine îmbrăcăminte,
  utilaje echipamente agregate, șofer conducător, confecționer fabricant producător, curățător curățitor`;

/** Each group's first word is its stem: forms whose root changes, and words that would fall in with another. */
export const IRREGULAR_FORMS = `muncă munci muncii muncit muncesc munceam lucru lucrul lucra lucrat lucrez lucram lucrări,
  făcut fac face facem făceam, condus conduc conduce conduceam conducere conducerea condusul,
  vânzare vânzarea vânzări vânzărilor vând vinde vindeam vândut, cusut cos coase coseam cusutul,
  copt coc coace coceam coacere, pus pun pune puneam, dus duc duce duceam, dat dau dădeam, luat iau lua luam,
  șters șterg șterge ștergeam, strâns strâng strânge strângeam strângere, cules culeg culege culegeam culesul,
  tuns tund tunde tundeam, muls mulg mulge mulgeam, scris scriu scrie scriam scriere, tras trag trage trăgeam,
  răspuns răspund răspundeam, introducere introduc introdus introduceam, tăiat tai tăia tăiam tăiere,
  crescut cresc creșterea, stat stau stăteam, îngrijire îngrijirea îngrijiri îngrijit îngrijesc îngrijeam îngriji grijă,
  curățat curăț curăța curățam curățare curățarea curățenie curățenia,
  reparare repar repara reparat reparam reparații repararea,
  preparare prepar prepara preparat preparam preparate prepararea, cărat car căra căram, operare operez operat operam,
  masă mese mesei mesele meselor, stradă străzi străzile, cal cai caii cailor, copil copii copiii copiilor copilul,
  mobilă mobilei mobilier, cafea cafele cafeaua cafelei, macara macarale macaraua,
  bucătărie bucătăria bucătării bucătăriei, fabrică fabrici fabricii, contabil contabilă, medic medicul,
  medical medicală medicale, șantier șantiere șantierul, cameră camere camerele camerelor, container containere,
  sanitar sanitară sanitare, alimentar alimentară, birou biroul birouri birourile birourilor, ușă uși ușile,
  date datelor, tapițer, coafeză, brodeză, pază paza, șape șapă șapele, sudul, germania, românia, italia, turcia, rusia,
  grecia, cehia, franța, comisioane, mâncare mâncarea mâncăruri, mâncat, grădiniță grădinițe grădiniței,
  agenție agenția, cuțit cuțite cuțitul, borduri bordură bordurile, calcul calcule calculat,
  salarii salariu salariul salariile, sală săli, salate salată salatele, croată, piei, parcare parcări parcarea, taxe,
  solar solară solare, pensii pensie, servere server, texte text textele, reclamații reclamație reclamațiile, cartare,
  poartă porți, căldură, podele podea podeaua podelele, viteze, stație stația stații, modelor, bare`;
