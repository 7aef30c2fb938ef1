import { expect, test } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { applyTo, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { rateWaitingCompanies } from './reply-speed';

const server = testServer();

async function companyWith(count) {
  const [employer, seeker] = await Promise.all([newEmployer(server), newSeeker(server)]);
  const jobs = await Promise.all(
    Array.from({ length: count }, (_, index) => postJob(employer, { title: `Job ${index}` })),
  );
  const waiting = await Promise.all(jobs.map((job) => applyTo(seeker, job)));
  return {
    receiveOneMore: async () => applyTo(seeker, await postJob(employer)),
    closeAll: () => Promise.all(jobs.map(({ id }) => employer.ok(`PATCH /jobs/${id}`, { status: 'closed' }))),
    withdraw: (withdrawals) =>
      Promise.all(waiting.splice(0, withdrawals).map((id) => seeker.ok(`POST /applications/${id}/withdraw`))),
    answer: (answers) =>
      Promise.all(
        waiting
          .splice(0, answers)
          .map((id, index) => employer.ok(`POST /applications/${id}/${index % 2 ? 'accept' : 'decline'}`)),
      ),
    shownSpeed: async () => {
      await letTimePass(server, { minutes: 5 });
      return (await seeker.ok(`GET /jobs/${jobs[0].id}/detail`)).replySpeed;
    },
  };
}

test('no speed is shown before the fifth application', async () => {
  const company = await companyWith(4);
  await company.answer(4);
  expect(await company.shownSpeed()).toBeNull();
  await company.receiveOneMore();
  expect(await company.shownSpeed()).toBe('day');
});

test.each([
  [20, 'day'],
  [60, 'three_days'],
  [150, 'week'],
  [200, 'slow'],
])('a company that answers most applications after %i hours is rated "%s"', async (hours, speed) => {
  const company = await companyWith(5);
  server.advance({ hours });
  await company.answer(3);
  expect(await company.shownSpeed()).toBe(speed);
});

test('a few quick answers do not hide the unanswered, who make a company slow as time passes', async () => {
  const company = await companyWith(5);
  await company.answer(2);
  expect(await company.shownSpeed()).toBeNull();

  server.advance({ days: 8 });
  await rateWaitingCompanies(server.ctx);
  expect(await company.shownSpeed()).toBe('slow');
});

test('quick withdrawals count neither for nor against a company', async () => {
  const [quick, slow] = [await companyWith(11), await companyWith(11)];
  await quick.withdraw(6);
  await slow.withdraw(6);
  await quick.answer(5);
  expect(await quick.shownSpeed()).toBe('day');

  server.advance({ days: 8 });
  await slow.withdraw(5);
  expect(await slow.shownSpeed()).toBe('slow');
});

test('closing a job is no answer', async () => {
  const company = await companyWith(5);
  await company.closeAll();
  expect(await company.shownSpeed()).toBeNull();
});
