import { findSkills } from '@/domain/catalogue/skills';
import { commaOf, inOwnDirection } from '@/domain/languages/direction';
import type { PublicJob } from '@/domain/types/public-job';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';
import { pageTexts } from './texts';

export function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function skillLabels(ids: string[], locale: Locale): string[] {
  return findSkills(ids).map(
    ({ id, labelDe, labelEn }) =>
      i18n.getResource(locale, 'skills', id) ?? (locale === 'en' ? labelEn : labelDe),
  );
}

export function kindLabels({ jobType, workloads }: PublicJob, locale: Locale): string[] {
  const t = pageTexts(locale);
  return [t(`common:jobType.${jobType}`), ...workloads.map((workload) => t(`common:workload.${workload}`))];
}

export function hoursOf({ times, hoursText }: PublicJob, locale: Locale): string {
  const labels = times.map((time) => pageTexts(locale)(`common:time.${time}`));
  return dotted(labels.join(commaOf(locale)), hoursText && inOwnDirection(hoursText, locale));
}
