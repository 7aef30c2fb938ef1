import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { readdirSync } from 'node:fs';
import { layOutChat } from '@/components/testing/lay-out-chat';
import { EMPLOYER, renderApp, SEEKER } from '@/components/testing/render-app';
import { everyReply, greeting, JOB } from '@/components/testing/samples';

jest.useFakeTimers();
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));

/** By its file in app/: who opens the route, and a text that it shows once it has loaded. */
const ROUTES = {
  index: [undefined, /looking for work/],
  '+not-found': [undefined, /page/],
  unsubscribe: [undefined, 'Turn off e-mails'],
  'mail/unsubscribe': [undefined, 'Turn off e-mails'],
  'apply/[id]': [EMPLOYER, 'You are signed in as a company'],
  'legal/[page]': [undefined, 'post@example.org'],
  '(auth)/welcome': [undefined, /looking for work/],
  '(auth)/sign-in': [undefined, 'Send code'],
  '(signed-in)/account/blocks': [SEEKER, 'Unblock'],
  '(signed-in)/account/invitations': [EMPLOYER, 'Invitations'],
  '(signed-in)/account/team': [EMPLOYER, 'Team'],
  '(signed-in)/account/passkeys': [EMPLOYER, 'Pixel 9'],
  '(signed-in)/chat/[id]': [SEEKER, greeting.body],
  'seeker/onboarding': [{ ...SEEKER, profile: null }, SEEKER.email],
  'seeker/list': [SEEKER, 'Loader'],
  'seeker/saved': [SEEKER, 'Nothing saved yet'],
  'seeker/profile': [SEEKER, 'Order picking'],
  'seeker/job/[id]': [SEEKER, /You load lorries/],
  'seeker/(tabs)/discover': [SEEKER, 'Loader'],
  'seeker/(tabs)/applications': [SEEKER, 'Pending'],
  'seeker/(tabs)/chats': [SEEKER, greeting.body],
  'seeker/(tabs)/settings': [SEEKER, SEEKER.email],
  'employer/onboarding': [{ ...EMPLOYER, company: null }, 'Company name'],
  'employer/company': [EMPLOYER, 'Company name'],
  'employer/job/new': [EMPLOYER, 'Save'],
  'employer/job/upload': [EMPLOYER, 'Upload jobs'],
  'employer/job/[id]/edit': [EMPLOYER, JOB.title],
  'employer/job/[id]/applicants': [EMPLOYER, 'Mira'],
  'employer/(tabs)/jobs': [EMPLOYER, JOB.title],
  'employer/(tabs)/applicants': [EMPLOYER, 'Mira'],
  'employer/(tabs)/chats': [EMPLOYER, greeting.body],
  'employer/(tabs)/settings': [EMPLOYER, EMPLOYER.email],
};

const pathOf = (route) =>
  `/${route
    .replace(/\(.+?\)\/|^index$|\+/g, '')
    .replace('[id]', 'job')
    .replace('[page]', 'imprint')}`;

test('every route is listed here', () => {
  const files = readdirSync('app', { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(
    Object.keys(ROUTES)
      .map((route) => `${route}.tsx`)
      .sort(),
  ).toEqual(files.sort());
});

describe.each(['granted', 'denied'])('with every permission %s', (status) => {
  beforeEach(() => {
    const permission = { status, granted: status === 'granted', canAskAgain: false };
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    speech.getPermissionsAsync.mockResolvedValue(permission);
  });

  test.each(Object.entries(ROUTES))('%s renders without a warning', async (route, [as, text]) => {
    const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    await renderApp(pathOf(route), { as, replies: everyReply });
    if (route.endsWith('chat/[id]')) await layOutChat();
    await screen.findAllByText(text);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]);
  });
});
