import { useTranslation } from 'react-i18next';
import type { JobSummary } from '@/domain/types/job';
import { useFormat } from '@/lib/translations/format';

/** "Part-time, Mini-job · Mornings · Mon–Fri". Empty if the job says nothing of its hours. */
export function useHoursText({ workloads, times, hoursText }: JobSummary): string {
  const { t } = useTranslation();
  const { list, inOwnDirection } = useFormat();
  const unsaid = (labels: string[]): string =>
    list(labels.filter((label) => !hoursText?.toLowerCase().includes(label.toLowerCase())));
  return [
    unsaid(workloads.map((workload) => t(`workload.${workload}`))),
    unsaid(times.map((time) => t(`time.${time}`))),
    hoursText && inOwnDirection(hoursText),
  ]
    .filter(Boolean)
    .join(' · ');
}
