import { newPasskeySchema, passkeyAnswerSchema } from '@/domain/schemas/passkey';
import { type Route, route } from '@/server/http/route';
import { transact, transactAs } from '@/server/transaction';
import { addPasskey, listPasskeys, offerNewPasskey, removePasskey } from './own-passkeys';
import { offerPasskeySignIn, signInWithPasskey } from './passkey-sign-in';

export const passkeyRoutes: Route[] = [
  route('POST /auth/passkey/options', { for: 'public', limit: 'signInsOfIp' }, ({ ctx }) =>
    transact(ctx, offerPasskeySignIn),
  ),

  route(
    'POST /auth/passkey/verify',
    { for: 'public', body: passkeyAnswerSchema, limit: 'signInsOfIp' },
    ({ ctx, body }) => signInWithPasskey(ctx, body),
  ),

  route('GET /me/passkeys', { for: 'signed-in' }, async ({ ctx, user }) => ({
    items: await listPasskeys(ctx.db, user.id),
  })),

  route('POST /me/passkeys/options', { for: 'signed-in' }, ({ ctx, user }) =>
    transactAs(ctx, user, (tx) => offerNewPasskey(tx, user)),
  ),

  route('POST /me/passkeys', { for: 'signed-in', body: newPasskeySchema }, ({ ctx, user, body }) =>
    addPasskey(ctx, user, body),
  ),

  route('DELETE /me/passkeys/:id', { for: 'signed-in' }, ({ ctx, user, id }) =>
    removePasskey(ctx.db, user.id, id),
  ),
];
