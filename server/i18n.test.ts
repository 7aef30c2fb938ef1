import { expect, test } from 'vitest';
import { LANGUAGES } from '@/domain/languages/locales';
import { LOCALES } from '@/domain/vocabulary';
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
