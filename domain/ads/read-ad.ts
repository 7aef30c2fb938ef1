import { LIMITS } from '@/domain/limits';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { JobInput } from '@/domain/schemas/job';
import { withoutContact, withoutContactDetails } from './contact';
import { findHours, findJobType } from './hours';
import { findPay } from './pay';
import { findPlace } from './place';
import { toPlainText } from './plain-text';
import { type LeftOut, sentencesOf, shorten } from './text';
import { findTitle, fitTitle } from './title';

export type { LeftOut };

export interface AdReading {
  /** Only what the ad says: a field that it leaves open has no key. */
  fields: Partial<JobInput>;
  leftOut: LeftOut[];
}

const LONGEST_WITH_MARKUP = 50_000;
const LONGEST_AD = 10_000;
const LONGEST_SENTENCE = 300;
const DESCRIPTION_BREAKS = [/(?<=[.!?]|^•.*)\n/gm, /(?<=[.!?]) /g, /\s/g];

function cutOff(whole: string, kept: string): LeftOut[] {
  const text = (whole.startsWith(kept) ? whole.slice(kept.length) : whole).replace(/^[\s,;:]+/, '');
  return text ? [{ reason: 'too_long', text }] : [];
}

/** Fills a job's fields from a whole ad, or from a bare title. `known` is what the employer has given apart from it. */
export function readAd(pasted: string, recogniser: Recogniser, known: { title?: string } = {}): AdReading {
  const read = shorten(pasted, LONGEST_WITH_MARKUP, [/\s/g]);
  const plain = toPlainText(read);
  const ad = shorten(plain, LONGEST_AD, [/\s/g]);
  const heading = known.title
    ? toPlainText(known.title.slice(0, LONGEST_AD)).replace(/\s+/g, ' ')
    : (findTitle(ad, (line) => recogniser.suggestForJob(line, '').required.length > 0) ?? '');
  const title = withoutContactDetails(heading);
  const [firstLine, ...otherLines] = ad.split('\n');
  const body = withoutContact(firstLine === heading ? otherLines.join('\n') : ad);

  const shortTitle = fitTitle(title.text.trim());
  const description = shorten(body.text, LIMITS.jobDescription.max, DESCRIPTION_BREAKS);
  const { area, required, nice } = recogniser.suggestForJob(
    shorten(title.text, LONGEST_SENTENCE),
    sentencesOf(body.text)
      .map((sentence) => shorten(sentence, LONGEST_SENTENCE))
      .join('\n'),
  );
  const hours = findHours(title.text, body.text, recogniser);
  const fields: Partial<JobInput> = {
    title: shortTitle,
    description,
    area,
    jobType: heading || ad ? findJobType(title.text, body.text, hours) : undefined,
    requiredSkills: required,
    niceSkills: nice,
    payText: findPay(`${body.text}\n${title.text}`),
    ...hours,
    address: findPlace(title.text, withoutContactDetails(ad).text),
  };
  return {
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => String(value ?? '') !== '')),
    leftOut: [
      ...title.leftOut,
      ...cutOff(title.text, shortTitle),
      ...body.leftOut,
      ...cutOff(body.text, description),
      ...cutOff(plain, ad),
      ...cutOff(pasted, read),
    ],
  };
}
