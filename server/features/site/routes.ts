import { sql } from 'drizzle-orm';
import { type Route, route } from '@/server/http/route';
import { androidAssociation, appleAssociation } from './associations';

export const siteRoutes: Route[] = [
  route('GET /health', { for: 'public' }, async ({ ctx }) => {
    await ctx.db.execute(sql`select`);
    return { status: 'ok' as const };
  }),

  route('GET /operator', { for: 'public' }, ({ ctx }) => ctx.config.operator),

  route('GET /.well-known/apple-app-site-association', { for: 'public' }, ({ ctx }) =>
    appleAssociation(ctx.config),
  ),

  route('GET /.well-known/assetlinks.json', { for: 'public' }, ({ ctx }) => androidAssociation(ctx.config)),
];
