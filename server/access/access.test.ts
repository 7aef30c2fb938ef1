import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { OTHER_ROLE, ROLES } from '@/domain/vocabulary';
import { createClient } from '@/server/testing/client';
import { newMatch, signIn } from '@/server/testing/people';
import { attempt, ROUTES_AND_EVENTS, validInput } from '@/server/testing/sample-calls';
import { testServer } from '@/server/testing/test-server';

const PUBLIC = [
  'GET /health',
  'GET /operator',
  'GET /skills',
  'GET /logos/:id',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /jobs/:id/public',
  'GET /j/:id',
  'GET /j/:id/preview.png',
  'GET /j/:id/poster',
  'GET /j/:id/report',
  'POST /j/:id/report',
  'GET /c/:id',
  'GET /c/:id/preview.png',
  'GET /sitemap.xml',
  'GET /robots.txt',
  'POST /places/geocode',
  'POST /places/nearest',
  'POST /mail/unsubscribe',
  'POST /auth/revoke',
  'POST /auth/account-status',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
];

/** These name nobody's private data, so everyone in one of the roles gets an answer of their own. */
const FOR_ROLES = {
  'POST /auth/confirm': ROLES,
  'POST /auth/refresh': ROLES,
  'POST /auth/sign-out': ROLES,
  'POST /auth/sign-out-everywhere': ROLES,
  'GET /me': ROLES,
  'PATCH /me': ROLES,
  'DELETE /me': ROLES,
  'GET /me/export': ROLES,
  'GET /me/badges': ROLES,
  'GET /me/unseen': ROLES,
  'GET /me/invitations': ROLES,
  'POST /me/company/invitations': ['employer'],
  'GET /me/company/invitations': ['employer'],
  'PUT /me/company/owner': ['employer'],
  'GET /me/passkeys': ROLES,
  'POST /me/passkeys/options': ROLES,
  'POST /me/passkeys': ROLES,
  'PUT /push-tokens': ROLES,
  'DELETE /push-tokens': ROLES,
  'GET /conversations': ROLES,
  'GET /blocks': ROLES,
  'PUT /me/profile': ['seeker'],
  'PATCH /me/profile': ['seeker'],
  'GET /me/opportunities': ['seeker'],
  'GET /me/wider-searches': ['seeker'],
  'GET /me/hidden-by-hours': ['seeker'],
  'GET /jobs/suggested': ['seeker'],
  'GET /jobs/:id/detail': ['seeker'],
  'GET /saved-jobs': ['seeker'],
  'PUT /saved-jobs/:id': ['seeker'],
  'DELETE /saved-jobs/:id': ['seeker'],
  'POST /swipes': ['seeker'],
  'POST /swipes/undo': ['seeker'],
  'GET /applications': ['seeker'],
  'POST /applications/seen': ['seeker'],
  'PUT /me/company': ['employer'],
  'POST /me/company/branches': ['employer'],
  'PUT /me/company/logo': ['employer'],
  'DELETE /me/company/logo': ['employer'],
  'GET /jobs': ['employer'],
  'POST /jobs': ['employer'],
  'GET /uploads/jobs': ['employer'],
  'POST /uploads/places': ['employer'],
  'POST /uploads/jobs': ['employer'],
  'POST /uploads/close': ['employer'],
  'GET /applicants': ['employer'],
  'GET /applicants/totals': ['employer'],
  'POST /applicants/seen': ['employer'],
  'POST /applicants/decline': ['employer'],
  'GET /me/company/members': ['employer'],
  'GET /me/waiting-jobs': ['employer'],
};

/** These name something that belongs to one side of a match, or to both. The first is the owner. */
const FOR_SIDES = {
  'DELETE /me/company/invitations/:id': ['employer'],
  'DELETE /me/company/members/:id': ['employer'],
  'DELETE /me/passkeys/:id': ['seeker'],
  'DELETE /blocks/:id': ['seeker'],
  'POST /applications/:id/withdraw': ['seeker'],
  'GET /jobs/:id': ['employer'],
  'PUT /me/company/branches/:id': ['employer'],
  'DELETE /me/company/branches/:id': ['employer'],
  'PATCH /jobs': ['employer'],
  'PATCH /jobs/:id': ['employer'],
  'DELETE /jobs/:id': ['employer'],
  'GET /jobs/:id/applicants': ['employer'],
  'GET /jobs/:id/applicants/totals': ['employer'],
  'POST /jobs/:id/applicants/seen': ['employer'],
  'POST /jobs/:id/applicants/decline': ['employer'],
  'POST /applications/:id/accept': ['employer'],
  'POST /applications/:id/decline': ['employer'],
  'GET /seekers/:id': ['employer'],
  'GET /conversations/:id': ROLES,
  'POST /conversations/:id/end': ROLES,
  'GET /jobs/:id/responsible': ['employer'],
  'PUT /jobs/:id/responsible': ['employer'],
  'POST /jobs/:id/filled': ['employer'],
  'POST /conversations/:id/outcome': ['employer'],
  'POST /conversations/:id/hand-over': ['employer'],
  'DELETE /conversations/:id': ROLES,
  'GET /conversations/:id/messages': ROLES,
  'GET /messages/:id/calendar': ROLES,
  'POST /reports': ROLES,
  'POST /blocks': ROLES,
  'message:send': ROLES,
  'message:read': ROLES,
};

const FOR_THE_INVITED = 'POST /invitations/:id/accept';

const server = testServer({
  APPLE_APP_ID: 'TEAM123456.example.kannwas',
  ANDROID_PACKAGE: 'example.kannwas',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
});

const outcomeOf = ({ status, code }) => (status < 300 ? 'allowed' : `${status} ${code}`);
const allowedIf = (isAllowed) => (isAllowed ? 'allowed' : '403 forbidden');

const withoutSession = {};
let strangers;

beforeAll(async () => {
  strangers = await newMatch(server);
  withoutSession.nobody = createClient(server.url);
  for (const role of ROLES) {
    for (const [state, ending] of [
      ['signed-out', 'POST /auth/sign-out'],
      ['deleted', 'DELETE /me'],
    ]) {
      const user = await signIn(server, role);
      await user.ok(ending);
      withoutSession[`${state} ${role}`] = user;
    }
  }
});

async function expectSessionNeeded(name, input) {
  for (const [who, client] of Object.entries(withoutSession))
    expect(outcomeOf(await attempt(client, name, input)), who).toBe('401 unauthorized');
}

function expectNothingPrivate(answer, match, role) {
  const { seeker, employer, applicationId, conversationId } = strangers;
  const hidden = [
    seeker.id,
    seeker.email,
    employer.id,
    employer.email,
    applicationId,
    conversationId,
    match[OTHER_ROLE[role]].email,
  ];
  if (role === 'employer')
    hidden.push('"score"', '"radiusKm"', match.seeker.profile.placeLabel, match.seeker.profile.lat);
  for (const text of hidden) expect(JSON.stringify(answer.body)).not.toContain(String(text));
}

const newPrivateMatch = () => newMatch(server, { profile: { placeLabel: 'Home of Mira', lat: 51.3456789 } });

test('every route and socket event has one entry here', () => {
  expect([FOR_THE_INVITED, ...PUBLIC, ...Object.keys(FOR_ROLES), ...Object.keys(FOR_SIDES)].sort()).toEqual(
    ROUTES_AND_EVENTS.toSorted(),
  );
});

test.each(PUBLIC)('%s is open to all', async (name) => {
  const { seeker, employer } = strangers;
  for (const [who, client] of Object.entries({ ...withoutSession, seeker, employer })) {
    const input = await validInput(name, { ...strangers, server, owner: seeker });
    expect(outcomeOf(await attempt(client, name, input)), who).toBe('allowed');
  }
});

test(`${FOR_THE_INVITED} is for the invited alone`, async () => {
  const invited = await signIn(server, 'employer');
  const input = await validInput(FOR_THE_INVITED, { ...strangers, owner: invited });
  await expectSessionNeeded(FOR_THE_INVITED, input);
  for (const user of [strangers.seeker, strangers.employer, await signIn(server, 'employer'), invited])
    expect(outcomeOf(await attempt(user, FOR_THE_INVITED, input))).toBe(allowedIf(user === invited));
});

test.each(Object.entries(FOR_ROLES))('%s gives any of %j what is theirs', async (name, roles) => {
  const match = await newPrivateMatch();
  for (const role of ROLES) {
    const input = await validInput(name, { ...match, server, owner: match[role] });
    await expectSessionNeeded(name, input);
    const answer = await attempt(match[role], name, input);
    expect(outcomeOf(answer), role).toBe(allowedIf(roles.includes(role)));
    expectNothingPrivate(answer, match, role);
  }
});

test.each(Object.entries(FOR_SIDES))('%s is for its own %j alone', async (name, sides) => {
  const match = await newPrivateMatch();
  const owner = match[sides[0]];
  const input = await validInput(name, { ...match, server, owner });
  await expectSessionNeeded(name, input);

  const unknownId = input.id
    ? { id: randomUUID() }
    : {
        body: {
          ...input.body,
          ...(input.body.jobIds ? { jobIds: [randomUUID()] } : { conversationId: randomUUID() }),
        },
      };
  const unknown = await attempt(owner, name, { ...input, ...unknownId });
  expect(outcomeOf(unknown)).toBe('403 forbidden');
  for (const role of ROLES)
    expect((await attempt(strangers[role], name, input)).body, `another ${role}`).toEqual(unknown.body);

  for (const role of [OTHER_ROLE[owner.role], owner.role]) {
    const answer = await attempt(match[role], name, input);
    expect(outcomeOf(answer), role).toBe(allowedIf(sides.includes(role)));
    expectNothingPrivate(answer, match, role);
  }
});
