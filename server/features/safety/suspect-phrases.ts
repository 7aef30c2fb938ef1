export interface SuspectPhrase {
  topic: string;
  reason: 'fake' | 'abuse';
  /** In lower case and without accents. */
  phrase: string;
}

/** One spelling for "Gebühr", "GEBUEHR" and "Gebuhr". The patterns below are written in it. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[^\S\n]+/g, ' ');
}

/** The parts in this order and in one sentence, with a few words between them. */
const inOrder = (...parts: string[]): string =>
  parts.map((part) => `(?:${part})`).join(String.raw`[^.!?\n]{0,50}?`);
const together = (one: string, other: string): string => `${inOrder(one, other)}|${inOrder(other, one)}`;

const JOINING =
  'anmelde|bearbeitungs|registrierungs|vermittlungs|aktivierungs|aufnahme|bewerbungs|start|einstiegs|schutz';
const FEE = String.raw`(?:${JOINING})-?gebuhr|\b(?:registration|processing|application|activation|sign-?up|admin(?:istration)?|placement) fee`;
const COST = String.raw`gebuhr|kaution|anzahlung|starter-?(?:paket|set| ?kit)|\bfee\b|\bdeposit\b`;
const MONEY = String.raw`${COST}|\d ?(?:€|eur|chf|franken)|[€$£] ?\d|\bgeld\b|\bbetrag|\bmoney\b`;
const PAY = String.raw`\b(?:(?:be|ein)?zahl(?:e|en|st)?|uberweis(?:e|en|t)?|entrichten|pay|transfer|wire)\b`;
const IN_ADVANCE = String.raw`\b(?:vorab|vorher|im voraus|zurst|vor (?:dem )?(?:arbeitsbeginn|arbeitsantritt|start|beginn)|in advance|up-? ?front|before (?:you )?start)`;
const PARCEL = String.raw`paket|packchen|sendungen|\bwaren\b|parcel|packages|\bgoods\b`;
const AT_HOME =
  'zu ?hause|daheim|privatadresse|(?:deine|ihre)r? (?:adresse|anschrift|wohnung)|(?:at|from|your) home|your (?:own )?address';
const FORWARD = String.raw`weiter(?:zu)?(?:leit|send|schick|versend|uberweis)|\bweiter\b|um(?:zu)?(?:pack|etikettier)|forward(?! to (?:hear|meet|see|your))|re-?(?:ship|send|pack)|send (?:it|them) on`;
const BANK_ACCOUNT = String.raw`\b(?:bank|giro|test|online-?|krypto-?|geschafts)?kont(?:o|os|en)\b|\b(?:bank|test|current|crypto) accounts?\b`;
const OWN_ACCOUNT = String.raw`(?:dein|ihr)\w* (?:eigenes |privates )?(?:privat|bank|giro)?konto|your (?:own |personal |private )?(?:bank )?account`;

const TOPICS: (Omit<SuspectPhrase, 'phrase'> & { patterns: string[] })[] = [
  {
    topic: 'paying in advance',
    reason: 'fake',
    patterns: [
      String.raw`\bvor(?:aus)?kasse|\b(?:up-? ?front|advance) (?:fee|payment)|${FEE}`,
      together(PAY, COST),
      together(IN_ADVANCE, together(PAY, MONEY)),
      inOrder(PAY, IN_ADVANCE, MONEY),
      inOrder(MONEY, IN_ADVANCE, PAY),
      together(IN_ADVANCE, COST),
      'western union|moneygram|paysafe',
    ],
  },
  {
    topic: 'forwarding parcels',
    reason: 'fake',
    patterns: [
      String.raw`(?:paket|waren)-?agent|\bre-?shipp(?:ing|er)`,
      together(AT_HOME, together(PARCEL, FORWARD)),
      inOrder(PARCEL, `${AT_HOME}|ins ausland|abroad`, FORWARD),
      inOrder('pakete', 'annehmen|empfangen|entgegennehmen', FORWARD),
      inOrder('empfang|erhalt|bekomm|receive', PARCEL, `nach hause|${AT_HOME}`),
    ],
  },
  {
    topic: 'using a bank account',
    reason: 'fake',
    patterns: [
      'finanzagent|money mule',
      together(String.raw`eroffn(?:e|en|est)\b|\bopen(?:ing)?\b`, BANK_ACCOUNT),
      together(String.raw`\btest|\bbewert`, 'kontoeroffnung|(?:video|post)-? ?ident'),
      together(OWN_ACCOUNT, FORWARD),
      inOrder(OWN_ACCOUNT, 'zur verfugung'),
    ],
  },
  {
    topic: 'insults or threats',
    reason: 'abuse',
    patterns: [
      String.raw`\b(?:arschloch|hurensohn|wichser|fotze|schlampen?\b|missgeburt|drecks(?:au|schwein|pack)|vollidiot|spasti?s?\b|fick(?:en|t)?\b|verpiss)`,
      String.raw`\b(?:(?:mother)?fuck|asshole|bitch|cunts?\b|whores?\b|sluts\b|retards\b)`,
      String.raw`\b(?:bring|stech)\w* (?:dich|euch) (?:um|ab)(?! ?\w)|\b(?:kill|rape) you\b|kill yourself`,
    ],
  },
  {
    topic: 'hate',
    reason: 'abuse',
    patterns: [
      String.raw`\b(?:kanac?ken?|neger|niggers?|schwuchteln?|faggots?|untermensch(?:en)?|judensau|heil hitler|sieg heil|whites only)\b`,
      String.raw`\b(?:keine|scheiss|no) ?(?:auslander|muslime?s?|moslems|juden|turken|araber|fluchtlinge|asylanten|schwulen?|zigeuner|foreigners|jews|blacks|gays|refugees)\b`,
      String.raw`\b(?:auslander|juden|turken|muslime) raus\b`,
    ],
  },
  {
    topic: 'sexual services',
    reason: 'abuse',
    patterns: [
      String.raw`\b(?:nackt(?:foto|bild)|nudes\b|nude (?:photo|pic)|porno?\b|onlyfans|blowjob|(?:web)?cam-? ?girl|escort-? ?(?:dame|girl|service|agent)|sugar-? ?daddy|sexulle (?:dienst|gefallig)|sexual (?:service|favo))`,
    ],
  },
];

const SEARCHES = TOPICS.map(({ patterns, ...topic }) => ({
  ...topic,
  pattern: new RegExp(patterns.join('|'), 'g'),
}));

/** Honest ads promise "keine Vermittlungsgebühr", or warn that they never ask for one. */
const DENIAL =
  /\b(?:keine?\w*|ohne|nie(?:mals)?|no|never|without|wir (?:ubernehmen|erstatten)|we cover)\b[^.,!?\n]{0,25}$|\b(?:wir|we) $/;

/** What an operator should look at in a published text: at most one phrase for each topic. */
export function findSuspectPhrases(text: string): SuspectPhrase[] {
  const folded = fold(text);
  return SEARCHES.flatMap(({ pattern, topic, reason }) => {
    const match = [...folded.matchAll(pattern)].find(
      ({ index }) => reason === 'abuse' || !DENIAL.test(folded.slice(Math.max(0, index - 50), index)),
    );
    return match ? { topic, reason, phrase: match[0] } : [];
  });
}
