import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { JOB_FIELD_NAMES, type JobInput, jobSchema } from '@/domain/schemas/job';
import { changedFields } from '@/lib/features/jobs/job-changes';

export interface SectionProps {
  form: UseFormReturn<JobInput>;
}

/** The fields that have a control, from the top of the form down. The place sets point and branch, an upload the reference. */
export const FIELD_ORDER = JOB_FIELD_NAMES.filter(
  (name) => name !== 'lat' && name !== 'lng' && name !== 'branch' && name !== 'reference',
);

export function useJobForm(options: UseFormProps<JobInput>): UseFormReturn<JobInput> {
  return useForm<JobInput>({
    resolver: yupResolver(jobSchema),
    shouldFocusError: false,
    ...options,
  });
}

/** Sets fields as typing would: a problem that shows is checked again. */
export function setFields(form: UseFormReturn<JobInput>, fields: Partial<JobInput>): void {
  const before = form.getValues();
  const after = { ...before, ...fields };
  for (const name of changedFields(before, after))
    form.setValue(name, after[name], { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
}
