import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { CompanyInput } from '@/domain/schemas/company';
import type { Company } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { patchAccount, useAccount } from '@/lib/features/account/account';

/** For what renders once onboarding is done. */
export function useCompany(): Company {
  const { company } = useAccount();
  if (!company) throw new Error('There is no company yet.');
  return company;
}

interface CompanyChange {
  details: CompanyInput;
  /** Null removes the logo, and undefined keeps it. */
  logo: ArrayBuffer | null | undefined;
}

function saveLogo(logo: ArrayBuffer | null): Promise<Company> {
  return logo ? api('PUT /me/company/logo', { body: logo }) : api('DELETE /me/company/logo');
}

/** A logo needs a company, so it goes second. `onLogoFailed` is called even if the form has gone by then. */
export function useSaveCompany(onLogoFailed?: () => void): UseMutationResult<Company, Error, CompanyChange> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async ({ details, logo }) => {
      const company = await api('PUT /me/company', { body: details });
      if (logo === undefined) return company;
      return saveLogo(logo).catch((error: unknown) => {
        onLogoFailed?.();
        throw error;
      });
    },
    onSuccess: (company) => patchAccount(client, { company }),
  });
}
