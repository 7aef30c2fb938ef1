import { goneJobsSchema, uploadAddressesSchema, uploadSchema } from '@/domain/schemas/upload';
import { searchPlaces } from '@/server/features/places/geocoder';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { closeGoneJobs, referencedJobs, uploadJobs } from './upload-jobs';

export const uploadRoutes: Route[] = [
  route('GET /uploads/jobs', { for: 'employer' }, async ({ ctx, user }) => ({
    items: await referencedJobs(ctx.db, user.id),
  })),

  route('POST /uploads/places', { for: 'employer', body: uploadAddressesSchema }, ({ body }) => ({
    items: body.addresses.map((address) => ({ address, ...searchPlaces(address) })),
  })),

  route('POST /uploads/jobs', { for: 'employer', body: uploadSchema }, async ({ ctx, user, body }) => ({
    refused: await transactAs(ctx, user, (tx) => uploadJobs(tx, user.id, body.jobs)),
  })),

  route('POST /uploads/close', { for: 'employer', body: goneJobsSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => closeGoneJobs(tx, user.id, body.references)),
  ),
];
