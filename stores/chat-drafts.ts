import { createDraftStore } from './account-storage';

type ChatDraft = ReturnType<typeof createDraftStore<{ text: string }>>;

const drafts = new Map<string, ChatDraft>();

/** A store for each chat, so that two browser tabs with different chats never write over each other. */
export function chatDraft(conversationId: string): ChatDraft {
  const draft = drafts.get(conversationId) ?? createDraftStore(`chat-draft:${conversationId}`, { text: '' });
  drafts.set(conversationId, draft);
  return draft;
}

/** Keeps what is typed there already. */
export function addToChatDraft(conversationId: string, addition: string): void {
  chatDraft(conversationId).setState(({ text }) => ({ text: text ? `${text}\n${addition}` : addition }));
}
