import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { StaleTopic } from '@/domain/events';
import { refresh } from '@/lib/core/query-client';
import type { Session } from '@/lib/core/session';
import { ACCOUNT_KEY, BADGES_KEY } from '@/lib/features/account/account';
import {
  APPLICANTS_KEY,
  forgetUnwatchedApplicants,
  updateApplicant,
} from '@/lib/features/applications/applicants';
import { OWN_APPLICATIONS_KEY, updateOwnApplication } from '@/lib/features/applications/own-applications';
import { CONVERSATIONS_KEY, patchConversation } from '@/lib/features/chat/conversations';
import { receiveMessage } from '@/lib/features/chat/messages';
import { reloadUnwatchedDeck } from '@/lib/features/discover/deck';
import { DISCOVER_KEY, JOB_DETAILS_KEY } from '@/lib/features/discover/keys';
import { POSTINGS_KEY } from '@/lib/features/jobs/postings';

const STALE_KEYS: Record<StaleTopic, QueryKey[]> = {
  account: [ACCOUNT_KEY, DISCOVER_KEY, POSTINGS_KEY],
  applications: [OWN_APPLICATIONS_KEY, APPLICANTS_KEY, POSTINGS_KEY, BADGES_KEY, JOB_DETAILS_KEY],
  jobs: [POSTINGS_KEY, APPLICANTS_KEY, DISCOVER_KEY],
};

const EVERYTHING: QueryKey = [];

/** For when the server can be reached again: any event may have been missed. */
export function catchUpWithServer(client: QueryClient): void {
  forgetUnwatchedApplicants(client);
  refresh(client, EVERYTHING);
  reloadUnwatchedDeck(client);
}

/** Keeps the cache in step with the server's events: patched at once where they tell enough, then loaded again. */
export function followServer({ socket, userId, queryClient: client }: Session): void {
  socket.on('data:stale', ({ topic }) => {
    if (topic === 'applications') {
      forgetUnwatchedApplicants(client);
      refresh(client, CONVERSATIONS_KEY);
    }
    // A newer server may name a topic that this version does not know.
    refresh(client, ...(STALE_KEYS[topic] ?? [EVERYTHING]));
  });

  socket.on('application:update', (application) => {
    updateOwnApplication(client, application);
    updateApplicant(client, application);
    refresh(client, ...STALE_KEYS.applications);
    if (application.conversationId) refresh(client, CONVERSATIONS_KEY);
  });

  socket.on('message:new', (message) => {
    receiveMessage(client, message);
    refresh(client, CONVERSATIONS_KEY);
    if (message.senderId !== userId) refresh(client, BADGES_KEY);
  });

  socket.on('message:read', ({ conversationId, readerId, upTo }) => {
    if (readerId === userId) refresh(client, BADGES_KEY);
    else patchConversation(client, conversationId, { counterpartReadUpTo: upTo });
    refresh(client, CONVERSATIONS_KEY);
  });

  socket.on('conversation:ended', ({ conversationId }) => {
    patchConversation(client, conversationId, { active: false });
    refresh(client, CONVERSATIONS_KEY, ...STALE_KEYS.applications);
  });
}
