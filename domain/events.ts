import type { ErrorBody } from './errors';
import type { MessageInput, ReadMark } from './schemas/chat';
import type { Application } from './types/application';
import type { Message, ReadReceipt } from './types/chat';
import type { NoticeKind } from './vocabulary';

/** Holds no name and no message text. The app words it in the user's language. */
export interface PushPayload {
  kind: NoticeKind;
  jobId: string;
  jobTitle: string;
  conversationId: string | null;
}

export interface UnseenEvent extends PushPayload {
  /** When the newest of the messages or applications that it stands for came. */
  at: string;
}

export interface ClientRequests {
  'message:send': { payload: MessageInput; reply: { message: Message } };
  'message:read': { payload: ReadMark; reply: { upTo: number } };
}

export type ClientEvents = {
  [Name in keyof ClientRequests]: (
    payload: ClientRequests[Name]['payload'],
    ack: (answer: ClientRequests[Name]['reply'] | ErrorBody) => void,
  ) => void;
};

/** Data that changed in a way that no other event describes, mostly on another of the user's devices. */
export type StaleTopic = 'account' | 'applications' | 'jobs';

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  'application:update': (application: Application) => void;
  'conversation:ended': (ended: { conversationId: string }) => void;
  'data:stale': (stale: { topic: StaleTopic }) => void;
  'push:show': (payload: PushPayload) => void;
}
