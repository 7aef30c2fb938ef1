import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@/domain/languages/locales';
import type { GuideLine } from '@/lib/features/onboarding/transcript';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { useFormat } from '@/lib/translations/format';
import { useWishesText } from '@/lib/translations/wishes-text';
import { useLocale } from '@/lib/translations/i18n';
import type { Answers, Dialogue, Step } from '@/stores/onboarding-draft';

export function useAnswerTexts({
  firstName,
  skills,
  areas,
  jobType,
  place,
  radiusKm,
  ...hours
}: Answers): Record<Step, string> {
  const { t } = useTranslation();
  const skillLabel = useSkillLabel();
  const format = useFormat();
  const hoursText = useWishesText();
  return {
    firstName: firstName ?? '',
    skills: format.list(skills.map(skillLabel)),
    areas: areas.map((area) => t(`area.${area}`)).join(' · '),
    jobType: jobType ? format.list([t(`jobType.${jobType}`), hoursText(hours)].filter(Boolean)) : '',
    place: place?.label ?? '',
    radiusKm: radiusKm ? format.km(radiusKm) : '',
  };
}

export function useGuideText({ answers, job }: Dialogue): (line: GuideLine) => string {
  const { firstName: name = '', place, ...hours } = answers;
  const { t } = useTranslation('onboarding');
  const hoursText = useWishesText();
  const locale = useLocale();
  const languages = { own: LANGUAGES[locale].name, other: LANGUAGES[locale === 'de' ? 'en' : 'de'].name };
  return (line) => {
    if (line.kind === 'hoursNoted')
      return t(hoursText(hours) ? 'hours.noted' : 'hours.none', { hours: hoursText(hours) });
    if (line.kind === 'again') return t(`again.${line.step}`);
    if (line.kind === 'question' && line.step === 'skills' && job)
      return t('question.skillsOfJob', { name, title: job.title });
    if (line.kind === 'question') return t(`question.${line.step}`, { name, place: place?.label ?? '' });
    if (line.kind === 'correction') return t(`correction.${line.step}`);
    if (line.kind === 'reply')
      return t(`reply.${line.reply}`, { place: line.placeLabel ?? '', ...languages });
    return t('closing', { name });
  };
}
