import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import Swiper from 'react-native-deck-swiper';
import {
  pageOf,
  press,
  renderApp,
  restartApp,
  SEEKER,
  storedText,
  wait,
} from '@/components/testing/render-app';
import { application, card, detail } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';
import { sendOutboxInBackground } from '@/lib/features/session/background';
import { loadCredentials } from '@/lib/features/session/credentials';

const TITLES = ['Packer', 'Loader', 'Sorter'];
const failWith = (code) => () => Promise.reject(new ApiError(code));
const accept = ({ body }) => body;
const appliedTo = (server) => server.inputsOf('POST /swipes').map(({ body }) => body.jobId);
const goTo = (path) => act(async () => router.navigate(path));

const open = (path, replies) =>
  renderApp(path, {
    as: SEEKER,
    replies: {
      'GET /jobs/suggested': { items: TITLES.map(card) },
      'GET /jobs/:id/detail': ({ id }) => ({
        ...detail({ id }),
        otherJobs: TITLES.filter((title) => title !== id).map(card),
      }),
      'POST /swipes': accept,
      ...replies,
    },
  });

async function applyOffline(count) {
  const server = await open('/seeker/discover', { 'POST /swipes': failWith('offline') });
  for (let done = 0; done < count; done++) {
    await press('Apply');
    await wait(1000);
  }
  return server;
}

describe('two tries 350 ms apart apply to one job', () => {
  const pressApply = () => press('Apply');
  const flick = () => act(async () => screen.UNSAFE_getAllByType(Swiper)[0].props.onSwipedRight());

  test.each([
    ["on the deck's button", [], pressApply, ['Packer', 'Loader']],
    ['by flicking cards', [], flick, ['Packer', 'Loader']],
    ["in a job's details over the deck", ['Packer'], pressApply, ['Packer', 'Loader']],
    ["in a job's details over another's", ['Packer', 'Sorter'], pressApply, ['Sorter', 'Packer']],
  ])('%s', async (_, opened, apply, [first, next]) => {
    const server = await open('/seeker/discover');
    await screen.findByRole('heading', { name: 'Packer' });
    for (const title of opened) await act(async () => router.push(`/seeker/job/${title}`));
    await wait(1000);

    await apply();
    await wait(350);
    await apply();
    await wait(100);
    await apply();
    await wait(1000);
    expect(appliedTo(server)).toEqual([first]);

    await apply();
    await wait(1000);
    expect(appliedTo(server)).toEqual([first, next]);
  });
});

test('applications that are refused stay, each marked as not sent, until they are dismissed', async () => {
  const server = await applyOffline(3);
  server.replies['POST /swipes'] = (input) =>
    input.body.jobId === 'Loader' ? accept(input) : failWith('job_not_open')();
  await act(async () => server.emit('connect'));
  expect(await screen.findByText('Sorter: This job is no longer open.')).toBeOnTheScreen();
  expect(screen.getByText('Packer: This job is no longer open.')).toBeOnTheScreen();

  await restartApp('/seeker/applications');
  expect(await screen.findAllByText('Not sent')).toHaveLength(2);
  await press('Discard: Packer');
  await restartApp('/seeker/applications');
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sorter' })).toBeOnTheScreen();
  expect(appliedTo(server)).toEqual([]);
});

test.each([
  ['still queued', failWith('offline')],
  ['delivered', accept],
])('"More jobs that fit you" leaves out a job whose swipe is %s', async (_, reply) => {
  await open('/seeker/discover', { 'POST /swipes': reply });
  await press('Skip');
  await wait(1000);
  await goTo('/seeker/job/Loader');
  expect(await screen.findByRole('link', { name: /^Sorter/ })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /^Packer/ })).toBeNull();
});

test.each(['/seeker/discover', '/seeker/settings'])(
  "a deleted employer's jobs leave the device, which restarts on %s",
  async (path) => {
    const server = await open('/seeker/discover', { 'GET /applications': pageOf(application) });
    await screen.findByRole('heading', { name: 'Packer' });
    expect(await storedText()).toContain('You load lorries');

    await restartApp(path, {
      'GET /jobs/suggested': { items: [] },
      'GET /jobs/:id/detail': failWith('forbidden'),
      'GET /applications': pageOf({ ...application, companyName: 'Deleted user', jobViewable: false }),
    });
    await act(async () => server.emit('connect'));
    expect(await storedText()).not.toMatch(/You load lorries|Auenlager/);
  },
);

test('the outbox is sent without a screen, and its cards do not come back offline', async () => {
  const server = await applyOffline(2);
  screen.unmount();
  Object.assign(server, { calls: [], replies: { 'POST /swipes': accept } });
  await sendOutboxInBackground(await loadCredentials());
  expect(appliedTo(server)).toEqual(['Packer', 'Loader']);

  await restartApp('/seeker/discover', {
    'GET /me': failWith('offline'),
    'GET /jobs/suggested': failWith('offline'),
  });
  expect(await screen.findByRole('heading', { name: 'Sorter' })).toBeOnTheScreen();
  expect(appliedTo(server)).toEqual([]);
});
