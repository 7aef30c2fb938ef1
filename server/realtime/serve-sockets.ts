import type { Server as HttpServer } from 'node:http';
import { ERROR_STATUS, type ErrorBody } from '@/domain/errors';
import { admit, readToken, requireLiveSession, type SessionUser } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { explain } from '@/server/errors';
import { SOCKET_EVENTS } from '@/server/routes';
import type { SocketEvent } from './socket-event';

// An app has one item in flight, so only a flood gets here.
const MAX_WAITING_EVENTS = 1000;

/** With the status, by which an older app treats a code that it does not know. */
function errorBody(ctx: Context, thrown: unknown): ErrorBody {
  const error = explain(thrown, ctx.log);
  return { error: { ...error, status: ERROR_STATUS[error.code] } };
}

async function answer(
  ctx: Context,
  user: SessionUser,
  event: SocketEvent,
  payload: unknown,
): Promise<unknown> {
  try {
    await admit(ctx, user);
    return await ctx.queueWrite(user.id, () => event.handle(ctx, user, payload));
  } catch (error) {
    return errorBody(ctx, error);
  }
}

/** Returns a function that stops taking events and waits for those under way. */
export function serveSockets(ctx: Context, httpServer: HttpServer): () => Promise<void> {
  const { io } = ctx.realtime;
  const underWay = new Set<Promise<void>>();
  let draining = false;

  io.use((socket, next) => {
    readToken(ctx, socket.handshake.auth.token)
      .then(async (user) => {
        await admit(ctx, user);
        socket.data = user;
        next();
      })
      .catch((thrown: unknown) => {
        const data = errorBody(ctx, thrown);
        next(Object.assign(new Error(data.error.code), { data }));
      });
  });

  io.on('connection', (socket) => {
    const user = socket.data;
    void socket.join([user.id, user.sessionId]);
    // A session that ended between the handshake and the join was not in its room to be disconnected.
    requireLiveSession(ctx, user).catch(() => socket.disconnect(true));

    let previous = Promise.resolve();
    let waiting = 0;
    for (const event of SOCKET_EVENTS) {
      socket.on(event.name, (...args: unknown[]) => {
        if (draining) return;
        if (++waiting > MAX_WAITING_EVENTS) return void socket.disconnect(true);
        const ack = args.find((arg) => typeof arg === 'function');
        const payload = args.find((arg) => arg !== ack);
        const turn = previous.then(async () => {
          const reply = await answer(ctx, user, event, payload);
          ack?.(reply);
          waiting--;
          underWay.delete(turn);
        });
        underWay.add(turn);
        previous = turn;
      });
    }
  });

  io.attach(httpServer);
  return async () => {
    draining = true;
    await Promise.all(underWay);
  };
}
