import { profileChangeSchema, profileSchema } from '@/domain/schemas/profile';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { changeProfile, saveProfile } from './profile';

export const profileRoutes: Route[] = [
  route('PUT /me/profile', { for: 'seeker', body: profileSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => saveProfile(tx, user.id, body)),
  ),

  route('PATCH /me/profile', { for: 'seeker', body: profileChangeSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => changeProfile(tx, user.id, body)),
  ),
];
