import { act, screen } from 'expo-router/testing-library';
import { pageOf, press, renderApp, restartApp, SEEKER, wait } from '@/components/testing/render-app';
import { card, detail } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';

const failWith = (code) => () => Promise.reject(new ApiError(code));
const ONLINE = {
  'GET /jobs/suggested': { items: ['Packer', 'Loader'].map(card) },
  'GET /jobs/:id/detail': detail,
  'GET /saved-jobs': pageOf(),
  'PUT /saved-jobs/:id': undefined,
  'DELETE /saved-jobs/:id': undefined,
  'POST /swipes': ({ body }) => body,
};
const OFFLINE = Object.fromEntries(Object.keys(ONLINE).map((name) => [name, failWith('offline')]));
const heading = (name) => screen.findByRole('heading', { name });

test('a job saved offline is listed after a restart, and the server is told later', async () => {
  const server = await renderApp('/seeker/discover', { as: SEEKER, replies: ONLINE });
  await heading('Packer');
  Object.assign(server.replies, OFFLINE);
  await press('Save');
  await heading('Loader');
  await wait(2000);

  await restartApp('/seeker/saved', OFFLINE);
  expect(await heading('Packer')).toBeOnTheScreen();
  server.calls = [];
  Object.assign(server.replies, ONLINE);
  await act(async () => server.emit('connect'));
  await wait(100);
  expect(server.inputsOf('PUT /saved-jobs/:id')).toEqual([{ id: 'Packer' }]);
  expect(server.inputsOf('POST /swipes')).toEqual([]);
});

test('Undo brings a saved card back', async () => {
  const server = await renderApp('/seeker/discover', { as: SEEKER, replies: ONLINE });
  await press('Save');
  await heading('Loader');
  await press('Undo');
  expect(await heading('Packer')).toBeOnTheScreen();
  expect(server.inputsOf('DELETE /saved-jobs/:id')).toEqual([{ id: 'Packer' }]);
});

test('a job that closed before it could be saved says so, and is not listed', async () => {
  const replies = { ...ONLINE, 'PUT /saved-jobs/:id': failWith('job_not_open') };
  await renderApp('/seeker/discover', { as: SEEKER, replies });
  await press('Save');
  expect(await screen.findByText('Packer: This job is no longer open.')).toBeOnTheScreen();
  await press('Saved jobs', 'link');
  expect(await heading('Nothing saved yet')).toBeOnTheScreen();
});

test('saved jobs say that they are paused or gone, and removing one puts no card into the deck', async () => {
  const saved = pageOf(
    { ...card('Sorter'), closed: true, paused: true },
    { ...card('Driver'), closed: true },
  );
  const server = await renderApp('/seeker/discover', {
    as: SEEKER,
    replies: { ...ONLINE, 'GET /saved-jobs': saved },
  });
  await heading('Packer');
  await press('Saved jobs', 'link');
  expect(await screen.findByLabelText('Sorter')).toHaveTextContent(/paused for now/);
  expect(screen.getByLabelText('Driver')).toHaveTextContent(/no longer open/);

  Object.assign(server.replies, OFFLINE);
  await press('Remove from saved: Sorter');
  await press('Remove from saved: Driver');
  await press('Discover jobs');
  expect(await heading('Packer')).toBeOnTheScreen();
});
