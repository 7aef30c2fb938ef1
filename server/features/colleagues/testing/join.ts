import { signIn } from '@/server/testing/people';

export const invite = (owner, { email }) => owner.ok('POST /me/company/invitations', { email });

/** A new employer who has accepted this owner's invitation. */
export async function join(server, owner) {
  const member = await signIn(server, 'employer');
  await member.ok(`POST /invitations/${(await invite(owner, member)).id}/accept`);
  return member;
}
