import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from './accounts';
import { instant, reportReason } from './columns';
import { jobs } from './jobs';

export const reportOutcome = pgEnum('report_outcome', ['upheld', 'dismissed']);
export const moderationKind = pgEnum('moderation_kind', [
  'resolve_report',
  'take_down_job',
  'suspend',
  'restore',
  'export',
  'erase',
  'allow_jobs',
]);

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    blockerId: userReference(),
    seekerId: userReference(),
    employerUserId: userReference(),
    /** What the blocked side was called then. A new name could carry a message. */
    name: text().notNull(),
    createdAt: instant().notNull(),
  },
  (block) => [
    uniqueIndex('blocks_once').on(block.seekerId, block.employerUserId, block.blockerId),
    index('blocks_employer').on(block.employerUserId),
    index('blocks_blocker').on(block.blockerId, block.createdAt, block.id),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null where the content filter made the report. */
    reporterId: uuid().references(() => users.id),
    targetUserId: userReference(),
    jobId: uuid().references(() => jobs.id),
    clientId: text(),
    reason: reportReason().notNull(),
    note: text(),
    evidence: text(),
    outcome: reportOutcome(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (report) => [
    uniqueIndex('reports_client').on(report.reporterId, report.clientId),
    index('reports_target').on(report.targetUserId),
  ],
);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: moderationKind().notNull(),
    targetUserId: userReference(),
    jobId: uuid().references(() => jobs.id),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    reason: text(),
    /** The system account that ran the command. */
    operator: text().notNull(),
    createdAt: instant().notNull(),
  },
  (action) => [index('moderation_actions_target').on(action.targetUserId)],
);
