import { and, eq } from 'drizzle-orm';
import { snapToGrid } from '@/domain/geo';
import type { JobDetail } from '@/domain/types/job';
import { jobIsOpenTo, jobIsReadableBy, orForbidden } from '@/server/access/policy';
import type { Context } from '@/server/context';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles as seeker } from '@/server/db/schema/profiles';
import { jobDetailFields } from '@/server/features/jobs/postings';
import { stageFacts } from '@/server/features/applications/stage';
import { townsAround } from '@/server/features/places/geocoder';
import { cardFields, skillFields, suggestOtherJobsOfCompany } from './cards';
import { MATCH, points, WEIGHTS } from './score';

const MAP = { towns: 14, minReachKm: 15, maxReachKm: 150 };

export async function readJobDetail(ctx: Context, seekerId: string, jobId: string): Promise<JobDetail> {
  const { earned, position, home, application, conversationId, ...job } = orForbidden(
    await ctx.db
      .select({
        ...cardFields,
        ...skillFields(seekerId),
        ...jobDetailFields,
        companyDescription: companies.description,
        open: jobIsOpenTo(seekerId),
        earned: points(MATCH),
        position: { lat: jobs.lat, lng: jobs.lng },
        home: { lat: seeker.lat, lng: seeker.lng },
        application: { id: applications.id, ...stageFacts },
        conversationId: conversations.id,
      })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .innerJoin(seeker, eq(seeker.userId, seekerId))
      .leftJoin(applications, and(eq(applications.jobId, jobs.id), eq(applications.seekerId, seekerId)))
      .leftJoin(conversations, eq(conversations.applicationId, applications.id))
      .where(and(eq(jobs.id, jobId), jobIsReadableBy(seekerId))),
  );
  const location = snapToGrid(position);
  const halfway = { lat: (location.lat + home.lat) / 2, lng: (location.lng + home.lng) / 2 };
  const reachKm = Math.min(Math.max(job.distanceKm, MAP.minReachKm), MAP.maxReachKm);
  return {
    ...job,
    scoreParts: {
      required: { points: earned.required, outOf: WEIGHTS.required },
      nice: { points: earned.nice, outOf: WEIGHTS.nice },
      distance: { points: earned.distance, outOf: WEIGHTS.distance },
    },
    location,
    nearbyTowns: townsAround(halfway, reachKm, MAP.towns),
    application: application && { ...application, conversationId },
    otherJobs: JSON.parse(
      await suggestOtherJobsOfCompany(ctx, { seekerId, jobId, companyId: job.companyId }),
    ),
  };
}
