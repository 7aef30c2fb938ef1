import { signIn } from '@/server/testing/people';

/** A member of this owner's company, without the way through an invitation. */
export async function newMember(server, owner, email?) {
  const member = await signIn(server, 'employer', email);
  await server.rows('insert into members values ($1, $2, now())', [member.id, owner.company.id]);
  return { ...member, company: owner.company };
}
