import type { MessageInput } from '@/domain/schemas/chat';
import type { Conversation, InterviewStep, Message } from '@/domain/types/chat';
import type { QueuedMessage } from '@/lib/core/outbox/items';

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
  /** A later interview step has taken this one's place. */
  outdated?: boolean;
  /** The server gives these two. */
  id?: string;
  seq?: number;
}

type Sides = Pick<Conversation, 'counterpart' | 'counterpartReadUpTo'>;

function storedEntry(message: Message, { counterpart, counterpartReadUpTo }: Sides): ChatEntry {
  const { id, seq, clientId, body, erased, interview } = message;
  const ownDelivery = seq <= counterpartReadUpTo ? 'read' : 'sent';
  const delivery = message.senderId === counterpart.userId ? null : ownDelivery;
  return { id, seq, clientId, body, erased, interview, delivery, time: Date.parse(message.sentAt) };
}

function unsentEntry({ clientId, body, interview, queuedAt, refusedWith }: QueuedMessage): ChatEntry {
  const delivery = refusedWith ? 'refused' : 'queued';
  return { clientId, body, erased: false, interview: interview ?? null, delivery, time: queuedAt };
}

/** A waiting message will follow all that the server has. A refused one stays where it was written. */
function withUnsent(entries: ChatEntry[], unsent: ChatEntry): ChatEntry[] {
  const later = unsent.delivery === 'refused' ? entries.findIndex(({ time }) => time > unsent.time) : -1;
  return later < 0 ? [...entries, unsent] : [...entries.slice(0, later), unsent, ...entries.slice(later)];
}

/** Newest first. Any later step closes a proposal, while an agreed time holds until another is agreed. */
export function timeline(sides: Sides, messages: Message[], unsent: QueuedMessage[]): ChatEntry[] {
  const stored = messages.map((message) => storedEntry(message, sides));
  const waiting = unsent.filter(
    ({ clientId }) => !stored.some((entry) => entry.delivery && entry.clientId === clientId),
  );
  const entries = waiting.map(unsentEntry).reduce(withUnsent, stored).reverse();

  const steps = entries.filter(({ interview, delivery }) => interview && delivery !== 'refused');
  const agreed = steps.find(({ interview }) => interview?.step === 'choice');
  for (const step of steps.slice(1)) step.outdated = step !== agreed;
  return entries;
}
