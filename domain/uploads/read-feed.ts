import { XMLParser } from 'fast-xml-parser';

type Element = Record<string, unknown>;

interface Feed {
  'workzag-jobs'?: { position?: Element[] };
  source?: { job?: Element[] };
}

interface PersonioSections {
  jobDescription?: { name?: string; value?: string }[];
}

const AS_TEXT = { parseTagValue: false, htmlEntities: true };
const textParser = new XMLParser(AS_TEXT);
const parser = new XMLParser({
  ...AS_TEXT,
  stopNodes: ['source.job.description', 'workzag-jobs.position.jobDescriptions.jobDescription.value'],
  isArray: (name) => ['position', 'job', 'jobDescription'].includes(name),
});

function textOf(node: unknown): string {
  return typeof node === 'object' && node ? Object.values(node).map(textOf).join('\n') : String(node ?? '');
}

/** HTML that stands in the feed unescaped stays as it is: parsed as XML, its words would lose their order. */
function htmlOf(unparsed: unknown): string {
  const { html }: Element = textParser.parse(`<html>${textOf(unparsed)}</html>`);
  return typeof html === 'string' ? html : textOf(unparsed);
}

const PAY_PERIODS: Record<string, string> = { yearly: 'p. a.', monthly: 'p. m.', hourly: '/ h' };

function salaryOf({ min, max, currencyCode, type }: Element): string {
  const amounts = new Set([min, max].map((amount) => textOf(amount).replace(/\.00$/, '')).filter(Number));
  return amounts.size > 0
    ? `${[...amounts].join('–')} ${textOf(currencyCode)} ${PAY_PERIODS[textOf(type)] ?? ''}`
    : '';
}

/** Personio splits the description and the salary into parts. */
function flatPosition({ jobDescriptions, salaryInformation, ...position }: Element): Element {
  const sections = (jobDescriptions as PersonioSections | undefined)?.jobDescription ?? [];
  return {
    ...position,
    salary: salaryOf((salaryInformation as Element | undefined) ?? {}),
    description: sections.map(({ name, value }) => `<h3>${textOf(name)}</h3>${htmlOf(value)}`).join(''),
  };
}

const flatJob = (job: Element): Element =>
  'description' in job ? { ...job, description: htmlOf(job.description) } : job;

/** Personio's or Indeed's XML as a header and a row for each job. It throws if the XML is broken. */
export function readFeed(xml: string): string[][] {
  const feed: Feed = parser.parse(xml, true);
  const jobs = feed['workzag-jobs']?.position?.map(flatPosition) ?? feed.source?.job?.map(flatJob) ?? [];
  const names = [...new Set(jobs.flatMap(Object.keys))];
  return [names, ...jobs.map((job) => names.map((name) => textOf(job[name])))];
}
