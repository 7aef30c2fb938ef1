import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView from 'react-native-maps';
import { pageOf, renderApp, SEEKER } from '@/components/testing/render-app';
import { application, card, detail } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';
import { notifier } from '@/lib/device/notifications';

const open = (path, titles, replies = {}) =>
  renderApp(path, {
    as: SEEKER,
    replies: {
      'GET /jobs/suggested': { items: titles.map(card) },
      'GET /jobs/:id/detail': detail,
      'POST /swipes': ({ body }) => body,
      ...replies,
    },
  });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const swipesOf = (server) =>
  server.inputsOf('POST /swipes').map(({ body }) => `${body.jobId} ${body.direction}`);

test.each(['granted', 'denied'])(
  'Apply sends one swipe and shows the next job, with notifications %s',
  async (answer) => {
    const permission = jest.spyOn(notifier, 'permission').mockResolvedValue('undetermined');
    const ask = jest.spyOn(notifier, 'requestPermission').mockClear();
    ask.mockImplementation(async () => void permission.mockResolvedValue(answer));
    const server = await open('/seeker/discover', ['Packer', 'Loader']);
    expect(await screen.findByText('Usually replies within a day')).toBeOnTheScreen();

    await press('Apply');
    await press('Apply');
    expect(await screen.findByRole('heading', { name: 'Loader' })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(swipesOf(server)).toEqual(['Packer right']);
    expect(ask).toHaveBeenCalledTimes(1);
  },
);

test('a swipe that the device cannot store brings its card back', async () => {
  const server = await open('/seeker/discover', ['Packer', 'Loader']);
  const store = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.includes('outbox') ? Promise.reject(new Error('full')) : store(key, value),
  );
  await press('Skip');
  expect(await screen.findByText(/could not save that/)).toBeOnTheScreen();

  AsyncStorage.setItem.mockImplementation(store);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('Skip');
  await waitFor(() => expect(swipesOf(server)).toEqual(['Packer left']));
});

test("a tap opens the job, with the phone's map only where it needs no key", async () => {
  const server = await open('/seeker/discover', ['Packer']);
  await screen.findByRole('heading', { name: 'Packer' });
  await act(async () => fireGestureHandler(getByGestureTestId('card-tap')));

  expect(await screen.findByText('You load lorries with the team.')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await press('Skip');
  await waitFor(() => expect(swipesOf(server)).toEqual(['Packer left']));
  await waitFor(() => expect(screen).toHavePathname('/seeker/discover'));
});

test('a deck that did not load does not look empty', async () => {
  const server = await open('/seeker/discover', [], {
    'GET /jobs/suggested': () => Promise.reject(new ApiError('internal')),
  });
  expect(await screen.findByText('This did not load')).toBeOnTheScreen();

  server.replies['GET /jobs/suggested'] = { items: [] };
  await press('Retry');
  expect(await screen.findByText('No new jobs in your area right now')).toBeOnTheScreen();
});

test('an empty deck loads again when its tab is opened', async () => {
  const server = await open('/seeker/discover', []);
  await screen.findByText('No new jobs in your area right now');

  server.replies['GET /jobs/suggested'] = { items: [card('Packer')] };
  fireEvent.press(screen.getByRole('tab', { name: 'Applications' }));
  fireEvent.press(await screen.findByRole('link', { name: 'Discover jobs' }));
  expect(await screen.findByRole('heading', { name: 'Packer' })).toBeOnTheScreen();
});

test('an application is withdrawn after a question', async () => {
  const server = await open('/seeker/applications', [], {
    'GET /applications': pageOf(application),
    'POST /applications/:id/withdraw': () => {
      const withdrawn = { ...application, status: 'withdrawn' };
      server.replies['GET /applications'] = pageOf(withdrawn);
      return withdrawn;
    },
  });
  await press('Withdraw: Packer');
  expect(server.inputsOf('POST /applications/:id/withdraw')).toEqual([]);
  fireEvent.press(await screen.findByLabelText('Withdraw'));
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a match is celebrated', async () => {
  const server = await open('/seeker/discover', ['Loader'], { 'GET /applications': pageOf(application) });
  await screen.findByRole('heading', { name: 'Loader' });

  const matched = { ...application, status: 'matched', conversationId: 'chat' };
  server.replies['GET /applications'] = pageOf(matched);
  await act(async () => server.emit('application:update', matched));
  expect(await screen.findByText('It’s a match!')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText('It’s a match!')).toBeNull();
});
