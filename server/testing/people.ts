import { randomInt, randomUUID } from 'node:crypto';
import { KM_PER_DEGREE_LAT } from '@/domain/geo';
import { OPEN_JOBS } from '@/domain/open-jobs';
import { createClient } from './client';

// Each of these goes through the API. `server` is anything with a `url` and a `codeFor(email)`.

export const LEIPZIG = { lat: 51.34, lng: 12.375 };

export const northOf = (point, km) => ({ lat: point.lat + km / KM_PER_DEGREE_LAT, lng: point.lng });

export const newAddress = () => `${randomUUID()}@kannwas.example`;

/** The header by which a proxy names a visitor, so that a suite stays below the limit of codes for one network. */
export const fromOwnNetwork = () => ({
  'x-forwarded-for': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
});

export async function signIn(server, role, email = newAddress(), locale = 'en') {
  const nobody = createClient(server.url);
  await nobody.ok('POST /auth/code', { email, locale }, fromOwnNetwork());
  const { token, user } = await nobody.ok(
    'POST /auth/verify',
    { email, code: await server.codeFor(email), role },
    fromOwnNetwork(),
  );
  return { ...createClient(server.url, token), id: user.id, role: user.role, email };
}

export const aProfile = (fields = {}) => ({
  firstName: 'Mira',
  skills: ['forklift', 'order-picking', 'packing'],
  areas: ['logistics'],
  jobType: 'both',
  ...LEIPZIG,
  placeLabel: 'Leipzig',
  radiusKm: 25,
  ...fields,
});

export const aCompany = (fields = {}) => ({
  name: 'Auenlager GmbH',
  description: 'A family-run warehouse.',
  address: 'Markt 1, 04109 Leipzig',
  ...fields,
});

export const aJob = (fields = {}) => ({
  title: 'Warehouse worker',
  area: 'logistics',
  jobType: 'permanent',
  requiredSkills: ['forklift', 'order-picking'],
  description: 'You pick orders and load lorries with the team.',
  status: 'open',
  ...fields,
});

export async function newSeeker(server, profile = {}) {
  const seeker = await signIn(server, 'seeker');
  return { ...seeker, profile: await seeker.ok('PUT /me/profile', aProfile(profile)) };
}

export async function newEmployer(server, company = {}) {
  const employer = await signIn(server, 'employer');
  return { ...employer, company: await employer.ok('PUT /me/company', aCompany(company)) };
}

const jobsPosted = new Map();

/** The usual title, with a number once the employer has as many jobs as may share one. */
export function nextTitle({ id }) {
  const count = (jobsPosted.get(id) ?? 0) + 1;
  jobsPosted.set(id, count);
  return count > OPEN_JOBS.perTitleAndPlace ? `${aJob().title} ${count}` : aJob().title;
}

export const postJob = (employer, fields = {}) =>
  employer.ok('POST /jobs', aJob({ title: nextTitle(employer), ...fields }));

export const swipe = (seeker, job, direction, clientId = randomUUID()) =>
  seeker.call('POST /swipes', { jobId: job.id, direction, clientId });

/** Gives the application's id. */
export async function applyTo(seeker, job) {
  return (await seeker.ok('POST /swipes', { jobId: job.id, direction: 'right', clientId: randomUUID() }))
    .applicationId;
}

export async function newApplication(server, { profile = {}, company = {}, job: jobFields = {} } = {}) {
  const [seeker, employer] = await Promise.all([newSeeker(server, profile), newEmployer(server, company)]);
  const job = await postJob(employer, jobFields);
  return { seeker, employer, job, applicationId: await applyTo(seeker, job) };
}

export async function newMatch(server, fields?) {
  const application = await newApplication(server, fields);
  const { conversationId } = await application.employer.ok(
    `POST /applications/${application.applicationId}/accept`,
  );
  return { ...application, conversationId };
}

/** Gives the ack. */
export const say = (user, conversationId, body, fields = {}) =>
  user.emit('message:send', { conversationId, body, clientId: randomUUID(), ...fields });
