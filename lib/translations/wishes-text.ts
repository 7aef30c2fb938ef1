import { useTranslation } from 'react-i18next';
import type { Hours } from '@/domain/recogniser/answers/hours';
import { useFormat } from './format';

export function useWishesText(): (hours: Partial<Hours>) => string {
  const { t } = useTranslation();
  const { list } = useFormat();
  return ({ workloads = [], times = [] }) =>
    list([
      ...workloads.map((workload) => t(`workload.${workload}`)),
      ...times.map((time) => t(`time.${time}`)),
    ]);
}
