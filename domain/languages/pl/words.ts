import type { Language } from '@/domain/recogniser/languages/language';

export const ROLES: Language['roles'] = {
  stop: 'ale lecz jednak natomiast tylko chociaż choć bo ponieważ więc a',
  and: 'i oraz plus',
  or: 'lub albo ani czy',
  subject: 'ja my',
  auxiliary: 'umiem potrafię mogę mam miałem miałam posiadam znam jestem byłem byłam jest być mówię',
  not: 'nie nigdy',
  none: 'brak zero nienawidzę',
  no: 'odpada wygasło wygasły nieważne',
  without: 'bez oprócz poza',
  wish: 'chcę chciałbym chciałabym szukam poszukuję marzę interesuje wolałbym wolałabym planuję zamierzam',
  yes: 'tak dobrze świetnie',
  place: 'w we na przy u',
  link: 'z ze do od dla o po nad pod za zza przez jako ds',
  filler: `się sobie bardzo dużo też także również jeszcze już często czasem czasami zawsze głównie zwykle potem później
    wcześniej teraz obecnie ostatnio kiedyś rok roku lat lata miesiąc miesiące miesięcy kilka parę wiele pół ponad
    około dwa trzy cztery pięć sześć siedem osiem dziewięć dziesięć mój moja moje moim moją swoją swoje swoim swoimi
    mi mnie to tam tego tym ten ta no niestety raczej żadnego żadnych żadnej doświadczenie doświadczenia język języka
    osobami osobą lubię`,
};

const ABOUT_THE_DAY = `dzisiaj dziś wczoraj jutro zepsuty zepsuł zepsuła pogoda pada głodny głodna zmęczony zmęczona
  wakacje jem piję oglądam urodziny żart dlaczego gdzie smaczne idę kocham dzwoniłem dzwoniłam`;

export const LISTED_MARKS: Language['marks'] = {
  everyday: `${ABOUT_THE_DAY} cześć witam dzień dobry dziękuję dzięki proszę przepraszam wszystko cokolwiek nic coś może
    wiem uczciwy uczciwa pracowity pracowita punktualny punktualna dokładny dokładna sumienny sumienna bezrobotny
    bezrobotna emeryt student studentka mieszkam przyjechałem przyjechałam pytanie dalej słychać piłkarz koszykarz
    kolarz numer`,
  ambiguous: `taśma taśmy płytki zakupy kanapki naleśniki gofry kebab sushi burgery drinki windy winda mag mig torty
    desery faktury fakturę faktura grill grilla kafelki kafle tynki`,
  aboutWork: `praca pracy pracę pracuję pracować pracowałem pracowałam robię robiłem robiłam robić umiem potrafię znam
    mówię doświadczenie obowiązki zawód zawodu lat lata miesięcy`,
  aboutTheDay: ABOUT_THE_DAY,
  trouble: 'problem problemu problemów wypadku wypadków boję przeszkadza',
  beforeOwnJob: 'jako jestem byłem byłam zawodu zawód',
  beforeSomeone: 'do dla od z ze',
  surname: 'kowal krawiec cieśla bednarz tokarz kołodziej rybak',
};

export const STEM_KINDS: Language['stemKinds'] = {
  general: `praca robota obsługa robienie prowadzenie zarządzanie przygotowanie planowanie system urządzenia usługi
    znajomość zajmowanie centrum firma zakład dział służba stacja wyroby elementy części sprzęt proces techniczny
    specjalny główny młodszy miejski osobisty prywatny nocny zawodowy międzynarodowy krajowy regionalny ręczny
    wykwalifikowany szkolny teren kontrola utrzymanie eksploatacja konserwacja naprawa`,
  anyWorker: `pracownik robotnik pomocnik asystent specjalista technik kierownik menedżer mistrz koordynator lider
    inżynier uczeń praktykant stażysta czeladnik konsultant doradca nadzorca wytwórca`,
  vagueJob: `operator maszynista monter montażysta instalator opiekun konserwator brygadzista majster technolog krajacz`,
  figurative: 'polerowanie',
};

/** German things that people name beside a Polish verb, as in "myłam Fenster". */
const GERMAN_THINGS = `kuchnia Küche, śniadanie Frühstück, naczynia Geschirr, warzywa Gemüse, jedzenie Essen, kawa
  Kaffee, napoje Getränke, goście Gäste, pokoje Zimmer, łóżka Betten, okna Fenster, biuro Büro Büros, toalety Toiletten
  WC, klatki Treppenhaus, podłogi Boden, kasa Kasse, klienci Kunden, palety Paletten, zamówienia Bestellungen, opony
  Reifen, maszyny Maschine Maschinen, części Teile, bausztela Baustelle, płytki Fliesen, meble Möbel, seniorzy Senioren,
  babcia Oma, pacjenci Patienten, dzieci Kinder, leki Medikamente, maile mejle Mails emaile, faktury Rechnungen`;

export const FAMILIES = `sprzątanie mycie czyszczenie pucowanie, montaż instalowanie zakładanie, naprawa reperowanie,
  kontrola sprawdzanie, układanie kładzenie kłaść kładę kładłem kładłam, robienie przygotowanie przygotowywanie
  szykowanie przyrządzanie wykonywanie, samochód auto pojazd, ciężarówka tir, paczka przesyłka Pakete, towar produkt
  Ware, ubrania odzież ciuchy, pracownik robotnik, kierownik menedżer menadżer manager, sprzedawca ekspedient, monter
  montażysta instalator, mechanik serwisant naprawiacz, wytwórca producent, uprawnienia papiery certyfikat licencja,
  zarządzanie kierowanie, śmieci odpady, sklep market, ${GERMAN_THINGS}`;

export const RELATIVES = `mąż żona brat siostra ojciec tata matka mama rodzice syn córka wujek ciocia kuzyn kuzynka kolega
  koleżanka chłopak dziewczyna partner partnerka sąsiad sąsiadka`;
