import { type InferType, lazy } from 'yup';
import { LIMITS } from '@/domain/limits';
import { ALL_READY_SENTENCES } from '@/domain/ready-sentences';
import { choice, clientId, id, instant, integer, line, paragraphs, record, set } from './fields';

const seq = integer({ min: 0, max: 2 ** 31 - 1 });
const seqInQuery = seq
  .transform((value: unknown) => (typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value))
  .optional();

export const interviewProposalSchema = record({
  step: choice(['proposal']),
  times: set(instant(), LIMITS.interviewTimes),
  place: line(LIMITS.address),
});
const interviewChoiceSchema = record({ step: choice(['choice']), proposalSeq: seq, time: instant() });
const otherTimesSchema = record({ step: choice(['other_times']), proposalSeq: seq });
const cancellationSchema = record({ step: choice(['cancellation']), time: instant() });

export type InterviewProposal = InferType<typeof interviewProposalSchema>;
export type InterviewChoice = InferType<typeof interviewChoiceSchema>;
export type OtherTimesRequest = InferType<typeof otherTimesSchema>;
export type InterviewCancellation = InferType<typeof cancellationSchema>;

const interview = lazy((value?: { step?: unknown } | null) => {
  if (value?.step === 'choice') return interviewChoiceSchema;
  if (value?.step === 'other_times') return otherTimesSchema;
  if (value?.step === 'cancellation') return cancellationSchema;
  return interviewProposalSchema.default(undefined).optional();
});

export const messageSchema = record({
  conversationId: id(),
  body: paragraphs(LIMITS.messageBody),
  clientId: clientId(),
  interview,
  sentence: choice(ALL_READY_SENTENCES).optional(),
});
export type MessageInput = InferType<typeof messageSchema>;

export const outcomeSchema = record({ outcome: choice(['hired', 'undecided']) });
export type OutcomeInput = InferType<typeof outcomeSchema>;

export const readMarkSchema = record({ conversationId: id(), upTo: seq });
export type ReadMark = InferType<typeof readMarkSchema>;

export const messagesQuerySchema = record({ after: seqInQuery, before: seqInQuery });
export type MessagesQuery = InferType<typeof messagesQuerySchema>;
