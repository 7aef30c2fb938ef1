import { screen } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';
import {
  describeJob,
  jobs,
  MY_JOBS,
  NEW,
  open,
  patches,
  post,
} from '@/components/employer/job-editor/testing/editor';
import { arriveAt, EMPLOYER, press } from '@/components/testing/render-app';
import { JOB } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';

test('a job is shared only once the employer has made it public', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(MY_JOBS);
  await press(`Poster: ${JOB.title}`);
  expect(openUrl).not.toHaveBeenCalled();
  await press('Switch on the public page');
  expect(patches()).toEqual([{ id: 'job', body: { isPublic: true } }]);

  await press('Send the link');
  expect(JSON.stringify(share.mock.lastCall)).toMatch(/https?:\/\/[^/]+\/j\/job"/);
  await press(/A4 with a QR code/);
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/j\/job\/poster$/));
});

test('a job that was taken down can only be deleted', async () => {
  Object.assign(jobs[0], { status: 'closed', takenDown: true });
  await open(MY_JOBS);
  await screen.findByText(/This job was taken down/);
  expect(screen.getAllByLabelText(/: Warehouse worker/)).toHaveLength(1);
  await press(`More: ${JOB.title}`);
  expect(screen.queryAllByRole('button', { name: /Edit|Duplicate|Delete/ })).toHaveLength(1);
});

test('a job goes to each chosen branch once, even if the connection fails halfway', async () => {
  const branches = ['East', 'North', 'South'].map((name, lng) => ({
    id: name,
    name,
    address: `${name} Street 1`,
    lat: 51,
    lng,
  }));
  const posting = jest
    .fn(post)
    .mockImplementationOnce(post)
    .mockImplementationOnce((input) => post(input) && Promise.reject(new ApiError('offline')));
  await open(NEW, {
    'GET /me': { ...EMPLOYER, company: { ...EMPLOYER.company, branches } },
    'POST /jobs': posting,
  });
  await describeJob('Waiter');
  await press('All branches');
  await press('Save 3 jobs');
  await screen.findAllByText(/needs a connection/);
  await press('Save 3 jobs');
  await arriveAt(MY_JOBS);
  expect(jobs.slice(1)).toMatchObject(
    branches.map(({ name, address, lng }) => ({ branch: name, address, lng })),
  );
});
