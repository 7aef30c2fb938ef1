import { describe, expect, test } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { pushesTo } from '@/server/testing/events';
import { applyTo, newApplication, newMatch, newSeeker, postJob, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { mailDigest, queueMissingDigests } from './digest';
import { remindEmployers } from './reminders';

const server = testServer();
const after = (minutes) => letTimePass(server, { minutes });
const mailsTo = (user) =>
  server.mail.sent.filter((mail) => mail.to === user.email && mail.oneClickUnsubscribeUrl);
const subjectsTo = (user) => mailsTo(user).map(({ subject }) => subject);

describe('the mail of unseen things', () => {
  test('gathers all of them after three minutes, with links, and with no name or message text', async () => {
    const { seeker, employer, job, conversationId } = await newMatch(server);
    await say(seeker, conversationId, 'I can start on Monday');
    await say(seeker, conversationId, 'Or on Tuesday');
    await applyTo(await newSeeker(server), job);
    await applyTo(await newSeeker(server), job);

    await after(2);
    expect(mailsTo(employer)).toEqual([]);
    await after(1);
    await after(60);

    expect(subjectsTo(employer)).toEqual(['News for you on Kannwas']);
    const [mail] = mailsTo(employer);
    expect(mail.text).toContain(`2 new messages: Warehouse worker\nhttp://localhost/chat/${conversationId}`);
    expect(mail.text).toContain(
      `2 new applications: Warehouse worker\nhttp://localhost/employer/job/${job.id}/applicants`,
    );
    expect(mail.text + mail.html).not.toMatch(/\bMira\b|Monday|Tuesday/);
    expect(mail.text + mail.html).not.toContain(seeker.email);
  });

  test('tells a seeker of a match, a decline and a closed job, in the language set at sending', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    const declining = await postJob(employer, { title: 'Packer <b>& Co</b>' });
    const closing = await postJob(employer, { title: 'Driver' });
    await employer.ok(`POST /applications/${await applyTo(seeker, declining)}/decline`);
    await applyTo(seeker, closing);
    await employer.ok(`DELETE /jobs/${closing.id}`);
    await seeker.ok('PATCH /me', { locale: 'de' });
    await after(3);

    const [{ text, html }] = mailsTo(seeker);
    expect(text).toContain(`Du hast ein Match: Warehouse worker\nhttp://localhost/chat/${conversationId}`);
    expect(text).toContain('Deine Bewerbung ist beendet: Driver\nhttp://localhost/seeker/applications');
    expect(html).toContain('Antwort auf deine Bewerbung: Packer &lt;b&gt;&amp; Co&lt;/b&gt;');
  });

  test('leaves out what was seen, read or withdrawn meanwhile', async () => {
    const { seeker, employer, job, conversationId } = await newMatch(server);
    await seeker.ok('POST /applications/seen');
    await say(seeker, conversationId, 'Hello');
    await employer.emit('message:read', { conversationId, upTo: 1 });
    const applicationIds = [await applyTo(await newSeeker(server), job)];
    await employer.ok(`POST /jobs/${job.id}/applicants/seen`, { applicationIds });
    const leaver = await newSeeker(server);
    await leaver.ok(`POST /applications/${await applyTo(leaver, job)}/withdraw`);
    await after(3);

    expect([...mailsTo(seeker), ...mailsTo(employer)]).toEqual([]);
    expect(
      await server.rows('select from notices where user_id = any($1)', [[seeker.id, employer.id]]),
    ).toEqual([]);
  });

  test('does not announce a match to a seeker who is already chatting', async () => {
    const { seeker, conversationId } = await newMatch(server);
    await say(seeker, conversationId, 'Thank you!');
    await after(3);
    expect(mailsTo(seeker)).toEqual([]);
  });

  test('gives a new message its own three minutes when the one before it was read', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    await say(seeker, conversationId, 'First');
    await employer.emit('message:read', { conversationId, upTo: 1 });
    await after(2);
    await say(seeker, conversationId, 'Second');

    await after(1);
    expect(mailsTo(employer)).toEqual([]);
    await after(2);
    expect(subjectsTo(employer)).toEqual(['New message: Warehouse worker']);
  });

  test('comes at most once in 15 minutes, and what had to wait comes then', async () => {
    const { employer } = await newApplication(server);
    await after(3);
    await applyTo(await newSeeker(server), await postJob(employer, { title: 'Packer' }));

    await after(3);
    await after(11);
    expect(mailsTo(employer)).toHaveLength(1);
    await after(1);
    expect(subjectsTo(employer)).toEqual(['New application: Warehouse worker', 'New application: Packer']);
  });

  test('goes out once when its task runs several times at once', async () => {
    const { employer } = await newApplication(server);
    server.advance({ minutes: 3 });
    await Promise.all([1, 2, 3].map(() => mailDigest(server.ctx, { userId: employer.id })));
    expect(mailsTo(employer)).toHaveLength(1);
  });

  test('is tried again when SMTP fails', async () => {
    const { employer } = await newApplication(server);
    server.mail.failing = true;
    await after(3);
    expect(mailsTo(employer)).toEqual([]);
    expect(JSON.stringify(await server.rows('select last_error from graphile_worker.jobs'))).not.toContain(
      'fake',
    );

    server.mail.failing = false;
    await after(1);
    expect(subjectsTo(employer)).toEqual(['New application: Warehouse worker']);
  });

  test('is tried once, and not queued afresh, when SMTP refuses the address for good', async () => {
    const { employer } = await newApplication(server);
    server.mail.unknownAddresses.add(employer.email);
    await after(3);
    await queueMissingDigests(server.ctx);
    await after(60);

    expect(server.mail.refused.filter(({ to }) => to === employer.email)).toHaveLength(1);
    expect(
      await server.rows('select from graphile_worker.jobs where key like $1', [`%${employer.id}`]),
    ).toEqual([]);
  });

  test('goes out even if the queue lost its job', async () => {
    const { employer } = await newApplication(server);
    await server.rows('select graphile_worker.remove_job(key) from graphile_worker.jobs');
    await after(5);
    expect(mailsTo(employer)).toEqual([]);

    await queueMissingDigests(server.ctx);
    await after(0);
    expect(mailsTo(employer)).toHaveLength(1);
  });

  test.each([
    ['notifyByEmail', []],
    ['notifyMessages', ['New application: Warehouse worker']],
    ['notifyApplications', ['New message: Warehouse worker']],
  ])('heeds %s when it is switched off after the event', async (toggle, subjects) => {
    const { seeker, employer, job, conversationId } = await newMatch(server);
    await say(seeker, conversationId, 'Hello');
    await applyTo(await newSeeker(server), job);
    await employer.ok('PATCH /me', { [toggle]: false });
    await after(3);
    expect(subjectsTo(employer)).toEqual(subjects);
  });
});

describe('unsubscribing', () => {
  async function mailedEmployer() {
    const { employer, seeker, job } = await newApplication(server);
    await after(3);
    const [mail] = mailsTo(employer);
    return { employer, seeker, job, mail, link: new URL(mail.oneClickUnsubscribeUrl) };
  }

  test("takes a mail program's form, needs no sign-in, and leaves pushes on", async () => {
    const { employer, job, mail, link } = await mailedEmployer();
    expect(mail.text).toContain(`http://localhost/unsubscribe${link.search}`);

    await server.nobody.ok(`POST ${link.pathname}${link.search}`, 'List-Unsubscribe=One-Click', {
      'content-type': 'application/x-www-form-urlencoded',
    });
    await applyTo(await newSeeker(server), job);
    await after(20);

    expect(await employer.ok('GET /me')).toMatchObject({ notifyByEmail: false });
    expect(mailsTo(employer)).toHaveLength(1);
    expect(pushesTo(server, employer)).toHaveLength(2);
  });

  test("refuses a token that was cut short or given another user's id", async () => {
    const { employer, seeker, link } = await mailedEmployer();
    for (const search of [
      link.search.slice(0, -1),
      link.search.replace(employer.id, seeker.id),
      '?token=x',
    ]) {
      expect(await server.nobody.call(`POST ${link.pathname}${search}`)).toMatchObject({ code: 'forbidden' });
    }
    expect(await seeker.ok('GET /me')).toMatchObject({ notifyByEmail: true });
  });
});

describe('the reminder', () => {
  const remindersTo = (user) => pushesTo(server, user).filter(({ kind }) => kind === 'reminder');

  test('comes once for all who have waited three days, as one push and one mail', async () => {
    const { employer, job, applicationId } = await newApplication(server);
    await employer.ok(`POST /jobs/${job.id}/applicants/seen`, { applicationIds: [applicationId] });
    await applyTo(await newSeeker(server), job);
    await employer.ok(`POST /applications/${await applyTo(await newSeeker(server), job)}/decline`);

    await letTimePass(server, { hours: 71 });
    await remindEmployers(server.ctx);
    expect(remindersTo(employer)).toEqual([]);

    await letTimePass(server, { hours: 1 });
    await Promise.all([remindEmployers(server.ctx), remindEmployers(server.ctx)]);
    await letTimePass(server, { days: 1 });
    await remindEmployers(server.ctx);
    await after(20);

    expect(remindersTo(employer)).toEqual([
      { kind: 'reminder', jobId: job.id, jobTitle: job.title, conversationId: null },
    ]);
    expect(subjectsTo(employer).slice(1)).toEqual(['2 people are waiting for your answer: Warehouse worker']);
  });

  test('is not mailed once the applicants have their answer', async () => {
    const { employer, applicationId } = await newApplication(server);
    await letTimePass(server, { days: 3 });
    await remindEmployers(server.ctx);
    await employer.ok(`POST /applications/${applicationId}/accept`);
    await after(3);

    expect(remindersTo(employer)).toHaveLength(1);
    expect(subjectsTo(employer)).toEqual(['New application: Warehouse worker']);
  });
});
