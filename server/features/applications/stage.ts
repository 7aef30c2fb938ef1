import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { type Stage, STAGES } from '@/domain/application-stage';
import { DELETED_USER } from '@/domain/vocabulary';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { subquery } from '@/server/db/sql';

function lookUp(key: PgColumn, reference: PgColumn): <T>(column: PgColumn) => SQL<T> {
  return (column) => subquery(sql`select ${column} from ${key.table} where ${key} = ${reference}`);
}

// Each reads one column of what belongs to an application.
export const ofItsJob = lookUp(jobs.id, applications.jobId);
export const ofItsChat = lookUp(conversations.applicationId, applications.id);
const ofItsCompany = lookUp(companies.id, applications.companyId);
const ofItsSeeker = lookUp(seekerProfiles.userId, applications.seekerId);

/** What `stageOf` needs, for a row of applications. */
export const stageFacts = {
  status: applications.status,
  jobPaused: sql<boolean>`${applications.status} = 'pending' and ${ofItsJob(jobs.status)} = 'draft'`,
  interviewAt:
    sql`case when ${applications.status} = 'matched' then ${ofItsChat(conversations.interviewAt)} end`.mapWith(
      conversations.interviewAt,
    ) as SQL<string | null>,
  hired: sql<boolean>`${applications.status} = 'matched' and ${ofItsChat(conversations.hired)} is true`,
  matchEnded: sql<boolean>`${applications.status} = 'matched' and ${ofItsChat(conversations.active)} is false`,
  interviewCancelled: sql<boolean>`${applications.status} = 'matched'
    and ${ofItsChat(conversations.interviewCancelled)} is true`,
};

const AT_THE_END = {
  skillFit: null,
  hasAllRequired: null,
  distanceKm: null,
  distanceMarginKm: null,
  measured: null,
  keptJobTitle: ofItsJob(jobs.title),
  keptCompanyName: ofItsCompany(companies.name),
  keptLogoUrl: ofItsCompany(companies.logoUrl),
  keptFirstName: ofItsSeeker(seekerProfiles.firstName),
};

/** What an ongoing application's row is set to as it enters a stage. */
export function onEntering(stage: Stage): PgUpdateSetSource<typeof applications> {
  const { ongoing, isNews } = STAGES[stage];
  return { hasNews: isNews, ...(!ongoing && AT_THE_END) };
}

// For applications joined with the table that has today's words. After the end, renaming reaches the other side no more.
export const shownJobTitle = sql<string>`coalesce(${applications.keptJobTitle}, ${jobs.title})`;
export const shownCompanyName = sql<string>`coalesce(${applications.keptCompanyName}, ${companies.name}, ${DELETED_USER})`;
export const shownFirstName = sql<string>`coalesce(${applications.keptFirstName}, ${seekerProfiles.firstName}, ${DELETED_USER})`;
export const shownLogoUrl = sql<string | null>`case
  when ${applications.keptCompanyName} is null or ${applications.keptLogoUrl} = ${companies.logoUrl}
  then ${companies.logoUrl} end`;
