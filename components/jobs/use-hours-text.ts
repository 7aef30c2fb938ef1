import { useTranslation } from 'react-i18next';
import type { JobSummary } from '@/domain/types/job';

/** "Part-time, Mini-job · Mornings · Mon–Fri". Empty if the job says nothing of its hours. */
export function useHoursText({ workloads, times, hoursText }: JobSummary): string {
  const { t } = useTranslation();
  const unsaid = (labels: string[]): string =>
    labels.filter((label) => !hoursText?.toLowerCase().includes(label.toLowerCase())).join(', ');
  return [
    unsaid(workloads.map((workload) => t(`workload.${workload}`))),
    unsaid(times.map((time) => t(`time.${time}`))),
    hoursText,
  ]
    .filter(Boolean)
    .join(' · ');
}
