import { expect, test } from 'vitest';
import { LANGUAGES } from '@/domain/languages/locales';
import { LOCALES } from '@/domain/vocabulary';
import { alertLetter } from './features/alerts/alert-mail';
import { digestLetter } from './features/notifications/digest-mail';
import { i18n } from './i18n';
import { applyTo, aProfile, newEmployer, postJob, say, signIn } from './testing/people';
import { testServer } from './testing/test-server';

const server = testServer();

test.each(LOCALES)(
  'a seeker gets mail and job pages in %s, and their employer is not told',
  async (locale) => {
    const seeker = await signIn(server, 'seeker', undefined, locale);
    const { text, html } = server.mail.sent.at(-1);
    expect(text).toContain(i18n.getResource(locale, 'mail', 'code.intro'));
    expect(html).toContain(`dir="${LANGUAGES[locale].direction}"`);

    const employer = await newEmployer(server);
    const job = await postJob(employer, { isPublic: true });
    const page = await server.nobody.ok(`GET /j/${job.id}`, undefined, {
      'accept-language': LANGUAGES[locale].tag,
    });
    expect(String(page)).toContain(i18n.getResource(locale, 'pages', 'apply'));

    await seeker.ok('PUT /me/profile', aProfile());
    const { conversationId } = await employer.ok(`POST /applications/${await applyTo(seeker, job)}/accept`);
    await say(seeker, conversationId, 'Hallo');
    const paths = [
      `/seekers/${seeker.id}`,
      `/jobs/${job.id}/applicants`,
      '/conversations',
      `/conversations/${conversationId}/messages`,
    ];
    for (const path of paths)
      expect(JSON.stringify(await employer.ok(`GET ${path}`))).not.toContain(`"${locale}"`);
  },
);

const isolated = (text) => `\u2068${text}\u2069`;
const URLS = { app: '', unsubscribe: '' };

test("an Arabic job page keeps the employer's texts in their own direction", async () => {
  const employer = await newEmployer(server, { name: 'Müller e.K.' });
  const fields = { isPublic: true, payText: '14 €/Std.', times: ['night'], hoursText: '22–6 Uhr' };
  const job = await postJob(employer, fields);
  const read = async (path) =>
    String(await server.nobody.ok(`GET ${path}`, undefined, { 'accept-language': 'ar' }));

  const jobPage = await read(`/j/${job.id}`);
  expect(jobPage).toContain(isolated('22–6 Uhr'));
  expect(jobPage).toContain('<bdi>Müller e.K.</bdi>');
  const companyPage = await read(`/c/${employer.company.id}`);
  expect(companyPage).toContain(isolated('04109 Leipzig'));
  expect(companyPage).toContain('<bdi>14 €/Std.</bdi>');
});

test("an Arabic mail keeps a job's direction, and writes a time as the app does", () => {
  const card = { title: '2 Fahrer gesucht!', companyName: 'Müller e.K.', payText: '14 €/Std.', total: 1 };
  expect(alertLetter([card], 'ar', URLS).blocks[1]).toMatchObject({
    label: isolated('2 Fahrer gesucht!'),
    detail: isolated('Müller e.K. · 14 €/Std.'),
  });
  const reminder = {
    kind: 'interview_reminder',
    count: 1,
    jobTitle: 'Fahrer',
    interviewAt: '2027-01-11T13:30:00Z',
  };
  expect(digestLetter([reminder], 'ar', URLS).subject).toContain('14:30');
});
