import { screen, within } from 'expo-router/testing-library';
import { pageOf, renderApp, SEEKER } from '@/components/testing/render-app';
import { application } from '@/components/testing/samples';
import { stageOf, STAGES } from '@/domain/application-stage';

const ended = { status: 'matched', matchEnded: true };
const CARDS = [
  [{}, 'Pending', 'Not seen yet'],
  [{ jobPaused: true }, 'Pending', 'The job is paused for now. Your application stands.'],
  [{ status: 'matched' }, 'Matched', 'The employer would like to get to know you'],
  [{ status: 'matched', interviewAt: '2035-03-24T12:00:00Z' }, 'Matched', /^Interview: Sat 24 Mar/],
  [{ status: 'matched', hired: true }, 'Hired', 'You got the job. Congratulations!'],
  [ended, 'Match ended', 'This match has ended'],
  [{ ...ended, interviewCancelled: true }, 'Match ended', 'The agreed interview will not take place'],
  [{ status: 'declined' }, 'Declined', 'It did not work out this time'],
  [{ status: 'closed' }, 'Closed', 'Your application ended when the job was closed'],
  [{ status: 'withdrawn' }, 'Withdrawn', 'The employer no longer sees this application'],
];

test('My Applications says where an application stands in every stage', async () => {
  const items = CARDS.map(([facts], id) => ({
    ...application,
    ...facts,
    id,
    jobId: id,
    jobTitle: `Job ${id}`,
  }));
  expect(items.map(stageOf)).toEqual(Object.keys(STAGES));
  await renderApp('/seeker/applications', { as: SEEKER, replies: { 'GET /applications': pageOf(...items) } });

  for (const [id, [, ...texts]] of CARDS.entries()) {
    const card = within(await screen.findByLabelText(`Job ${id}`));
    for (const text of texts) expect(card.getByText(text)).toBeOnTheScreen();
  }
});
