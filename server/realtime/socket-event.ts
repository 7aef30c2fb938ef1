import type { ClientRequests } from '@/domain/events';
import type { SessionUser } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { validate, type Validator } from '@/server/validate';

export interface SocketEvent {
  name: keyof ClientRequests;
  handle: (ctx: Context, user: SessionUser, payload: unknown) => Promise<unknown>;
}

export function socketEvent<Name extends keyof ClientRequests>(
  name: Name,
  schema: Validator<ClientRequests[Name]['payload']>,
  handle: (
    ctx: Context,
    user: SessionUser,
    payload: ClientRequests[Name]['payload'],
  ) => Promise<ClientRequests[Name]['reply']>,
): SocketEvent {
  return { name, handle: (ctx, user, payload) => handle(ctx, user, validate(schema, payload ?? {})) };
}
