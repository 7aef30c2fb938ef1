import { expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
import { purgeExpired } from '@/server/features/privacy/purge';
import { newMatch, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

async function newReport() {
  const { seeker, employer, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'Send money');
  const { id } = await seeker.ok('POST /reports', { conversationId, reason: 'fake', note: 'A scam' });
  return { id, employer };
}

async function reportAfter(days, id) {
  server.advance({ days });
  await purgeExpired(server.ctx);
  return admin(server, 'report', id);
}

test('an open report keeps its evidence until it is resolved', async () => {
  const { id } = await newReport();
  expect(await reportAfter(90, id)).toMatch(/A scam.*Send money/s);
  await admin(server, 'resolve', id, 'upheld');
  expect(await reportAfter(0, id)).not.toMatch(/A scam|Send money/);
});

test('a report that is resolved early keeps its evidence for the rest of its 30 days', async () => {
  const { id } = await newReport();
  await admin(server, 'resolve', id, 'upheld');
  expect(await reportAfter(28, id)).toContain('Send money');
  expect(await reportAfter(2, id)).toContain('Evidence  purged');
});

test("an open report goes within 30 days of an account's deletion, and the operator sees when", async () => {
  const { id, employer } = await newReport();
  server.advance({ days: 20 });
  await employer.ok('DELETE /me');
  expect(await admin(server, 'reports')).toMatch(new RegExp(`${id}.*goes on \\d{4}-\\d\\d-\\d\\d`));
  expect(await reportAfter(28, id)).toContain('Send money');
  await expect(reportAfter(2, id)).rejects.toThrow('no report');
});
