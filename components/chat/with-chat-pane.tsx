import type { ComponentType, ReactElement } from 'react';
import { chatChunk } from '@/components/navigation/chat-chunk';
import { PaneFallback } from '@/components/navigation/lazy-chunk';
import { ChatPaneContext } from './chat-pane-context';

const pane = { ChatPane: chatChunk.component((chat) => chat.ChatPane, PaneFallback) };

/** For a screen that shows a chat. Its route hands the pane in, since the chat in turn loads parts of the screens. */
export function withChatPane(Screen: ComponentType): ComponentType {
  return function WithChatPane(): ReactElement {
    return (
      <ChatPaneContext value={pane}>
        <Screen />
      </ChatPaneContext>
    );
  };
}
