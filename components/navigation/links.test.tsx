import { addEventListener, getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import {
  arriveAt,
  EMPLOYER,
  press,
  renderApp,
  SEEKER,
  signInAs,
  wait,
} from '@/components/testing/render-app';
import { CHAT, everyReply } from '@/components/testing/samples';

const SITE = 'https://kannwas.example';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

/** Starts the app as the system does, with or without a link. */
function launch(as, url = 'kannwas:///') {
  getLinkingURL.mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp(null, { as, replies: everyReply });
}

const tapOn = (data) => ({ notification: { request: { content: { data } } } });

describe('a link', () => {
  test.each([
    ['/j/Loader?utm_source=poster', SEEKER, '/seeker/job/Loader'],
    ['/j/Loader', EMPLOYER, '/employer/jobs'],
    [`/chat/${CHAT}`, SEEKER, `/chat/${CHAT}`],
    ['/employer/job/job/applicants', EMPLOYER, '/employer/job/job/applicants'],
  ])('to %s starts the app on the right screen (%#)', async (path, as, screenPath) => {
    await launch(as, SITE + path);
    await arriveAt(screenPath);
  });

  test.each([
    ['/j/Loader', '/seeker/job/Loader'],
    [`/chat/${CHAT}`, `/chat/${CHAT}`],
  ])('to %s is kept through the sign-in', async (path, screenPath) => {
    await launch(undefined, SITE + path);
    await signInAs(SEEKER);
    await arriveAt(screenPath);
  });

  test('to a job reaches the running app', async () => {
    await launch(SEEKER);
    await arriveAt('/seeker/discover');
    await act(() => addEventListener.mock.lastCall[1]({ url: `${SITE}/j/Loader` }));
    await arriveAt('/seeker/job/Loader');
  });
});

describe('a tap on a notification', () => {
  test.each([
    ['starts the app on its chat', SEEKER.id, `/chat/${CHAT}`],
    ['for another account starts the app at home', 'another', '/seeker/discover'],
  ])('%s', async (_what, userId, screenPath) => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ userId, path: `/chat/${CHAT}` }));
    await launch(SEEKER);
    await wait(1000);
    await arriveAt(screenPath);
  });

  test('reaches the running app', async () => {
    await launch(SEEKER);
    await arriveAt('/seeker/discover');
    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => onTap(tapOn({ userId: SEEKER.id, path: '/seeker/applications' })));
    await arriveAt('/seeker/applications');
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test("leads from a mail's chat to the list, and only then out of the app", async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await launch(SEEKER, `${SITE}/chat/${CHAT}`);
      await screen.findByText('Robin');
      await pressBack();
      await arriveAt('/seeker/chats');
      expect(exitApp).not.toHaveBeenCalled();
      await pressBack();
      expect(exitApp).toHaveBeenCalled();
    });

    test('asks before typed text is lost, and closes that question', async () => {
      await launch(EMPLOYER);
      await arriveAt('/employer/jobs');
      await act(async () => router.push('/employer/company'));
      const name = await screen.findByLabelText('Company name');
      await act(async () => fireEvent.changeText(name, 'Auenlager AG'));

      await pressBack();
      await screen.findByRole('button', { name: 'Discard' });
      await act(async () => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose'));
      await wait(1000);
      expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
      expect(screen.getByDisplayValue('Auenlager AG')).toBeOnTheScreen();

      await pressBack();
      await press('Discard');
      await arriveAt('/employer/jobs');
    });
  });
}
