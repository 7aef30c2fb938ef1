import { sql } from 'drizzle-orm';
import { type Route, route } from '@/server/http/route';

export const siteRoutes: Route[] = [
  route('GET /health', { for: 'public' }, async ({ ctx }) => {
    await ctx.db.execute(sql`select`);
    return { status: 'ok' as const };
  }),

  route('GET /operator', { for: 'public' }, ({ ctx }) => ctx.config.operator),
];
