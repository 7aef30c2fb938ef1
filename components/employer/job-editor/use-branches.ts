import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { JobInput } from '@/domain/schemas/job';
import type { Branch } from '@/domain/types/job';
import { useCompany } from '@/lib/features/company/company';
import { setFields } from './job-form';
import type { Editing } from './use-editing';

export function atBranch(branch: Branch | undefined): Pick<JobInput, 'branch' | 'address' | 'lat' | 'lng'> {
  return {
    branch: branch?.name ?? null,
    address: branch?.address ?? null,
    lat: branch?.lat,
    lng: branch?.lng,
  };
}

interface BranchChoice {
  chosen: Branch[];
  choose: (branches: Branch[]) => void;
}

/** The form holds the first chosen branch, and the draft the others. */
export function useBranches({ form, draft }: Editing): BranchChoice {
  const { branches } = useCompany();
  const firstName = useWatch({ control: form.control, name: 'branch' });
  const otherIds = useStore(draft, ({ otherBranchIds }) => otherBranchIds);
  return {
    chosen: branches.filter(({ id, name }) => name === firstName || otherIds?.includes(id)),
    choose: ([first, ...others]) => {
      draft.setState({ otherBranchIds: others.map(({ id }) => id) });
      setFields(form, atBranch(first));
    },
  };
}
