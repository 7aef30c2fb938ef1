import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Passkey } from '@/domain/types/account';
import type { List } from '@/domain/types/list';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { createPasskey } from '@/lib/device/passkeys';
import { showFailure, showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';

const PASSKEYS_KEY = ['passkeys'];

const reloadPasskeys = (client: QueryClient): Promise<void> =>
  client.invalidateQueries({ queryKey: PASSKEYS_KEY });

export function usePasskeys(): UseQueryResult<List<Passkey>> {
  return useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => api('GET /me/passkeys') });
}

export function useAddPasskey(onSignInTooOld: () => void): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api('POST /me/passkeys/options');
      const credential = await createPasskey(options);
      if (credential === 'cancelled') return;
      if (typeof credential === 'string')
        return showToast('error', i18n.t(`passkeys:obstacle.${credential}`));
      const { modelName, osName } = await import('expo-device');
      await api('POST /me/passkeys', {
        body: { challengeId, credential, name: modelName ?? osName ?? 'Passkey' },
      });
      showToast('success', i18n.t('passkeys:added'));
      await reloadPasskeys(client);
    },
    onError: (error) => (hasCode(error, 'sign_in_too_old') ? onSignInTooOld() : showFailure(error)),
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('DELETE /me/passkeys/:id', { id }),
    onSuccess: () => reloadPasskeys(client),
  });
}
