import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { saveFile } from '@/lib/device/save-file';

export function useDownloadData(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (name) =>
      saveFile({ name, type: 'application/json', content: await api('GET /me/export') }),
  });
}
