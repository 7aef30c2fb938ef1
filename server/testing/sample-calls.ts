import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { ERROR_STATUS } from '@/domain/errors';
import { newMember } from '@/server/features/members/testing/new-member';
import { invite } from '@/server/features/colleagues/testing/invite';
import { unsubscribeUrls } from '@/server/features/notifications/unsubscribe';
import { addPasskey, createAuthenticator } from '@/server/features/passkeys/testing/authenticator';
import { ROUTES, SOCKET_EVENTS } from '@/server/routes';
import { aPicture, uploadLogo } from './images';
import {
  aCompany,
  aJob,
  applyTo,
  aProfile,
  fromOwnNetwork,
  LEIPZIG,
  newAddress,
  nextTitle,
  postJob,
  say,
} from './people';

export const ROUTES_AND_EVENTS = [
  ...ROUTES.map(({ endpoint }) => endpoint),
  ...SOCKET_EVENTS.map(({ name }) => name),
];

export const isEvent = (name) => !name.includes(' ');

const aProposal = () => ({
  step: 'proposal',
  times: [addDays(new Date(), 3).toISOString()],
  place: 'Gate 2',
});
const ofJob = ({ job }) => ({ id: job.id });
const ofChat = ({ conversationId }) => ({ id: conversationId });

async function ofPending({ seeker, employer }) {
  return { id: await applyTo(seeker, await postJob(employer)) };
}

const aBranch = () => ({
  name: `Site ${randomUUID().replace(/\d/g, 'x').slice(0, 30)}`,
  address: '04109',
  ...LEIPZIG,
});

async function ofBranch({ employer }) {
  const { company } = await employer.ok('GET /me');
  const [{ id }] = (
    company.branches.length > 0 ? company : await employer.ok('POST /me/company/branches', aBranch())
  ).branches;
  return { id };
}

async function ofPublicJob({ employer }) {
  return { id: (await postJob(employer, { isPublic: true })).id };
}

async function ofPublicCompany({ employer }) {
  return { id: (await postJob(employer, { isPublic: true })).companyId };
}

// Each takes a match, the `server`, and the side of the match that is the call's `owner`.
const INPUTS = {
  'GET /logos/:id': async ({ employer }) => ({
    id: (await uploadLogo(employer)).body.logoUrl.split('/').at(-1),
  }),
  'GET /jobs/:id/public': ofPublicJob,
  'GET /j/:id': ofPublicJob,
  'GET /j/:id/preview.png': ofPublicJob,
  'GET /j/:id/poster': ofPublicJob,
  'GET /j/:id/report': ofPublicJob,
  'POST /j/:id/report': async (match) => ({
    ...(await ofPublicJob(match)),
    body: { reason: 'fake', note: 'A scam' },
  }),
  'GET /c/:id': ofPublicCompany,
  'GET /c/:id/preview.png': ofPublicCompany,
  'POST /places/geocode': () => ({ body: { query: 'Leipzig' } }),
  'POST /places/nearest': () => ({ body: LEIPZIG }),
  'POST /mail/unsubscribe': ({ server, owner }) => ({
    query: new URL(unsubscribeUrls(server.ctx, owner.id).oneClick).search,
  }),
  'POST /auth/revoke': () => ({ body: { sessionId: randomUUID() } }),
  'POST /auth/account-status': ({ owner }) => ({ body: { userId: owner.id } }),
  'POST /auth/code': () => ({ body: { email: newAddress(), locale: 'de' } }),
  'POST /auth/verify': async ({ server }) => {
    const email = newAddress();
    await server.nobody.ok('POST /auth/code', { email });
    return { body: { email, code: server.codeFor(email), role: 'seeker' } };
  },
  'POST /auth/passkey/verify': async ({ server, owner }) => ({
    body: (await addPasskey(owner)).device.get(await server.nobody.ok('POST /auth/passkey/options')),
  }),
  'POST /auth/confirm': async ({ server, owner: { email } }) => {
    await server.nobody.ok('POST /auth/code', { email }, fromOwnNetwork());
    return { body: { code: server.codeFor(email) } };
  },
  'POST /auth/sign-out-everywhere': () => ({ body: { removePasskeys: true } }),
  'POST /me/company/invitations': () => ({ body: { email: newAddress() } }),
  'DELETE /me/company/invitations/:id': async ({ employer }) => ({
    id: (await invite(employer, { email: newAddress() })).id,
  }),
  'POST /invitations/:id/accept': async ({ employer, owner }) => ({ id: (await invite(employer, owner)).id }),
  'DELETE /me/company/members/:id': async ({ server, employer }) => ({
    id: (await newMember(server, employer)).id,
  }),
  'PUT /me/company/owner': ({ employer }) => ({ body: { userId: employer.id } }),
  'PATCH /me': () => ({ body: { locale: 'de', notifyMessages: false } }),
  'PUT /me/profile': () => ({ body: aProfile({ paused: false }) }),
  'PATCH /me/profile': () => ({ body: { skills: ['packing'], radiusKm: 15 } }),
  'PUT /me/company': () => ({ body: aCompany(LEIPZIG) }),
  'POST /me/company/branches': () => ({ body: aBranch() }),
  'PUT /me/company/branches/:id': async (match) => ({ ...(await ofBranch(match)), body: aBranch() }),
  'DELETE /me/company/branches/:id': ofBranch,
  'PUT /me/company/logo': async () => ({ body: await aPicture().png().toBuffer() }),
  'POST /me/passkeys': async ({ owner }) => ({
    body: { ...createAuthenticator().create(await owner.ok('POST /me/passkeys/options')), name: 'Key' },
  }),
  'DELETE /me/passkeys/:id': async ({ owner }) => ({ id: (await addPasskey(owner)).body.id }),
  'PUT /push-tokens': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  'GET /jobs/:id/detail': ofJob,
  'PUT /saved-jobs/:id': ofJob,
  'DELETE /saved-jobs/:id': ofJob,
  'POST /swipes': ({ job }) => ({ body: { jobId: job.id, direction: 'left', clientId: randomUUID() } }),
  'POST /swipes/undo': () => ({ body: { swipeClientId: randomUUID() } }),
  'POST /applications/:id/withdraw': ofPending,
  'POST /jobs': ({ owner }) => ({
    body: aJob({
      title: nextTitle(owner),
      niceSkills: ['packing'],
      payText: '15 €',
      address: '04109',
      clientId: randomUUID(),
    }),
  }),
  'PATCH /jobs': ({ job }) => ({ body: { jobIds: [job.id], status: 'open' } }),
  'GET /jobs/:id': ofJob,
  'PATCH /jobs/:id': ({ job }) => ({ id: job.id, body: aJob({ hoursText: 'Mornings', ...LEIPZIG }) }),
  'DELETE /jobs/:id': ofJob,
  'POST /uploads/places': () => ({ body: { addresses: ['04109 Leipzig'] } }),
  'POST /uploads/jobs': () => ({
    body: { jobs: [aJob({ title: 'Baker', reference: 'B-1', clientId: 'row' })] },
  }),
  'POST /uploads/close': () => ({ body: { references: ['B-1'] } }),
  'GET /jobs/:id/applicants': ofJob,
  'GET /jobs/:id/applicants/totals': ofJob,
  'POST /jobs/:id/applicants/seen': ({ job, applicationId }) => ({
    id: job.id,
    body: { applicationIds: [applicationId] },
  }),
  'POST /jobs/:id/applicants/decline': ({ job, applicationId }) => ({
    id: job.id,
    body: { applicationIds: [applicationId], reason: 'too_far' },
  }),
  'POST /applications/:id/accept': ofPending,
  'POST /applications/:id/decline': async (match) => ({
    ...(await ofPending(match)),
    body: { reason: 'too_far' },
  }),
  'GET /seekers/:id': ({ seeker }) => ({ id: seeker.id }),
  'GET /conversations/:id': ofChat,
  'POST /conversations/:id/end': ofChat,
  'POST /applicants/seen': ({ applicationId }) => ({ body: { applicationIds: [applicationId] } }),
  'POST /applicants/decline': ({ applicationId }) => ({
    body: { applicationIds: [applicationId], reason: 'too_far' },
  }),
  'GET /jobs/:id/responsible': ofJob,
  'PUT /jobs/:id/responsible': ({ job, employer }) => ({ id: job.id, body: { userId: employer.id } }),
  'POST /jobs/:id/filled': ofJob,
  'POST /conversations/:id/outcome': ({ conversationId }) => ({
    id: conversationId,
    body: { outcome: 'hired' },
  }),
  'POST /conversations/:id/hand-over': ({ conversationId, employer }) => ({
    id: conversationId,
    body: { userId: employer.id },
  }),
  'DELETE /conversations/:id': async ({ owner, conversationId }) => ({
    id: (await owner.ok(`POST /conversations/${conversationId}/end`)).id,
  }),
  'GET /conversations/:id/messages': ofChat,
  'GET /messages/:id/calendar': async ({ seeker, employer, conversationId }) => {
    const { seq, interview } = (await say(employer, conversationId, 'When?', { interview: aProposal() }))
      .message;
    const choice = { step: 'choice', proposalSeq: seq, time: interview.times[0] };
    return { id: (await say(seeker, conversationId, 'Then', { interview: choice })).message.id };
  },
  'POST /reports': ({ conversationId }) => ({
    body: { conversationId, reason: 'spam', note: 'Adverts', clientId: randomUUID() },
  }),
  'POST /blocks': ({ conversationId }) => ({ body: { conversationId } }),
  'DELETE /blocks/:id': async ({ owner, conversationId }) => ({
    id: (await owner.ok('POST /blocks', { conversationId })).id,
  }),
  'message:send': ({ owner, conversationId }) => ({
    body: {
      conversationId,
      body: 'Hello',
      clientId: randomUUID(),
      ...(owner.role === 'employer' && { interview: aProposal() }),
    },
  }),
  'message:read': ({ conversationId }) => ({ body: { conversationId, upTo: 1 } }),
};

/** The `id`, `query` and `body` with which a route or event succeeds for its owner. */
export const validInput = async (name, scene) => (await INPUTS[name]?.(scene)) ?? {};

/** Calls a route or emits an event, and gives either answer as `{status, code, body}`. */
export async function attempt(client, name, { id = '', query = '', body = undefined }) {
  if (!isEvent(name))
    return client.call(name.replace(':id', () => id) + query, body, {
      accept: 'application/json',
      ...fromOwnNetwork(),
    });
  const ack = await client.emit(name, body).catch((error) => error.data ?? Promise.reject(error));
  return { status: ERROR_STATUS[ack.error?.code] ?? 200, code: ack.error?.code, body: ack };
}
