import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { type JobInput, jobSchema } from '@/domain/schemas/job';

export interface SectionProps {
  form: UseFormReturn<JobInput>;
}

/** From the top of the form down. */
export const FIELD_ORDER = [
  'title',
  'description',
  'area',
  'requiredSkills',
  'niceSkills',
  'payText',
  'hoursText',
  'address',
] as const;

export function useJobForm(options: UseFormProps<JobInput>): UseFormReturn<JobInput> {
  return useForm<JobInput>({
    resolver: yupResolver(jobSchema),
    shouldFocusError: false,
    ...options,
  });
}
