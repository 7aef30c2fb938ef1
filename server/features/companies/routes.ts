import { companySchema } from '@/domain/schemas/company';
import { FileReply, type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { saveCompany } from './company';
import { readLogo, reencodeLogo, setLogo } from './logo';

export const companyRoutes: Route[] = [
  route('PUT /me/company', { for: 'employer', body: companySchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => saveCompany(tx, user.id, body)),
  ),

  route(
    'PUT /me/company/logo',
    { for: 'employer', body: 'image', limit: 'logosOfUser' },
    async ({ ctx, user, body }) => {
      const image = await reencodeLogo(body);
      return transactAs(ctx, user, (tx) => setLogo(tx, user.id, image));
    },
  ),

  route('DELETE /me/company/logo', { for: 'employer' }, ({ ctx, user }) =>
    transactAs(ctx, user, (tx) => setLogo(tx, user.id, null)),
  ),

  // Public, since an image tag sends no token. The id is random and changes with each upload.
  route(
    'GET /logos/:id',
    { for: 'public' },
    async ({ ctx, id }) =>
      new FileReply(await readLogo(ctx.db, id), {
        type: 'image/webp',
        cacheControl: 'private, max-age=604800, immutable',
      }),
  ),
];
