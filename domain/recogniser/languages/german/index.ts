import type { Language } from '../language';
import { AD_WORDS } from './ads';
import { ANSWER_WORDS } from './answers';
import { baseForms, PARTICLE, PARTICLES, soundOf, stem } from './forms';
import { FAMILIES, TOPICS } from './related-words';
import { STAND_INS } from './stand-ins';
import { LISTED_MARKS, ROLES, STEM_KINDS } from './words';

const PREFIX = `(${PARTICLE}|be|ent|ver|de|im|ex)`;
const ACQUAINTANCE = 'freund|kumpel|nachbar|bekannte|mitbewohner|chef|kolleg';
const SOMEONE_ELSE = `(?:(?:(?:mein|unser|sein)e? (?:\\w+ )?\\w*(?:mann|frau|bruder|schwester|vater|mutter|eltern|papa|mama|o[mp]a|sohn|tochter|kind|onkel|tante|cousin|neffe|nichte|schwae?ger|partner|${ACQUAINTANCE})|^(?:eine?|der) (?:${ACQUAINTANCE}))(?:e|in|e?r|en)?(?: von mir)?|^er)`;
const VEHICLE = '(?:bus|zug|[su]-?bahn|\\w*bahn|tram|taxi|auto|\\w*rad|velo|roller|moped|oeffis)';

export const german: Language = {
  code: 'de',
  stem,
  baseForms,
  activityOf: (person) =>
    person.replace(/(l)?er(?:in)?$/, (_, l) => (l && /[bdgkpst]ler/.test(person) ? 'eln' : `${l ?? ''}en`)),
  soundOf,
  compoundJoint: /(?:e?s|e?n|e|er)$/,
  putsVerbLast: true,
  particles: PARTICLES,
  rewrites: [
    [/\(?\b[mwfdx](?: ?[/|,] ?[mwfdxi]\b){1,3}\)?|\((?:all genders|gn\*?)\)|\bm w d\b/g, ' '],
    [/(?:[*:_]|\/ ?-?| \* )(?:innen|in|frau|mann|r|e|n)\b|\((?:innen|in|r|e)\)/g, ''],
    [/\b(?:(?:im|fuer den) (?:fach)?bereich|(?:der |mit )?(?:fachrichtung|schwerpunkt))(?= \w)/g, 'in'],
    [/\b(e(?=-mail)|ausser)-|\b(gala)[- ](?=bau)/g, '$1$2'],
    [/\b(?:z\. ?b|u\. ?a|ca|inkl|ggf|evtl|usw|etc)\./g, ','],
    [/\B(?:kfm|kffr|kfr|kaufm)\b\.?/g, 'kaufmann'],
    [/angest\b\.?/g, 'angestellte'],
    [/(sachbe|mit|fach|hilfs)arb\b\.?/g, '$1arbeiter'],
    [/\b(kaufm|kfm|kat|stv|techn|chem|paed|med|gepr|dipl|exam|staatl|bzw|kl|u)\./g, '$1 '],
    // "be- und entladen"
    [new RegExp(`\\b(?:${PREFIX}-|(be)) ?(?:und|oder|u|&|/) ?${PREFIX}(\\w{3,})`, 'g'), '$1$2$4 und $3$4'],
    // "Führerschein: nein", "Kasse doch nicht"
    [/(?:[:?]|\b(?:doch|aber|allerdings))(?= ?(?:leider )?(?:nein|nicht|keinen?) ?(?:[.,!]|und|$))/g, ' '],
    [/\bbis auf\b/g, 'ausser'],
    [/\b(?:ich mag|mag ich|nicht nur|(?:nichts|nix) (?:ausser|gegen))\b/g, 'ich'],
    [/\b(?:nicht schlecht|stoer\w+ mich (?:\w+ )?nicht|(?:nichts|nix) aus)\b/g, 'gut'],
    [/\bausser\b([^.,]*)\b(?:nichts|nix)\b/g, '$1'],
    [
      /\bsuche\b(?= (?:\w+ ){0,2}(?:\w*job|\w*stelle|arbeit|ausbildung\w*|lehre|praktikum|was|etwas)\b)/g,
      'moechte',
    ],
    [/\b((?:moechte|will|wuerde) (?:\w+ ){0,3})(?:ausbildung|lehre|umschulung|praktikum)\b/g, '$1lehrstelle'],
    [/\b(?:ausbildung|lehre) gesucht/g, 'moechte lehrstelle'],
    [/\b(?:kommt nicht in frage|ist weg|ist nichts fuer mich)\b/g, 'nicht'],
    [/\b(?:mit )?anpacken\b|\bpacke? (?:(?:gerne?|auch|ueberall|mit) )+an\b/g, 'fleissig'],
    [new RegExp(`\\b${SOMEONE_ELSE} ha\\w+ mir\\b(.*?)(?:beigebracht|gezeigt)`, 'g'), 'ich kann $1'],
    // What others do, the speaker's name, and their way to work.
    [
      new RegExp(
        `\\b${SOMEONE_ELSE} (?:war|sind|kann|(?!\\w*ge|be|ver)\\w+t)\\b.*?(?=[.;!?]|\\b(?:ich|aber)\\b|$)`,
        'g',
      ),
      '.',
    ],
    [/\b(?:heisse|name ist) \w+/g, 'herr'],
    [
      new RegExp(
        `\\b(?:mit de[mr]|per) (?:(?:bus|zug|bahn|taxi)\\b|${VEHICLE}(?= (?:\\w+ )?(?:zur arbeit|komm|erreich|pendl)))`,
        'g',
      ),
      '',
    ],
  ],
  smallTalk:
    /^(?:(?:sprichst|kannst|verstehst|bist|hast|magst) du|wann|warum|wieso|wie ?viel|gibt es das|(?:soll|darf) ich|ich muss (?:noch|jetzt|erst|kurz|schnell|mal))\b/,
  roles: ROLES,
  marks: {
    ...LISTED_MARKS,
    verb: /^(?!.*(?:[ae]rist|[ae]nt|ung|ion|anlag|maschin|bank|dat|war|flaech|pflanz|kart|list|kund)en$)(?:.*(?:en|[el][rl]n|iert|ge.{2,}t)|(?:be|ver|ent).{3,}t)$/,
    action:
      /(?:[ebdfgkpstxz]n|chn|[el][rl]n|ung|ion|iert|irn|te|[sz]t|elt)$|ge.{2,}t$|^\w{0,4}(?:be|ver|ent|er|ueber|unter|g|je).{3,}t$/,
    adjective: /.{3}(?:ig|lich|isch|end|iert|en|[dn]t|det|ft|voll|bar|sam|ell|iv)e[rn]?$/,
    past: new RegExp(
      `^(?!ge(?:ruest$|raet|schaeft|richt$|wicht$))(?:(?:${PARTICLE})?ge.{3,}(?:t|en)|(?:be|ver|ent|er|zer).{3,}t|.*iert)$`,
    ),
    person:
      /^(?!.*(?:lager|center|zimmer|wasser|fenster|theater|computer|container|kinder|buecher|gueter|daecher|baeder|haeuser|glaeser|raeder|kleider|ilder|steuer|muster|leder|filter|papier|roboter|^stapler|scanner|restaurant|ment|(?:wasser|rohr|gas|strom|luft|bier|frei|weiter|\ban|ein|um|zu|ab)leitung|dient|[iu]nter|motor)$).{2,}(?:[^i]er|[hzrlt]ier|[st]or|ist|ista|[ae]nt|eur|euse|oer|aer|wirt|wart|loge?|goge?|graf|eut|nom|mann|frau|leute|krae?ft|hilfe?|koe?ch|bote?|schmied|stellte|ae?rzt|person|stenz|leitung)(?:e|in|innen)?$|...(?:[^elr]ist|[ae]rist|[nr]ent|stent|rant|log|gog|eut)en$|^koe?ch(?:in)?$/,
  },
  stemKinds: STEM_KINDS,
  families: FAMILIES,
  standIns: STAND_INS,
  topics: TOPICS,
  answers: ANSWER_WORDS,
  ads: AD_WORDS,
};
