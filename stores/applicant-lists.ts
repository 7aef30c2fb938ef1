import { create } from 'zustand';
import { LIMITS } from '@/domain/limits';
import type { ApplicantsQuery } from '@/domain/schemas/application';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';

export type ApplicantFilter = Omit<ApplicantsQuery, 'cursor'>;

/** How far an employer has got with one job's applicants. */
interface ListState {
  status: ApplicantStatus;
  filters: Record<ApplicantStatus, ApplicantFilter>;
  selectedIds: string[];
}

const UNTOUCHED: ListState = {
  status: 'pending',
  filters: {
    pending: { status: 'pending', sort: 'fit' },
    matched: { status: 'matched', sort: 'fit' },
    declined: { status: 'declined', sort: 'date' },
    closed: { status: 'closed', sort: 'date' },
  },
  selectedIds: [],
};

// By job, and outside the screens, so that it outlasts another tab or a chat.
const useLists = create<Partial<Record<string, ListState>>>(() => ({}));

export function useListState(jobId: string): ListState {
  return useLists((lists) => lists[jobId] ?? UNTOUCHED);
}

export function changeListState(jobId: string, change: (before: ListState) => Partial<ListState>): void {
  useLists.setState(({ [jobId]: before = UNTOUCHED }) => ({ [jobId]: { ...before, ...change(before) } }));
}

export function markSelected(jobId: string, ids: string[], selected: boolean): void {
  changeListState(jobId, ({ selectedIds }) => {
    const others = selectedIds.filter((id) => !ids.includes(id));
    return { selectedIds: selected ? [...others, ...ids].slice(0, LIMITS.applicationsAtOnce.max) : others };
  });
}

/** By employer: the job that their Applicants tab shows. */
export const useChosenJobs = create<Partial<Record<string, JobPosting>>>(() => ({}));
