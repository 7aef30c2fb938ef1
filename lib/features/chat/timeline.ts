import type { ReadySentence } from '@/domain/ready-sentences';
import type { MessageInput } from '@/domain/schemas/chat';
import type { ChatEvent, Conversation, InterviewStep, Message } from '@/domain/types/chat';
import type { QueuedMessage } from '@/lib/core/outbox/items';
import { isFromCounterpart, type Sides } from './sides';

export type Delivery = 'queued' | 'sent' | 'read' | 'refused';

/** A message as a chat shows it, whether the server has it yet or not. */
export interface ChatEntry {
  clientId: string;
  /** Null for the other side's messages. */
  delivery: Delivery | null;
  body: string;
  time: number;
  erased: boolean;
  interview: InterviewStep | NonNullable<MessageInput['interview']> | null;
  event?: ChatEvent | null;
  sentence?: ReadySentence | null;
  /** A later interview step has taken this one's place. */
  outdated?: boolean;
  /** The server gives these two. */
  id?: string;
  seq?: number;
}

type Chat = Sides & Pick<Conversation, 'counterpartReadUpTo'>;

function storedEntry(message: Message, chat: Chat): ChatEntry {
  const { id, seq, clientId, body, erased, interview, event, sentence } = message;
  const ownDelivery = seq <= chat.counterpartReadUpTo ? 'read' : 'sent';
  const delivery = isFromCounterpart(message, chat) ? null : ownDelivery;
  return {
    id,
    seq,
    clientId,
    body,
    erased,
    interview,
    event,
    sentence,
    delivery,
    time: Date.parse(message.sentAt),
  };
}

function unsentEntry({
  clientId,
  body,
  interview,
  sentence,
  queuedAt,
  refusedWith,
}: QueuedMessage): ChatEntry {
  const delivery = refusedWith ? 'refused' : 'queued';
  return { clientId, body, erased: false, interview: interview ?? null, sentence, delivery, time: queuedAt };
}

/** A waiting message will follow all that the server has. A refused one stays where it was written. */
function withUnsent(entries: ChatEntry[], unsent: ChatEntry): ChatEntry[] {
  const later = unsent.delivery === 'refused' ? entries.findIndex(({ time }) => time > unsent.time) : -1;
  return later < 0 ? [...entries, unsent] : [...entries.slice(0, later), unsent, ...entries.slice(later)];
}

/** Newest first. Any later step closes a proposal, while an agreed time holds until it is moved or cancelled. */
export function timeline(chat: Chat, messages: Message[], unsent: QueuedMessage[]): ChatEntry[] {
  const stored = messages.map((message) => storedEntry(message, chat));
  const waiting = unsent.filter(
    ({ clientId }) => !stored.some((entry) => entry.delivery && entry.clientId === clientId),
  );
  const entries = waiting.map(unsentEntry).reduce(withUnsent, stored).reverse();

  const steps = entries.filter(({ interview, delivery }) => interview && delivery !== 'refused');
  const agreed = steps.find(
    ({ interview }) => interview?.step === 'choice' || interview?.step === 'cancellation',
  );
  for (const step of steps.slice(1)) step.outdated = step !== agreed;
  return entries;
}
