import { sql } from 'drizzle-orm';
import type { Application } from '@/domain/types/application';
import { teamOf } from '@/server/access/policy';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { responsibleFor } from '@/server/features/members/team';
import { ofItsChat, ofItsJob, stageFacts } from './stage';

export const isPending = sql`${applications.status} = 'pending'`;
export const isUnseenApplicant = sql`(${isPending} and ${applications.seenAt} is null)`;

export const applicationFields = {
  id: applications.id,
  seekerId: applications.seekerId,
  jobId: applications.jobId,
  companyId: applications.companyId,
  ...stageFacts,
  conversationId: ofItsChat<string | null>(conversations.id),
  chatMemberId: ofItsChat<string | null>(conversations.employerUserId),
  seenAt: applications.seenAt,
  declineReason: applications.declineReason,
  createdAt: applications.createdAt,
  updatedAt: applications.updatedAt,
};

/** An application that has just changed, with what is needed to tell both sides. */
export interface ChangedApplication extends Application {
  /** Who is responsible for its job. */
  employerUserId: string;
  teamIds: string[];
  jobTitle: string;
}

export const changedApplicationFields = {
  ...applicationFields,
  employerUserId: responsibleFor(applications.jobId, applications.companyId),
  teamIds: teamOf(applications.companyId),
  jobTitle: ofItsJob<string>(jobs.title),
};
