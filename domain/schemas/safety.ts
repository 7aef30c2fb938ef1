import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { REPORT_REASONS } from '@/domain/vocabulary';
import { choice, clientId, id, optional, paragraphs, record } from './fields';
import { problem } from './problems';

/** Whom a report or a block is about: a user, the other side of a chat, or a job's employer. */
const subject = {
  conversationId: id().optional(),
  jobId: id().optional(),
  targetUserId: id()
    .optional()
    .test('has-subject', problem('required'), (userId, { parent }) =>
      Boolean(userId ?? parent.conversationId ?? parent.jobId),
    ),
};

export const subjectSchema = record(subject);
export type Subject = InferType<typeof subjectSchema>;

export const reportSchema = record({
  ...subject,
  reason: choice(REPORT_REASONS),
  note: optional(paragraphs(LIMITS.reportNote)),
  clientId: clientId().optional(),
});
export type ReportInput = InferType<typeof reportSchema>;
