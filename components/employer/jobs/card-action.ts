import type { ButtonProps } from '@/components/shared/controls/Button';

/** A button on a job's card. Screen readers hear which job it is for. */
export function cardAction(label: string, title: string): ButtonProps {
  return { label, 'aria-label': `${label}: ${title}`, compact: true, variant: 'tinted' };
}
