import { LIMITS } from '@/domain/limits';
import type { Hours } from '@/domain/recogniser/answers/hours';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { JobType } from '@/domain/vocabulary';
import { anySpelling, labelled, sentencesOf } from './text';

const LABELS = 'arbeitszeit(?:en)?|dienstzeit(?:en)?|pensum|beschäftigungsausmaß|working hours|hours';
const TO = ' ?(?:[-–]|bis|to) ?';
const COUNT = String.raw`\d\d?(?:[.,]\d\d?)?`;
const CLOCK = String.raw`\d\d?(?:[:.]\d\d)?`;
const DAY = String.raw`(?:(?:mon|diens|donners|frei|sams|sonn)tags?|mittwochs?|(?:mo|di|mi|do|fr|sa|so)\b\.?|(?:mon|fri|satur|sun)day)`;

const WORKLOAD = anySpelling(
  /\b(?:voll|teil)(?:zeit|(?=-? ?(?:oder|und|bis|\/|o\.|u\.) ?(?:voll|teil)zeit))|\bmini-?job|\bgeringfügig|\b(?:full|part)[- ]time/gi,
);
const WEEKLY = new RegExp(
  String.raw`(?:\b(?:ab|bis zu|mind\.|max\.) )?(?<![\d.,])${COUNT}(?:h?(?:${TO}| oder | und )${COUNT})?[ -]?(?:wochenst(?:unden|d)|wstd|(?:stunden|std\.?|h|hours) ?(?:[/-]|pro|in der|die|je|per|a)? ?(?:woche|wo\b|wöchentlich|week)|(?<=(?:(?:zeit|ausma).{0,25}\d|\b[34])\d(?:,\d)? ?)(?:stunden|std\b|h\b)(?!.{0,8}(?:monat|tag)))`,
  'i',
);
const PERCENT = new RegExp(String.raw`\b(?:[1-9][05](?: ?%)?${TO})?(?:[1-9][05]|100) ?%`);
const ABOUT_SHARE = /pensum|anstellung|beschäftigung|^[•\d %–-]+$|0 ?%? ?[-–] ?\d+0 ?%/i;
const DAYS = new RegExp(
  String.raw`\b${DAY}${TO}${DAY}|\b(?<![,.])(?:[2-6]-?(?: oder | bis | bzw\. |[-/]))?[2-6][- ]?tage[- ]?woche`,
  'i',
);
const CLOCK_RANGE = new RegExp(
  String.raw`(?<![\d:.])(?:${CLOCK}(?: ?uhr)?${TO}(?:ca\. )?|zwischen ${CLOCK}(?: ?uhr)? (?:und|&) )${CLOCK} ?uhr|\b\d\d?:\d\d${TO}\d\d?:\d\d`,
  'gi',
);
const ABOUT_SHIFTS = /arbeitszeit|dienstzeit|schicht|dienste?\b|arbeitest|shift/i;
/** A shift that comes on top of the usual hours is not on offer by itself. */
const ON_TOP = /bereit|\bauch\b|gelegentlich|wochenend|inkl|flexib/i;
const BASIS_OF_PAY =
  /(?:entgelt|entlohnung|gehalt|lohn)\b.*(?:basis|bezieht|bei voll).*|(?:basis|bei voll).*(?:gehalt|lohn).*/i;
/** Hours that are not the job's: when the office answers, what is free or earns a bonus. */
const OTHER_HOURS = anySpelling(
  /brutto|entgelt|entlohnung|basis|erreichbar|öffnungszeit|geöffnet|zuschlag|zuschläg|zulage|ruhetag|\bfreie?[sn]?\b|\bkeine?n?\b|\bohne\b|aussicht|teilzeit\S*modell|beginn\S* zwischen|start\S* zwischen|rabatt|home-?office/i,
);
const APPRENTICESHIP =
  /azubi|auszubildende|lehrling|lehrstelle|lernende|^(?:ausbildung|lehre)|(?:ausbildung|lehre) (?:zu[mr]|als|20)|apprentice/i;
const FLEXIBLE = anySpelling(
  /aushilf|nebenjob|ferien|saison|werkstud|studenti?s|praktik|stundenlohn|auf abruf|temporär|\bbefristet|seasonal|temporary|internship/i,
);
const FLEXIBLE_TERMS = /(?:sommer|winter)saison|saisonstelle|als aushilfe|nebenjob|ferienjob/i;
const PERMANENT = anySpelling(
  /unbefristet|festanstellung|jahres(?:an)?stell|dauerstell|ganzjährig|permanent/i,
);
const CONTRACT_LABELS = 'anstellung(?:sart)?|beschäftigungsart|vertragsart|befristung|job type';

export interface AdHours extends Hours {
  hoursText?: string;
}

const contractOf = (ad: string): string => labelled(ad, CONTRACT_LABELS) ?? '';

function workloadsIn(text: string): string[] {
  const words = (text.match(WORKLOAD) ?? []).map((word) => {
    const whole = word.toLowerCase().replace(/^(?:voll|teil)$/, '$&zeit');
    return whole.charAt(0).toUpperCase() + whole.slice(1);
  });
  return [...new Set(words)];
}

export function findHours(title: string, ad: string, { readHours }: Recogniser): AdHours {
  const stated = labelled(ad, LABELS) ?? '';
  const clauses = sentencesOf(ad)
    .map((sentence) => sentence.replace(BASIS_OF_PAY, ''))
    .flatMap((sentence) => sentence.split(/[,;|] | [-–] (?=\D{12})|(?<=tto) [-–]/))
    .filter(
      (clause) => !OTHER_HOURS.test(clause.replace(/(?:minijob|geringfügiger|teilzeit)[- ]?basis/i, '')),
    );
  const text = [title, ...clauses].join('\n');
  const withShare = [title, stated, ...clauses.filter((clause) => ABOUT_SHARE.test(clause))];

  const inTitle = workloadsIn(title.replace(/\bVZ\b/, 'Vollzeit').replace(/\bTZ\b/, 'Teilzeit'));
  const workloads = (inTitle.length > 0 || PERCENT.test(title) ? inTitle : workloadsIn(text)).join('/');
  const amount = PERCENT.exec(withShare.join('\n'))?.[0] ?? WEEKLY.exec(text)?.[0];
  const clocks = text.match(CLOCK_RANGE) ?? [];
  // One of several shifts would pass for the only one.
  const parts = [workloads, amount, DAYS.exec(text)?.[0], [...new Set(clocks)].join(' / ')];
  const summary = parts.reduce<string>((sofar, part) => {
    const longer = [sofar, part].filter(Boolean).join(', ');
    return longer.length <= LIMITS.hoursText.max ? longer : sofar;
  }, '');
  const fits = stated.length <= LIMITS.hoursText.max && !stated.endsWith(':');
  const saysAll = fits && parts.every((part) => !part || stated.includes(part));

  const shifts = clauses.filter(
    (clause) =>
      (stated && (stated.includes(clause) || clause.includes(stated))) ||
      (ABOUT_SHIFTS.test(clause) && !ON_TOP.test(clause)),
  );
  return {
    hoursText: (saysAll && stated) || summary || undefined,
    workloads:
      APPRENTICESHIP.test(title) || /^(?:ausbildung|lehre|apprenticeship)$/i.test(contractOf(ad))
        ? ['apprenticeship']
        : readHours(
            workloads || (amount ?? '').replace(/\D+$/, (unit) => (unit.includes('%') ? unit : ' Stunden')),
          ).workloads,
    times: readHours([title, ...shifts, ...clocks].join('\n')).times,
  };
}

/** A job is permanent unless its ad says otherwise. */
export function findJobType(title: string, ad: string, { workloads }: Hours): JobType {
  const contract = contractOf(ad);
  if (/^flexib(?:el|le)$/i.test(contract)) return 'flexible';
  const stated = `${title} ${contract}`;
  if (PERMANENT.test(stated) || (workloads.length > 1 && FLEXIBLE.test(stated) && !FLEXIBLE.test(title)))
    return 'permanent';
  const isMiniJob = workloads.length === 1 && workloads[0] === 'mini_job';
  return isMiniJob || FLEXIBLE.test(stated) || (FLEXIBLE_TERMS.test(ad) && !PERMANENT.test(ad))
    ? 'flexible'
    : 'permanent';
}
