import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ReadySentence } from '@/domain/ready-sentences';
import type { ChatEvent, InterviewStep } from '@/domain/types/chat';
import { userReference } from './accounts';
import { applications } from './applications';
import { instant } from './columns';
import { jobs } from './jobs';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    applicationId: uuid()
      .unique('conversations_application')
      .references(() => applications.id, { onDelete: 'set null' }),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    seekerId: userReference(),
    /** The owner or member who has the chat. */
    employerUserId: userReference(),
    active: boolean().notNull().default(true),
    /** The match ended while an agreed interview lay ahead. */
    interviewCancelled: boolean().notNull().default(false),
    /** The agreed time, until it is cancelled or the employer has said how it went. */
    interviewAt: instant(),
    /** When the reminder of it is due, then the question how it went. */
    interviewPromptAt: instant(),
    hired: boolean().notNull().default(false),
    /** Members who wrote here and have deleted their account. Devices erase their copies by it. */
    erasedSenderIds: uuid().array().notNull().default([]),
    lastSeq: integer().notNull().default(0),
    /** The time of the match until there is a message. */
    lastMessageAt: instant().notNull(),
    seekerReadUpTo: integer().notNull().default(0),
    employerReadUpTo: integer().notNull().default(0),
    seekerUnread: integer().notNull().default(0),
    employerUnread: integer().notNull().default(0),
    seekerRemoved: boolean().notNull().default(false),
    employerRemoved: boolean().notNull().default(false),
  },
  (chat) => [
    index('conversations_seeker').on(chat.seekerId, chat.lastMessageAt, chat.id),
    index('conversations_employer').on(chat.employerUserId, chat.lastMessageAt, chat.id),
    index('conversations_prompt')
      .on(chat.interviewPromptAt)
      .where(sql`${chat.interviewPromptAt} is not null`),
    index('conversations_seeker_unread')
      .on(chat.seekerId)
      .where(sql`${chat.seekerUnread} > 0`),
    index('conversations_employer_unread')
      .on(chat.employerUserId)
      .where(sql`${chat.employerUnread} > 0`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: userReference(),
    clientId: text().notNull(),
    body: text().notNull(),
    interview: jsonb().$type<InterviewStep>(),
    event: text().$type<ChatEvent>(),
    sentence: text().$type<ReadySentence>(),
    erased: boolean().notNull().default(false),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (message) => [
    uniqueIndex('messages_seq').on(message.conversationId, message.seq),
    uniqueIndex('messages_client').on(message.senderId, message.clientId),
    index('messages_interview')
      .on(message.conversationId, message.seq)
      .where(sql`${message.interview} is not null`),
  ],
);
