import { useEffect, useRef } from 'react';
import { useChatWords } from '@/components/chat/use-chat-words';
import type { Conversation, Message } from '@/domain/types/chat';
import { announce } from '@/lib/device/announce';
import { isFromCounterpart } from '@/lib/features/chat/sides';

// Catching up can bring hundreds.
const MOST_AT_ONCE = 3;

export function useAnnounceIncoming(
  conversation: Conversation,
  messages: Message[] | undefined,
  inView: boolean,
): void {
  const { nameOf, textOf } = useChatWords();
  const knownUpTo = useRef(Infinity);

  useEffect(() => {
    if (!messages) return;
    for (const message of messages.slice(-MOST_AT_ONCE)) {
      if (inView && message.seq > knownUpTo.current && isFromCounterpart(message, conversation))
        announce(`${nameOf(conversation)}: ${textOf(message)}`);
    }
    knownUpTo.current = messages.at(-1)?.seq ?? 0;
  });
}
