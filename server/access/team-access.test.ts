import { beforeAll, expect, test } from 'vitest';
import { invite } from '@/server/features/colleagues/testing/invite';
import { newMember } from '@/server/features/members/testing/new-member';
import { applyTo, newEmployer, newSeeker, postJob, signIn } from '@/server/testing/people';
import { attempt, ROUTES_AND_EVENTS, validInput } from '@/server/testing/sample-calls';
import { testServer } from '@/server/testing/test-server';

const among = (pattern) => ROUTES_AND_EVENTS.filter((name) => pattern.test(name));

/** What names a company's job, applicant or chat, and who of its people reach it. The chat is the member's. */
const NAMED = [
  ...among(
    / \/jobs\/:id($|\/(applicants|responsible|filled))|^PATCH \/jobs$|\/applications\/:id\/(accept|decline)|\/seekers\//,
  ).map((name) => [name, ['owner', 'member']]),
  ...among(/\/conversations\/:id|\/messages\/:id|^message:/).map((name) => [name, ['member']]),
  ...among(/\/branches\/:id/).map((name) => [name, ['owner']]),
];
const OWNERS_EDITS = among(/^(PUT|POST|DELETE) \/me\/company(\/logo|\/branches)?$/);
const LISTS = ['/jobs', '/applicants', '/me/waiting-jobs', '/me/company/members'];

const server = testServer();
let team;
let outsiders;

async function newScene() {
  const { owner, member } = team;
  const seeker = await newSeeker(server);
  const job = await postJob(owner, { title: `Job ${seeker.id.replace(/[^a-f]/g, '')}` });
  const applicationId = await applyTo(seeker, job);
  const { conversationId } = await member.ok(`POST /applications/${applicationId}/accept`);
  return { server, seeker, job, applicationId, conversationId };
}

beforeAll(async () => {
  const owner = await newEmployer(server);
  const invited = await signIn(server, 'employer');
  await invite(owner, invited);
  const leaver = await newMember(server, owner);
  await owner.ok(`DELETE /me/company/members/${leaver.id}`);
  server.advance({ minutes: 2 });
  team = { owner, member: await newMember(server, owner) };
  outsiders = {
    invited,
    removed: await signIn(server, 'employer', leaver.email),
    "another company's member": await newMember(server, await newEmployer(server)),
  };
});

test.each(NAMED)('%s is for %j', async (name, allowed) => {
  for (const who of allowed) {
    await server.rows(`update jobs set status = 'closed'`);
    const input = await validInput(name, { ...(await newScene()), employer: team[who], owner: team[who] });
    for (const [other, client] of Object.entries({ ...team, ...outsiders }).filter(
      ([each]) => !allowed.includes(each),
    ))
      expect(await attempt(client, name, input), other).toMatchObject({ status: 403, code: 'forbidden' });
    expect((await attempt(team[who], name, input)).status, who).toBeLessThan(300);
  }
});

test.each(OWNERS_EDITS)('%s is refused to a member', async (name) => {
  const input = await validInput(name, { server, employer: team.owner, owner: team.owner });
  expect(await attempt(team.member, name, input)).toMatchObject({ status: 403, code: 'forbidden' });
  expect((await attempt(team.owner, name, input)).status).toBeLessThan(300);
});

test.each(LISTS)(
  'GET %s is the same for owner and member, and shows nothing of theirs to anyone else',
  async (path) => {
    const { job } = await newScene();
    await applyTo(await newSeeker(server), job);
    const items = await team.owner.items(path);
    expect(items).not.toEqual([]);
    expect(await team.member.items(path)).toEqual(items);
    for (const [who, client] of Object.entries(outsiders))
      expect(JSON.stringify(await client.items(path)), who).not.toMatch(
        new RegExp(`${job.companyId}|${team.owner.id}`),
      );
  },
);
