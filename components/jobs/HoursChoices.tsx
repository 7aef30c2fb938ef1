import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { type Time, TIMES, type Workload, WORKLOADS } from '@/domain/vocabulary';

interface Hours {
  workloads?: Workload[];
  times?: Time[];
}

interface HoursChoicesProps<Values extends Hours> {
  control: Control<Values>;
  labelOf: (name: keyof Hours) => string;
  hint: string;
}

/** What a job offers, or a seeker can do. */
export function HoursChoices<Values extends Hours>({
  control,
  labelOf,
  hint,
}: HoursChoicesProps<Values>): ReactElement {
  const { t } = useTranslation();
  const shared = { control, multiple: true, optional: true };
  return (
    <>
      <FormChoice
        {...shared}
        name={'workloads' as FieldPath<Values>}
        label={labelOf('workloads')}
        options={WORKLOADS}
        labelOf={(workload) => t(`workload.${workload}`)}
      />
      <FormChoice
        {...shared}
        name={'times' as FieldPath<Values>}
        label={labelOf('times')}
        hint={hint}
        options={TIMES}
        labelOf={(time) => t(`time.${time}`)}
      />
    </>
  );
}
