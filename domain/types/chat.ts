import type { ReadySentence } from '@/domain/ready-sentences';
import type {
  InterviewCancellation,
  InterviewChoice,
  InterviewProposal,
  OtherTimesRequest,
} from '@/domain/schemas/chat';
import type { List } from './list';

/** Messages never change, so a proposal is open exactly while no later message carries an interview step. */
export type InterviewStep =
  InterviewProposal | (InterviewChoice & { place: string }) | OtherTimesRequest | InterviewCancellation;

/** What the server notes in a chat, in the name of whoever did it. */
export type ChatEvent = 'hired' | 'handed_over';

export interface Message {
  id: string;
  conversationId: string;
  seq: number;
  senderId: string;
  clientId: string;
  body: string;
  interview: InterviewStep | null;
  event: ChatEvent | null;
  /** Each side reads it in their own language. `body` has it in German. */
  sentence: ReadySentence | null;
  /** The sender has deleted their account. */
  erased: boolean;
  sentAt: string;
  readAt: string | null;
}

export interface MessagePage extends List<Message> {
  /** More lie in the direction asked for: newer ones with `after`, else older ones. */
  hasMore: boolean;
}

export interface Conversation {
  id: string;
  applicationId: string | null;
  seekerId: string;
  /** The owner or member who has the chat. */
  employerUserId: string;
  active: boolean;
  interviewAt: string | null;
  interviewPlace: string | null;
  hired: boolean;
  /** Members who wrote here and have deleted their account. */
  erasedSenderIds: string[];
  /** The match ended while an agreed interview lay ahead. */
  interviewCancelled: boolean;
  /** The user has taken the ended chat off their list. */
  removed: boolean;
  lastMessageAt: string;
  jobId: string;
  jobTitle: string;
  counterpart: { userId: string; name: string; logoUrl: string | null; deleted: boolean };
  lastMessage: Message | null;
  /** A cancelled interview counts as one more. */
  unreadCount: number;
  /** The user has read the other side's messages up to this `seq`. */
  readUpTo: number;
  /** The other side has read the user's messages up to this `seq`. */
  counterpartReadUpTo: number;
}

export interface ReadReceipt {
  conversationId: string;
  upTo: number;
  readerId: string;
  readAt: string;
}
