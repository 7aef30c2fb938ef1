import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { splitEndpoint } from '@/domain/endpoints';
import type { Context } from '@/server/context';
import { Refusal } from '@/server/errors';
import { ROUTES } from '@/server/routes';
import { answerErrors } from './answer-errors';
import { securityHeaders } from './security-headers';
import { serveRoute } from './serve-route';

/** How browsers get the app: from this server's files, or from another origin that it lets in. */
export interface WebHosting {
  beforeRoutes?: RequestHandler;
  afterRoutes?: RequestHandler;
}

export function createApp(ctx: Context, { beforeRoutes, afterRoutes }: WebHosting): Express {
  const app = express().set('trust proxy', ctx.config.trustedProxies).disable('etag');
  app.use(securityHeaders(ctx.config), compression());
  if (beforeRoutes) app.use(beforeRoutes);
  for (const route of ROUTES) {
    const { method, path } = splitEndpoint(route.endpoint);
    app[method](path, serveRoute(ctx, route));
  }
  if (afterRoutes) app.use(afterRoutes);
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(answerErrors(ctx.log));
}
