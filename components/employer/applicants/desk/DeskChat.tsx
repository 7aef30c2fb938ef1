import { type ReactElement, useContext, useEffect } from 'react';
import { ChatPaneContext } from '@/components/chat/chat-pane-context';
import { Header } from '@/components/shared/layout/Header';
import { useConversation } from '@/lib/features/chat/conversations';

export function DeskChat({ id, onOver }: { id: string; onOver: () => void }): ReactElement | undefined {
  const { ChatPane } = useContext(ChatPaneContext);
  const ended = useConversation(id).data?.active === false;
  useEffect(() => {
    if (ended) onOver();
  }, [ended, onOver]);
  return (
    ChatPane && (
      <ChatPane id={id} renderHeader={(header) => <Header level={2} {...header} />} onGone={onOver} />
    )
  );
}
