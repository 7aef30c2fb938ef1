import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fakeServer } from '@/components/testing/fake-server';
import { arriveAt, press, wait } from '@/components/testing/render-app';
import { JOB } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';
import { jobEditor } from '@/lib/translations/screens/job-editor';
import { FIELD_ORDER } from './job-form';
import {
  describeJob,
  EDIT,
  jobs,
  LIVE,
  MY_JOBS,
  NEW,
  open,
  patches,
  post,
  restart,
  save,
  stored,
  TEXT,
  type,
} from './testing/editor';

describe('fields', () => {
  test('each has a control', async () => {
    await open(NEW);
    for (const name of FIELD_ORDER) await screen.findAllByText(new RegExp(`^${jobEditor.en.field[name]}`));
    expect(screen.getByRole('button', { name: 'Save' })).toBeTruthy();
  });

  test('an edit sends what changed, and nothing that a newer server added', async () => {
    jobs[0].fromTomorrow = true;
    await open(EDIT);
    await type('Pay', '€17');
    await save();
    expect(patches()).toEqual([{ id: 'job', body: { payText: '€17' } }]);
  });

  test('a duplicate leaves out the reference, and what a newer server added', async () => {
    Object.assign(jobs[0], { reference: 'R-1', fromTomorrow: true });
    await open(`${NEW}?copyOf=job`);
    await save();
    expect(jobs[1]).toMatchObject({ ...LIVE, id: jobs[1].id, reference: null });
    expect(jobs[1]).not.toHaveProperty('fromTomorrow');
  });

  test.each([
    ['too_many_same_jobs', /already have 5 open jobs with this title/],
    ['too_many_open_jobs', /as many open jobs as it may have/],
  ])('%s is explained, and nothing typed is lost', async (code, text) => {
    await open(NEW, { 'POST /jobs': () => Promise.reject(new ApiError(code)) });
    await describeJob('Forklift driver');
    await press('Save');
    await screen.findByText(text);
    expect(screen.getByDisplayValue(TEXT)).toBeTruthy();
  });
});

describe('ticks', () => {
  test('a quick Save does not miss them', async () => {
    await open(NEW);
    await describeJob('Waiter');
    await wait(2000);
    await type('Title', 'Forklift driver');
    await save();
    expect(jobs[1]).toMatchObject({
      area: 'logistics',
      requiredSkills: expect.arrayContaining(['forklift']),
    });
  });

  test('they follow the text until the employer chooses, also after a restart', async () => {
    await open(NEW);
    await describeJob('Waiter');
    await screen.findByRole('radio', { name: /Hospitality/, checked: true });
    await type('Title', 'Forklift driver');
    await press('Remove Forklift');
    await press('Manufacturing', 'radio');

    await restart(NEW);
    await press('Resume');
    await type('Description', 'Driving a forklift would be a plus.');
    await wait(2000);
    await type('Required skills', 'Excel');
    await save();
    expect(jobs[1]).toMatchObject({
      area: 'manufacturing',
      requiredSkills: expect.arrayContaining(['excel']),
    });
    expect([...jobs[1].requiredSkills, ...jobs[1].niceSkills]).not.toContain('forklift');
  });

  test("they leave a stored job's area and skills alone", async () => {
    await open(EDIT);
    await type('Title', 'Waiter');
    await wait(2000);
    await save();
    expect(patches()).toEqual([{ id: 'job', body: { title: 'Waiter' } }]);
  });

  test('one tap requires only the will to learn, and another takes it back', async () => {
    await open(EDIT);
    await press('No experience needed', 'checkbox');
    await press('No experience needed', 'checkbox');
    await screen.findByRole('button', { name: 'Remove Forklift' });
    await press('No experience needed', 'checkbox');
    await save();
    expect(patches()).toEqual([{ id: 'job', body: { requiredSkills: ['willing-to-learn'] } }]);
  });

  test('five required skills get a warning, and four none', async () => {
    jobs[0].requiredSkills = ['forklift', 'packing', 'english', 'german', 'excel'];
    await open(EDIT);
    await screen.findByText(/5 required skills hide the job/);
    await press('Remove Excel');
    expect(screen.queryByText(/hide the job/)).toBeNull();
  });
});

describe('a skill typed without Enter', () => {
  test('is taken, and moves over from the other list', async () => {
    await open(EDIT);
    await type('Required skills', 'Excel');
    await type('Nice-to-have skills', 'forklift');
    await save();
    expect(jobs[0]).toMatchObject({ requiredSkills: ['order-picking', 'excel'], niceSkills: ['forklift'] });
  });

  test.each([
    ['xyzzy', 2, /“xyzzy” is not added yet/],
    ['Excel', 15, /Not added: Excel. You have already chosen 15 skills/],
  ])('%s beside %i others stops the Save and says why', async (typed, count, message) => {
    jobs[0].requiredSkills = Array.from({ length: count }, (_, index) => `skill-${index}`);
    await open(EDIT);
    await type('Required skills', typed);
    await press('Save');
    await screen.findByText(message);
    expect(screen.getByDisplayValue(typed)).toBeTruthy();
    expect(patches()).toEqual([]);
  });
});

describe('unfinished jobs', () => {
  test('two new jobs, a copy and an edit outlive restarts side by side', async () => {
    await open(NEW);
    await describeJob('Waiter');
    await restart(NEW);
    await press('Start another');
    await describeJob('Welder');
    await restart(`${NEW}?copyOf=job`);
    await type('Location', '06108 Halle');
    await restart(EDIT);
    await type('Pay', '€17');

    await restart(MY_JOBS);
    for (const label of [
      'Unfinished: Waiter',
      'Unfinished: Welder',
      /^Unfinished copy/,
      /^Unfinished changes/,
    ])
      await screen.findByLabelText(label);
    await press('Discard: Welder');
    await act(async () => fireEvent.press(screen.getByLabelText('Discard')));
    await press('Resume: Waiter', 'link');
    await save();

    await restart(`${NEW}?copyOf=job`);
    await press('Resume');
    await save();
    expect(jobs).toMatchObject([LIVE, { title: 'Waiter' }, { title: JOB.title, address: '06108 Halle' }]);
    const left = await screen.findAllByLabelText(/^Unfinished/);
    expect(left.map(({ props }) => props['aria-label'])).toEqual([`Unfinished changes: ${JOB.title}`]);
  });

  test('a resumed edit keeps what another device changed meanwhile', async () => {
    Object.assign(jobs[0], { address: 'Dresden', lat: 51.05, lng: 13.74 });
    await open(EDIT);
    await type('Location', '06108 Halle');
    await press('Remove Forklift');
    Object.assign(jobs[0], { title: 'Packer', status: 'draft' });

    await restart(EDIT);
    await press('Resume');
    await act(async () => fakeServer.emit('data:stale', { topic: 'jobs' }));
    await screen.findByDisplayValue('Packer');
    await save();
    expect(patches()).toEqual([
      { id: 'job', body: { branch: null, address: '06108 Halle', requiredSkills: ['order-picking'] } },
    ]);
  });

  test('an edit that is undone or discarded leaves nothing behind', async () => {
    await open(EDIT);
    await type('Pay', '€17');
    await restart(EDIT);
    await press('Discard');
    expect(screen.queryByDisplayValue('€17')).toBeNull();
    await type('Title', 'Packer');
    await type('Title', JOB.title);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('job-draft'))).toEqual([]);
  });

  test('the single draft of version 1 is resumed with its skills and its clientId', async () => {
    const job = {
      clientId: 'old',
      title: 'Waiter',
      description: TEXT,
      jobType: 'flexible',
      requiredSkills: ['excel'],
      niceSkills: [],
      address: null,
      status: 'open',
    };
    await AsyncStorage.setItem(
      'account:employer:job-draft',
      JSON.stringify({ state: { job, loaded: true }, version: 1 }),
    );
    await open(MY_JOBS);
    await press('Resume: Waiter', 'link');
    await save();
    expect(stored('old')).toMatchObject({
      title: 'Waiter',
      jobType: 'flexible',
      requiredSkills: ['excel'],
      area: 'hospitality',
    });
    await wait(2000);
    expect(screen.queryByLabelText(/^Unfinished/)).toBeNull();
  });
});

describe('after a Save whose answer was lost', () => {
  beforeEach(async () => {
    await open(NEW, { 'POST /jobs': (input) => post(input) && Promise.reject(new ApiError('timeout')) });
    await describeJob('Waiter');
    await press('Save');
    await waitFor(() => expect(jobs).toHaveLength(2));
  });

  async function resumeAsWelder() {
    await restart(NEW);
    await press('Resume');
    await type('Title', 'Welder');
    await press('Save');
  }

  test('a rewritten draft becomes a second job, and the first stays', async () => {
    await resumeAsWelder();
    await screen.findByText('“Waiter” is already saved');
    await press('Add a second job');
    await arriveAt(MY_JOBS);
    expect(jobs.map(({ title }) => title)).toEqual([JOB.title, 'Waiter', 'Welder']);
    expect(patches()).toEqual([]);
  });

  test('it is posted without a question if the first was deleted', async () => {
    jobs.pop();
    await resumeAsWelder();
    await arriveAt(MY_JOBS);
    expect(jobs.map(({ title }) => title)).toEqual([JOB.title, 'Welder']);
  });

  test('My Jobs shows the job, and not as unfinished', async () => {
    await restart(MY_JOBS);
    await screen.findByLabelText('Edit: Waiter');
    await wait(2000);
    expect(screen.queryByLabelText(/^Unfinished/)).toBeNull();
  });
});

describe('pausing', () => {
  test('My Jobs pauses a job and lets it go on', async () => {
    await open(MY_JOBS);
    await press(`Pause: ${JOB.title}`);
    await screen.findByText('Paused');
    await press(`Unpause: ${JOB.title}`);
    expect(patches().map(({ body }) => body)).toEqual([{ status: 'draft' }, { status: 'open' }]);
  });

  test.each([
    [MY_JOBS, () => press(`Close: ${JOB.title}`)],
    [EDIT, () => press('Closed', 'radio').then(() => press('Save'))],
  ])('closing on %s says that applications end for good, and offers to pause', async (path, close) => {
    await open(path);
    await close();
    await screen.findByText(/Pending applications end for good, even if you reopen/);
    await press('Pause instead');
    await screen.findByText('Paused. The applications stand.');
    expect(patches()).toEqual([{ id: 'job', body: { status: 'draft' } }]);
  });
});
