import { type ComponentType, createContext, type ReactElement } from 'react';
import type { HeaderProps } from '@/components/shared/layout/Header';

export interface ChatPaneProps {
  id: string;
  renderHeader: (header: HeaderProps) => ReactElement;
  /** The chat was removed or handed over. */
  onGone: () => void;
}

export const ChatPaneContext = createContext<{ ChatPane?: ComponentType<ChatPaneProps> }>({});
