import { act, screen } from 'expo-router/testing-library';
import {
  arriveAt,
  EMPLOYER,
  renderApp,
  restartApp,
  SEEKER,
  signInAs,
  wait,
} from '@/components/testing/render-app';
import { card, everyReply } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';

const APPLY = '/apply/Cook';
const JOB = '/seeker/job/Cook';

test('a stranger gets through sign-up and onboarding to the job, with restarts on the way', async () => {
  const server = await renderApp(APPLY, { replies: everyReply });
  expect(await screen.findByText('Your application to Auenlager GmbH')).toBeOnTheScreen();

  await restartApp('/', everyReply);
  await signInAs({ ...SEEKER, profile: null });
  await arriveAt('/seeker/onboarding');
  await wait(1000);
  await restartApp('/', everyReply);
  await arriveAt('/seeker/onboarding');

  server.replies['GET /me'] = SEEKER;
  await act(async () => server.emit('data:stale', { topic: 'account' }));
  await arriveAt(JOB);
  expect(server.inputsOf('POST /swipes')).toEqual([]);

  await restartApp('/', everyReply);
  await wait(500);
  expect(screen).toHavePathname('/seeker/discover');
});

test('a seeker goes straight to the job', async () => {
  await renderApp(APPLY, { as: SEEKER, replies: everyReply });
  await arriveAt(JOB);
});

test('an employer is told why they cannot apply', async () => {
  await renderApp(APPLY, { as: EMPLOYER, replies: everyReply });
  expect(await screen.findByText('You are signed in as a company')).toBeOnTheScreen();
});

test.each([
  ['forbidden', 'This job is no longer available'],
  ['offline', 'No connection'],
])('%s gives "%s"', async (code, text) => {
  await renderApp(APPLY, { replies: { 'GET /jobs/:id/public': () => Promise.reject(new ApiError(code)) } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an open Discover shows a new job by itself', async () => {
  const server = await renderApp('/seeker/discover', {
    as: SEEKER,
    replies: { 'GET /jobs/suggested': { items: [] } },
  });
  await screen.findByText('No new jobs in your area right now');
  server.replies['GET /jobs/suggested'] = { items: [card('Cook')] };
  await wait(10_000);
  expect(await screen.findByRole('heading', { name: 'Cook' })).toBeOnTheScreen();
});
