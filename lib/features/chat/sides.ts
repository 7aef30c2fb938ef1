import type { Conversation, Message } from '@/domain/types/chat';

export type Sides = Pick<Conversation, 'seekerId' | 'employerUserId' | 'counterpart'>;

/** To a seeker, whatever any colleague has written is the other side's. */
export function isFromCounterpart(
  { senderId }: Message,
  { seekerId, employerUserId, counterpart }: Sides,
): boolean {
  return counterpart.userId === employerUserId ? senderId !== seekerId : senderId === counterpart.userId;
}
