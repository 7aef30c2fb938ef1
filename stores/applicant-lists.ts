import { create } from 'zustand';
import { LIMITS } from '@/domain/limits';
import type { ApplicantsQuery } from '@/domain/schemas/application';
import type { JobPosting } from '@/domain/types/job';
import type { ApplicantStatus } from '@/domain/vocabulary';
import { useAuth } from '@/stores/auth';

export type ApplicantFilter = Omit<ApplicantsQuery, 'cursor'>;

/** How far an employer has got with a list of applicants. */
interface ListState {
  status: ApplicantStatus;
  filters: Partial<Record<ApplicantStatus, ApplicantFilter>>;
  selectedIds: string[];
}

const UNTOUCHED: ListState = { status: 'pending', filters: {}, selectedIds: [] };

// Outside the screens, so that it outlasts another tab or a chat. A list's id is its job's, or for all jobs the user's.
const useLists = create<Partial<Record<string, ListState>>>(() => ({}));

export function useListState(listId: string): ListState {
  return useLists((lists) => lists[listId] ?? UNTOUCHED);
}

export function changeListState(listId: string, change: (before: ListState) => Partial<ListState>): void {
  useLists.setState(({ [listId]: before = UNTOUCHED }) => ({ [listId]: { ...before, ...change(before) } }));
}

export function markSelected(listId: string, ids: string[], selected: boolean): void {
  changeListState(listId, ({ selectedIds }) => {
    const others = selectedIds.filter((id) => !ids.includes(id));
    return { selectedIds: selected ? [...others, ...ids].slice(0, LIMITS.applicationsAtOnce.max) : others };
  });
}

export function deselectEverywhere(id: string): void {
  for (const [listId, list] of Object.entries(useLists.getState())) {
    if (list?.selectedIds.includes(id)) markSelected(listId, [id], false);
  }
}

export type JobChoice = JobPosting | 'all';

/** By employer: what their Applicants tab shows. */
export const useChosenJobs = create<Partial<Record<string, JobChoice>>>(() => ({}));

useAuth.subscribe(({ credentials }) => {
  if (credentials) return;
  useLists.setState({}, true);
  useChosenJobs.setState({}, true);
});
