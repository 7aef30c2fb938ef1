import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { LOGO_LIMITS } from '@/domain/limits';
import { ID_PATTERN, record } from '@/domain/schemas/fields';
import { type Locale, LOCALES } from '@/domain/vocabulary';
import { admit, readToken, type SessionUser } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { Refusal } from '@/server/errors';
import { validate } from '@/server/validate';
import { describeFailure } from './answer-errors';
import type { Route } from './route';
import { sendReply } from './send-reply';

const parseJson = promisify(express.json({ limit: '64kb', inflate: false }));
const parseForm = promisify(express.urlencoded({ limit: '64kb', inflate: false }));
const parseBytes = promisify(express.raw({ limit: LOGO_LIMITS.bytes, inflate: false, type: () => true }));
const noFields = record({});

async function admitCaller(ctx: Context, route: Route, request: Request): Promise<SessionUser | undefined> {
  if (route.for === 'public') {
    const ip = request.ip ?? '';
    await (route.limit ? ctx.rateLimits[route.limit](ip) : ctx.rateLimits.requestsOfIp(ip, route.endpoint));
    return undefined;
  }
  const user = await readToken(ctx, request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]);
  await admit(ctx, user);
  if (route.for !== 'signed-in' && route.for !== user.role) throw new Refusal('forbidden');
  if (route.limit) await ctx.rateLimits[route.limit](user.id);
  return user;
}

async function readBody(route: Route, request: Request, response: Response): Promise<unknown> {
  if (request.method === 'GET') return undefined;
  if (route.body === 'image') {
    await parseBytes(request, response);
    return request.body ?? Buffer.alloc(0);
  }
  if (route.errorPage) await parseForm(request, response);
  await parseJson(request, response);
  return validate(route.body ?? noFields, request.body ?? {});
}

function localeOf(request: Request): Locale {
  const preferred = request.acceptsLanguages(...LOCALES);
  return LOCALES.find((locale) => locale === preferred) ?? 'de';
}

async function answer(
  ctx: Context,
  route: Route,
  request: Request<{ id?: string }>,
  response: Response,
): Promise<unknown> {
  const user = await admitCaller(ctx, route, request);
  const { id } = request.params;
  if (id !== undefined && !ID_PATTERN.test(id)) throw new Refusal('forbidden');
  const query = route.query && validate(route.query, request.query);
  const body = await readBody(route, request, response);
  const call = { ctx, user, id, body, query, ip: request.ip ?? '', locale: localeOf(request) };
  const writes = !route.endpoint.startsWith('GET ');
  return user && writes ? ctx.queueWrite(user.id, () => route.handle(call)) : route.handle(call);
}

export function serveRoute(ctx: Context, route: Route): RequestHandler<{ id?: string }> {
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const reply = await answer(ctx, route, request, response).catch((thrown: unknown) => {
      if (!route.errorPage || !request.accepts('html')) throw thrown;
      const { code } = describeFailure(thrown, response, ctx.log);
      return route.errorPage({ ctx, locale: localeOf(request) }, code);
    });
    await sendReply(response, reply);
  };
}
