import { useTranslation } from 'react-i18next';
import type { Hours } from '@/domain/recogniser/answers/hours';

export function useHoursText(): (hours: Partial<Hours>) => string {
  const { t } = useTranslation();
  return ({ workloads = [], times = [] }) =>
    [
      ...workloads.map((workload) => t(`workload.${workload}`)),
      ...times.map((time) => t(`time.${time}`)),
    ].join(', ');
}
