import { serverUrl } from '@/lib/core/config';
import { reportDeadSession, useAuth } from '@/stores/auth';
import { useConnection } from '@/stores/connection';
import { ApiError } from './api-error';
import { type Client, createClient } from './create-client';

/** Calls the server as whoever is signed in. An answer that outlives its session is never handed on. */
export const api: Client = async (endpoint, ...input) => {
  const { credentials } = useAuth.getState();
  const answer = await createClient(serverUrl(), credentials?.token)(endpoint, ...input).catch(
    (error: ApiError) => {
      if (error.status === undefined) useConnection.setState({ apiInDoubt: true });
      if (credentials && error.status === 401) reportDeadSession(credentials.id);
      throw error;
    },
  );
  if (credentials && credentials.id !== useAuth.getState().credentials?.id)
    throw new ApiError('unauthorized');
  return answer;
};
