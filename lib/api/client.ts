import { serverUrl } from '@/lib/core/config';
import { useConnection } from '@/stores/connection';
import { reportDeadSession, useSession } from '@/stores/session';
import { ApiError } from './api-error';
import { type Client, createClient } from './create-client';

/** Calls the server as whoever is signed in. An answer that outlives its session is never handed on. */
export const api: Client = async (endpoint, ...input) => {
  const { session } = useSession.getState();
  const answer = await createClient(serverUrl(), session?.token)(endpoint, ...input).catch(
    (error: ApiError) => {
      if (error.status === undefined) useConnection.setState({ apiInDoubt: true });
      if (session && error.code === 'unauthorized') reportDeadSession(session.id);
      throw error;
    },
  );
  if (session && session.id !== useSession.getState().session?.id) throw new ApiError('unauthorized');
  return answer;
};
