import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReplyOf } from '@/domain/endpoints';
import type { ReportInput } from '@/domain/schemas/safety';
import { api } from '@/lib/api/client';
import { randomId } from '@/lib/core/random-id';

/** Files one report, however often it is tried. */
export function useFileReport(): UseMutationResult<ReplyOf<'POST /reports'>, Error, ReportInput> {
  const [clientId] = useState(() => randomId());
  return useMutation({ mutationFn: (report) => api('POST /reports', { body: { ...report, clientId } }) });
}
