import { expect, test } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { applyTo, newMatch, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const APPLE_APP_ID = 'TEAM123456.example.kannwas';
const server = testServer({
  APPLE_APP_ID,
  ANDROID_PACKAGE: 'example.kannwas',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
});

test('iOS opens job pages and the links of mails in the app, but posters, unsubscribing and legal pages in the browser', async () => {
  const { applinks } = await server.nobody.ok('GET /.well-known/apple-app-site-association');
  const [{ appIDs, components }] = applinks.details;
  const opensApp = (path) =>
    components.some((part) =>
      new RegExp(`^${part['/'].replaceAll('?', '.').replace('*', '.*')}$`).test(path),
    );
  expect(appIDs).toEqual([APPLE_APP_ID]);

  const { seeker, employer, job, conversationId } = await newMatch(server);
  const other = await postJob(employer, { title: 'Packer' });
  await applyTo(seeker, other);
  await letTimePass(server, { minutes: 5 });
  const links = server.mail.sent.flatMap(({ text }) => text.match(/(?<=http:\/\/localhost)\/\S+/g) ?? []);
  expect(links).toEqual(
    expect.arrayContaining([`/chat/${conversationId}`, `/employer/job/${other.id}/applicants`]),
  );

  const inBrowser = [...links, `/j/${job.id}`, `/j/${job.id}/poster`, '/legal/privacy'].filter(
    (path) => !opensApp(path),
  );
  expect(new Set(inBrowser.map((path) => path.split('?')[0]))).toEqual(
    new Set(['/unsubscribe', `/j/${job.id}/poster`, '/legal/privacy']),
  );
});

test('Android can verify that the app handles the links', async () => {
  expect(await server.nobody.ok('GET /.well-known/assetlinks.json')).toMatchObject([
    { relation: expect.arrayContaining(['delegate_permission/common.handle_all_urls']) },
  ]);
});
