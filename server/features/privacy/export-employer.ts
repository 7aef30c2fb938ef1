import { and, eq, notExists } from 'drizzle-orm';
import {
  isListedApplicantOf,
  isPartyToConversation,
  ownsCompany,
  worksForCompany,
} from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { conversations, messages } from '@/server/db/schema/chat';
import { invitations } from '@/server/db/schema/invitations';
import { jobs } from '@/server/db/schema/jobs';
import { jobAssignments, members } from '@/server/db/schema/members';
import { companies, logos } from '@/server/db/schema/profiles';
import { columnsExcept } from '@/server/db/sql';
import { applicationFields } from '@/server/features/applications/application';
import { postingFields } from '@/server/features/jobs/postings';
import { allRows } from './batches';

/** A company's jobs, applications and invitations are in its owner's export alone. */
function ownerData(db: Db, { id }: Actor): object {
  const ownCompany = db.select({ id: companies.id }).from(companies).where(ownsCompany(id));
  const { branch, changedAt, askedIfOpenAt, deletedAt } = jobs;
  return {
    jobs: allRows(db, {
      select: { ...postingFields, branch, changedAt, askedIfOpenAt, deletedAt },
      from: jobs,
      where: eq(jobs.companyId, ownCompany),
      orderBy: [jobs.createdAt, jobs.id],
    }),
    // Without the seekers' profiles, as a file would outlast the right to read them.
    applications: allRows(db, {
      select: { ...applicationFields, remindedAt: applications.remindedAt },
      from: applications,
      where: and(eq(applications.companyId, ownCompany), isListedApplicantOf(id)),
      orderBy: [applications.createdAt, applications.id],
    }),
    sentInvitations: allRows(db, {
      select: columnsExcept(invitations, 'companyId'),
      from: invitations,
      where: eq(invitations.companyId, ownCompany),
      orderBy: [invitations.email],
    }),
  };
}

export async function employerData(db: Db, employer: Actor): Promise<object> {
  const [found] = await db
    .select({ company: companies, logo: logos.image, joinedAt: members.joinedAt })
    .from(companies)
    .leftJoin(logos, eq(logos.companyId, companies.id))
    .leftJoin(members, eq(members.userId, employer.id))
    .where(worksForCompany(employer.id));
  const ownChat = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.id, messages.conversationId), isPartyToConversation(employer)));
  return {
    company: found?.company ?? null,
    memberSince: found?.joinedAt ?? null,
    ...ownerData(db, employer),
    assignedJobs: allRows(db, {
      select: { jobId: jobAssignments.jobId },
      from: jobAssignments,
      where: eq(jobAssignments.userId, employer.id),
      orderBy: [jobAssignments.jobId],
    }),
    messagesInHandedOverChats: allRows(db, {
      select: { body: messages.body, interview: messages.interview, sentAt: messages.sentAt },
      from: messages,
      where: and(eq(messages.senderId, employer.id), notExists(ownChat)),
      orderBy: [messages.sentAt, messages.id],
    }),
    logo: found?.logo ? `data:image/webp;base64,${found.logo.toString('base64')}` : null,
  };
}
