import { and, desc, eq, ne } from 'drizzle-orm';
import type { Subject } from '@/domain/schemas/safety';
import { DELETED_USER, OTHER_ROLE } from '@/domain/vocabulary';
import { isOnSideOfConversation, worksForCompany } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';

export type Author = Pick<Actor, 'id' | 'role'>;

const RECENT = { chats: 10, messages: 100 };

/** Further lines are indented, so that no text can pose as an entry of its own. */
function entry(label: string, text: string): string {
  return `${label}: ${text.replaceAll('\n', '\n    ')}`;
}

function entries(rows: Record<string, string | null>[]): string[] {
  return rows
    .flatMap(Object.entries<string | null>)
    .flatMap(([label, text]) => (text ? entry(label, text) : []));
}

export async function selfDescription(db: Db, { id, role }: Author): Promise<string[]> {
  const rows = await (role === 'employer'
    ? db
        .select({ Company: companies.name, About: companies.description, Address: companies.address })
        .from(companies)
        .where(worksForCompany(id))
    : db
        .select({ Name: seekerProfiles.firstName })
        .from(seekerProfiles)
        .where(eq(seekerProfiles.userId, id)));
  return entries(rows.length > 0 ? rows : [{ Name: DELETED_USER }]);
}

export async function jobText(db: Db, jobId: string): Promise<string[]> {
  return entries(
    await db
      .select({
        Job: jobs.title,
        Pay: jobs.payText,
        Hours: jobs.hoursText,
        Branch: jobs.branch,
        Workplace: jobs.address,
        Description: jobs.description,
      })
      .from(jobs)
      .where(eq(jobs.id, jobId)),
  );
}

async function recentMessages(
  db: Db,
  conversationId: string,
  sideOf: (senderId: string) => string,
): Promise<string[]> {
  const recent = await db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.seq))
    .limit(RECENT.messages);
  return recent
    .reverse()
    .map(({ senderId, sentAt, body, interview }) =>
      entry(
        `${sentAt} ${sideOf(senderId)}`,
        interview?.step === 'proposal' ? `${body}\nInterview at ${interview.place}` : body,
      ),
    );
}

/** The reported chat comes first. What is done in one chat is often prepared in another. */
async function chatsOfPair(
  db: Db,
  reporter: Actor,
  targetId: string,
  reportedId?: string,
): Promise<string[]> {
  const target = { id: targetId, role: OTHER_ROLE[reporter.role] };
  // A chat can change hands, and nobody is to answer for a colleague's words.
  const parties = { [reporter.id]: 'reporter', [targetId]: 'reported' };
  const sideOf = (senderId: string): string => parties[senderId] ?? `colleague ${senderId}`;
  const chats = await db
    .select({ id: conversations.id, jobId: jobs.id, title: jobs.title })
    .from(conversations)
    .innerJoin(jobs, eq(jobs.id, conversations.jobId))
    .where(and(isOnSideOfConversation(reporter), isOnSideOfConversation(target)))
    .orderBy(...(reportedId ? [ne(conversations.id, reportedId)] : []), desc(conversations.lastMessageAt))
    .limit(RECENT.chats);
  const lines: string[] = [];
  for (const { id, jobId, title } of chats)
    lines.push(entry(`Chat about job ${jobId}`, title), ...(await recentMessages(db, id, sideOf)));
  return lines;
}

/** What a user has published about themselves, and in one of their jobs. */
export async function publishedText(db: Db, author: Author, jobId?: string): Promise<string> {
  const job = jobId && author.role === 'employer' ? await jobText(db, jobId) : [];
  return [...(await selfDescription(db, author)), ...job].join('\n');
}

/** A copy of the reported text, which a later edit or deletion leaves as it is. */
export async function gatherEvidence(
  db: Db,
  reporter: Actor,
  targetId: string,
  { jobId, conversationId }: Subject,
): Promise<string> {
  const aboutJobAlone = jobId && !conversationId;
  return [
    await publishedText(db, { id: targetId, role: OTHER_ROLE[reporter.role] }, jobId),
    ...(aboutJobAlone ? [] : await chatsOfPair(db, reporter, targetId, conversationId)),
  ].join('\n');
}
