import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { layOutChat } from '@/components/testing/lay-out-chat';
import { renderApp, wait } from '@/components/testing/render-app';
import { everyReply } from '@/components/testing/samples';
// The localStorage of four browsers that had used release 1.0.0 (commit 404b4b6).
import devices from '@/dev/fixtures/release-1-devices.json';
import { ApiError } from '@/lib/api/api-error';

const OFFLINE = Object.fromEntries(
  [...Object.keys(everyReply), 'GET /me', 'GET /me/badges', 'PATCH /me', 'POST /swipes', 'message:send'].map(
    (name) => [name, () => Promise.reject(new ApiError('offline'))],
  ),
);

const queued = Object.entries(devices.seeker)
  .filter(([key]) => key.includes(':outbox:'))
  .map(([, json]) => JSON.parse(json))
  .sort((a, b) => a.queuedAt - b.queuedAt);

const goTo = (path) => act(async () => router.navigate(path));
const expectText = async (text) => expect(await screen.findAllByText(text)).not.toEqual([]);

async function startOffline({ token, ...stored }) {
  await AsyncStorage.multiSet(Object.entries({ ...stored, 'token-stored': 'yes' }));
  if (token) await SecureStore.setItemAsync('token', token);
  return renderApp('/', { replies: OFFLINE });
}

describe('after the update from 1.0, without a network', () => {
  test('a seeker has their deck, applications, chat, unsent message and draft', async () => {
    await startOffline(devices.seeker);
    expect(await screen.findByRole('heading', { name: 'Sorter' })).toBeOnTheScreen();

    await goTo('/seeker/applications');
    for (const text of ['Packer', 'Queued', 'Warehouse worker', 'Matched']) await expectText(text);

    await goTo(`/chat/${queued.at(-1).conversationId}`);
    await layOutChat();
    for (const text of ['Can you start in May?', 'May suits me']) await expectText(text);
    expect(await screen.findByDisplayValue('And about the shifts')).toBeOnTheScreen();
  });

  test('the queue goes out in order once there is one, from the same installation', async () => {
    const server = await startOffline(devices.seeker);
    await wait(100);
    server.calls = [];
    Object.assign(server.replies, { 'POST /swipes': ({ body }) => body, 'message:send': {} });
    await act(async () => server.emit('connect'));
    await wait(100);

    expect(queued.map(({ kind }) => kind)).toEqual(['swipe', 'swipe', 'message']);
    const sent = server.calls.flatMap(({ input }) => input?.body?.clientId ?? input?.clientId ?? []);
    expect(sent).toEqual(queued.map(({ clientId }) => clientId));
    const { installationId } = JSON.parse(devices.seeker.preferences).state;
    expect(server.inputsOf('PUT /push-tokens')).toMatchObject([{ body: { token: installationId } }]);
  });

  test('an employer has their jobs, chats and unfinished job', async () => {
    await startOffline(devices.employer);
    for (const text of ['Warehouse worker', 'Night porter']) await expectText(text);
    await goTo('/employer/chats');
    await expectText(/Can you start in May/);
  });

  test('onboarding goes on where it was left', async () => {
    await startOffline(devices.newcomer);
    for (const text of ['Anna', 'Stapler fahren', /Forklift/]) await expectText(text);
    expect(screen.getByDisplayValue('und kassieren')).toBeOnTheScreen();
  });

  test('the chosen language holds', async () => {
    await startOffline(devices.visitor);
    await expectText(/Ich suche Arbeit/);
  });
});
