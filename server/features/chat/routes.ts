import { messageSchema, messagesQuerySchema, outcomeSchema, readMarkSchema } from '@/domain/schemas/chat';
import { pageQuerySchema } from '@/domain/schemas/paging';
import { endMatches } from '@/server/features/applications/endings';
import { FileReply, type Route, route } from '@/server/http/route';
import { type SocketEvent, socketEvent } from '@/server/realtime/socket-event';
import { transact, transactAs } from '@/server/transaction';
import { interviewCalendar } from './calendar';
import {
  isOwnConversation,
  listKeptConversations,
  readConversation,
  removeConversation,
} from './conversations';
import { listMessages } from './history';
import { markRead } from './mark-read';
import { closeAsFilled, recordOutcome } from './outcome';
import { sendMessage } from './send-message';

export const chatRoutes: Route[] = [
  route('GET /conversations', { for: 'signed-in', query: pageQuerySchema }, ({ ctx, user, query }) =>
    listKeptConversations(ctx.db, user, query.cursor),
  ),

  route('GET /conversations/:id', { for: 'signed-in' }, ({ ctx, user, id }) =>
    readConversation(ctx.db, user, id),
  ),

  route('POST /conversations/:id/end', { for: 'signed-in' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, async (tx) => {
      await endMatches(tx, user, 'end_match', isOwnConversation(user, id));
      return readConversation(tx.db, user, id);
    }),
  ),

  route(
    'POST /conversations/:id/outcome',
    { for: 'employer', body: outcomeSchema },
    ({ ctx, user, id, body }) =>
      transactAs(ctx, user, async (tx) => {
        await recordOutcome(tx, user, id, body);
        return readConversation(tx.db, user, id);
      }),
  ),

  route('POST /jobs/:id/filled', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => closeAsFilled(tx, user.id, id)),
  ),

  route('DELETE /conversations/:id', { for: 'signed-in' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => removeConversation(tx, user, id)),
  ),

  route(
    'GET /conversations/:id/messages',
    { for: 'signed-in', query: messagesQuerySchema },
    ({ ctx, user, id, query }) => listMessages(ctx.db, user, id, query),
  ),

  route(
    'GET /messages/:id/calendar',
    { for: 'signed-in' },
    async ({ ctx, user, id }) =>
      new FileReply(await interviewCalendar(ctx, user, id), {
        type: 'text/calendar',
        downloadAs: 'interview.ics',
      }),
  ),
];

// The conversation's own lock lines these up with a deletion, so they need none on the account.
export const chatEvents: SocketEvent[] = [
  socketEvent('message:send', messageSchema, async (ctx, user, input) => ({
    message: await transact(ctx, (tx) => sendMessage(tx, user, input)),
  })),

  socketEvent('message:read', readMarkSchema, async (ctx, user, mark) => ({
    upTo: await transact(ctx, (tx) => markRead(tx, user, mark)),
  })),
];
