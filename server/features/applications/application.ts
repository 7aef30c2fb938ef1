import { sql } from 'drizzle-orm';
import type { Application } from '@/domain/types/application';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { ofItsChat, ofItsCompany, ofItsJob, stageFacts } from './stage';

export const isPending = sql`${applications.status} = 'pending'`;
export const isUnseenApplicant = sql`(${isPending} and ${applications.seenAt} is null)`;

export const applicationFields = {
  id: applications.id,
  seekerId: applications.seekerId,
  jobId: applications.jobId,
  companyId: applications.companyId,
  ...stageFacts,
  conversationId: ofItsChat<string | null>(conversations.id),
  seenAt: applications.seenAt,
  declineReason: applications.declineReason,
  createdAt: applications.createdAt,
  updatedAt: applications.updatedAt,
};

/** An application that has just changed, with what is needed to tell both sides. */
export interface ChangedApplication extends Application {
  employerUserId: string;
  jobTitle: string;
}

export const changedApplicationFields = {
  ...applicationFields,
  employerUserId: ofItsCompany<string>(companies.ownerUserId),
  jobTitle: ofItsJob<string>(jobs.title),
};
