import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  arriveAt,
  EMPLOYER,
  pageOf,
  press,
  renderApp,
  restartApp,
  storedText,
} from '@/components/testing/render-app';
import { APPLICANT, JOB } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ base64: 'AQID' }), release: () => {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: () => {} };
  return { SaveFormat: { PNG: 'png' }, ImageManipulator: { manipulate: () => context } };
});

const PHOTO = { uri: 'file:///photo.heic', width: 6048, height: 8064, fileSize: 9_000_000 };

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

test('onboarding saves the company, then a big photo shrunk to a logo', async () => {
  const server = await renderApp('/employer/onboarding', {
    as: { ...EMPLOYER, company: null },
    replies: {
      'PUT /me/company': EMPLOYER.company,
      'PUT /me/company/logo': EMPLOYER.company,
      'GET /jobs': pageOf(),
    },
  });
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [PHOTO] });
  await type('Company name', 'Auenlager GmbH');
  await type('Address', '04109 Leipzig');
  await press('Choose logo');
  await press('Continue');

  await arriveAt('/employer/jobs');
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 384 });
  expect([...new Uint8Array(server.inputsOf('PUT /me/company/logo')[0].body)]).toEqual([1, 2, 3]);
});

test('onboarding keeps what was typed over a restart, and no longer once it is saved', async () => {
  await renderApp('/employer/onboarding', { as: { ...EMPLOYER, company: null } });
  await type('Company name', 'Auenlager GmbH');
  await type('Address', '04109 Leipzig');
  const server = await restartApp('/employer/onboarding', {
    'PUT /me/company': EMPLOYER.company,
    'GET /jobs': pageOf(),
  });
  await screen.findByDisplayValue('Auenlager GmbH');
  await press('Continue');

  await arriveAt('/employer/jobs');
  expect(server.inputsOf('PUT /me/company')).toMatchObject([{ body: { address: '04109 Leipzig' } }]);
  expect(await storedText()).not.toContain('form-draft');
});

test("signing out erases the company's unsaved text", async () => {
  await renderApp('/employer/company', { as: EMPLOYER });
  await type('Company name', 'Geheimlager');
  await restartApp('/employer/settings');
  expect(await storedText()).toContain('Geheimlager');
  await press('Sign out');
  await press('Sign out');
  await arriveAt('/welcome');
  expect(await storedText()).not.toContain('Geheimlager');
});

test('the company profile explains a refused picker and a huge file, and keeps a logo that failed to upload', async () => {
  const offline = () => Promise.reject(new ApiError('offline'));
  await renderApp('/employer/company', {
    as: EMPLOYER,
    replies: { 'PUT /me/company': EMPLOYER.company, 'PUT /me/company/logo': offline },
  });
  launchImageLibraryAsync
    .mockRejectedValueOnce(new Error('Access denied'))
    .mockResolvedValueOnce({ assets: [{ ...PHOTO, fileSize: 80_000_000 }] })
    .mockResolvedValueOnce({ assets: [PHOTO] });

  await press('Choose logo');
  await screen.findByText(/We cannot open this file/);
  await press('Choose logo');
  await screen.findByText('This picture is too large. Use one of up to 30 MB.');
  await press('Choose logo');
  await press('Save');
  await screen.findByText(/Your company is saved, but the logo is not/);
  expect(screen.getByRole('button', { name: 'Remove logo' })).toBeTruthy();
});

test.each([
  ['granted', { granted: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('a copy of a job is posted with notifications %s', async (_, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const server = await renderApp('/employer/job/new?copyOf=job', {
    as: EMPLOYER,
    replies: {
      'GET /jobs/:id': JOB,
      'GET /jobs': pageOf(JOB),
      'POST /jobs': ({ body }) => ({ ...JOB, ...body }),
    },
  });
  await type('Location', '06108 Halle');
  await press('Save');

  await arriveAt('/employer/jobs');
  expect(server.inputsOf('POST /jobs')).toMatchObject([
    { body: { title: JOB.title, address: '06108 Halle', clientId: expect.any(String) } },
  ]);
  expect(server.inputsOf('PATCH /jobs/:id')).toEqual([]);
});

test.each(['/employer/applicants', '/employer/job/job/applicants'])(
  'Accept on %s opens the chat, for a job beyond the first page',
  async (path) => {
    const quiet = { ...JOB, id: 'quiet', waitingApplicants: 0, newApplicants: 0 };
    const server = await renderApp(path, {
      as: EMPLOYER,
      replies: {
        'GET /jobs': { items: [quiet], nextCursor: 'more' },
        'GET /me/waiting-jobs': { items: [JOB], newApplicants: 1 },
        'GET /jobs/:id': JOB,
        'GET /jobs/:id/applicants': ({ id }) => (id === JOB.id ? pageOf(APPLICANT) : pageOf()),
        'POST /applications/:id/accept': { ...APPLICANT, status: 'matched', conversationId: 'chat' },
      },
    });
    await screen.findByText('1 of 2 required');
    await press('Accept Mira');

    await arriveAt('/chat/chat');
    expect(server.inputsOf('POST /applications/:id/accept')).toEqual([{ id: 'application' }]);
  },
);

test('the tabs have totals, a moved job gives a range, and an ended match is no match', async () => {
  const ended = { ...APPLICANT, status: 'matched', matchEnded: true, interviewCancelled: true };
  const moved = { ...APPLICANT, distanceKm: 100, distanceMarginKm: 3 };
  await renderApp('/employer/job/job/applicants', {
    as: EMPLOYER,
    replies: {
      'GET /jobs/:id': JOB,
      'GET /jobs/:id/applicants/totals': { matched: 1, declined: 70 },
      'GET /jobs/:id/applicants': ({ query }) => pageOf(query.status === 'pending' ? moved : ended),
    },
  });
  await screen.findByText(/97–103 km/);
  await screen.findByRole('tab', { name: 'Declined 70' });
  await press('Accepted 1', 'tab');
  await screen.findByText('Match ended');
  expect(screen.getByText('Interview cancelled')).toBeOnTheScreen();
});
