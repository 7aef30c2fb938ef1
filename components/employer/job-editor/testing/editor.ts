import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fakeServer } from '@/components/testing/fake-server';
import { arriveAt, EMPLOYER, pageOf, press, renderApp, restartApp } from '@/components/testing/render-app';
import { JOB } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';

export const NEW = '/employer/job/new';
export const EDIT = '/employer/job/job/edit';
export const MY_JOBS = '/employer/jobs';
export const LIVE = { ...JOB, wasPublished: true };
export const TEXT = 'We look forward to meeting you.';

/** The jobs that the fake server holds. */
export const jobs = [];
beforeEach(() => {
  jobs.splice(0, Infinity, { ...LIVE });
});

export const stored = (id) => jobs.find((job) => job.id === id);
export function post({ body }) {
  if (!stored(body.clientId)) jobs.push({ ...LIVE, ...body, id: body.clientId });
  return { ...stored(body.clientId) };
}

const replies = {
  'GET /jobs': () => pageOf(...jobs.map((job) => ({ ...job }))),
  'GET /jobs/:id': ({ id }) => (stored(id) ? { ...stored(id) } : Promise.reject(new ApiError('forbidden'))),
  'POST /jobs': post,
  'PATCH /jobs/:id': ({ id, body }) => ({ ...Object.assign(stored(id), body) }),
};

export const open = (path, more) => renderApp(path, { as: EMPLOYER, replies: { ...replies, ...more } });
export const restart = (path) => restartApp(path, replies);

export async function type(label, text) {
  const labelled = await screen.findAllByLabelText(new RegExp(`^${label}`));
  await act(async () => fireEvent.changeText(labelled.at(-1), text));
}

export async function describeJob(title) {
  await type('Title', title);
  await type('Description', TEXT);
}

export async function save() {
  await press('Save');
  await arriveAt(MY_JOBS);
}

export const patches = () => fakeServer.inputsOf('PATCH /jobs/:id');
