import { findSkills } from '@/domain/catalogue/skills';
import type { PublicJob } from '@/domain/types/public-job';
import type { Locale } from '@/domain/vocabulary';
import { TEXTS } from './texts';

export function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function skillLabels(ids: string[], locale: Locale): string[] {
  return findSkills(ids).map(({ labelDe, labelEn }) => (locale === 'de' ? labelDe : labelEn));
}

export function kindLabels({ jobType, workloads }: PublicJob, locale: Locale): string[] {
  const t = TEXTS[locale];
  return [t.jobType[jobType], ...workloads.map((workload) => t.workload[workload])];
}

export function hoursOf({ times, hoursText }: PublicJob, locale: Locale): string {
  return dotted(times.map((time) => TEXTS[locale].time[time]).join(', '), hoursText);
}
