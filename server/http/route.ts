import type { Readable } from 'node:stream';
import type { BodyOf, Endpoint, QueryOf, ReplyOf } from '@/domain/endpoints';
import type { ErrorCode } from '@/domain/errors';
import type { Locale, Role } from '@/domain/vocabulary';
import type { RateLimits } from '@/server/access/rate-limits';
import type { SessionUser } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import type { Validator } from '@/server/validate';

export type Audience = 'public' | 'signed-in' | Role;

export class FileReply {
  constructor(
    readonly content: Buffer | string | Readable,
    readonly options: { type: string; downloadAs?: string; cacheControl?: string; status?: number },
  ) {}
}

/** A reply that is JSON text already. */
export class JsonReply extends FileReply {
  constructor(json: string) {
    super(json, { type: 'json' });
  }
}

interface Call<E extends Endpoint, A extends Audience> {
  ctx: Context;
  user: A extends 'public' ? undefined : SessionUser;
  id: E extends `${string}:id${string}` ? string : undefined;
  body: BodyOf<E> extends ArrayBuffer ? Buffer : BodyOf<E>;
  query: QueryOf<E>;
  ip: string;
  /** The browser's language. */
  locale: Locale;
}

type Schemas<E extends Endpoint> = (BodyOf<E> extends undefined
  ? unknown
  : { body: BodyOf<E> extends ArrayBuffer ? 'image' : Validator<BodyOf<E>> }) &
  (QueryOf<E> extends undefined ? unknown : { query: Validator<QueryOf<E>> });

type Reply<E extends Endpoint> = ReplyOf<E> extends ArrayBuffer ? FileReply : ReplyOf<E> | JsonReply;

export interface Route {
  endpoint: Endpoint;
  for: Audience;
  /**
   * Spent before the body is read. A user spends it beside their requests of the minute. A network spends it in
   * place of those that it has on any other public route.
   */
  limit?: keyof RateLimits;
  /** Makes the route a web page: it takes a form, and answers a browser's failure with this. */
  errorPage?: (visit: { ctx: Context; locale: Locale }, code: ErrorCode) => FileReply;
  body?: Validator<unknown> | 'image';
  query?: Validator<unknown>;
  handle(call: Record<keyof Call<Endpoint, Audience>, unknown>): unknown;
}

/** The types make a route name its audience and bring a schema for each input of its endpoint. */
export function route<E extends Endpoint, A extends Audience>(
  endpoint: E,
  rules: { for: A } & Pick<Route, 'limit' | 'errorPage'> & Schemas<E>,
  handle: (call: Call<E, A>) => Reply<E> | Promise<Reply<E>>,
): Route {
  return { endpoint, ...rules, handle };
}
