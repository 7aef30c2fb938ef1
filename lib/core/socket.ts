import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ClientRequests, ServerEvents } from '@/domain/events';
import { ApiError, errorFromBody } from '@/lib/api/api-error';
import { TIMEOUT_MS } from '@/lib/api/create-client';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_AFTER_REFUSAL_MS = 2000;

interface SessionSocket {
  socket: AppSocket;
  close: () => void;
}

/** One socket for one session. It keeps reconnecting until it is closed or the session is dead. */
export function openSocket(url: string, token: string, onDeadSession: () => void): SessionSocket {
  const socket: AppSocket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: 8000,
    reconnectionDelay: 500,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO gives up when it is the server that disconnects or refuses, as it does while the database is away.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryTimer = setTimeout(() => socket.connect());
  });
  socket.on('connect_error', (error: Error & { data?: unknown }) => {
    if (socket.active) return;
    if (errorFromBody(error.data).status === 401) return onDeadSession();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS * (0.5 + Math.random()));
  });

  return {
    socket,
    close: () => {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}

/** Fails at once without a connection, where Socket.IO would buffer the event and send it out of turn. */
export async function request<Name extends keyof ClientRequests>(
  socket: AppSocket,
  name: Name,
  payload: ClientRequests[Name]['payload'],
): Promise<ClientRequests[Name]['reply']> {
  if (!socket.connected) throw new ApiError('offline');
  const answer = await (socket as Socket)
    .timeout(TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      throw new ApiError('timeout');
    });
  if ('error' in answer) throw errorFromBody(answer);
  return answer;
}
