import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { localEnvironment } from '@/dev/environment';
import { newMatch, say } from './testing/people';
import { testServer } from './testing/test-server';

const server = testServer();
const run = promisify(execFile);
const built = `.cache/admin-${randomUUID()}`;

const admin = (args, env = localEnvironment(server.databaseUrl, 'http://localhost')) =>
  run(process.execPath, [`${built}/server/admin.mjs`, ...args], { env, timeout: 25_000 });

beforeAll(async () => {
  await run(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server', '--out', built]);
  return () => rm(built, { recursive: true });
});

test("the production build suspends a user on the server's process, and exits by itself", async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const [suspended, otherSide] = [await employer.connect(), await seeker.connect()];
  expect(await admin(['suspend', employer.email, '--reason', 'Spam'])).toEqual({
    stdout: 'The account is suspended.\n',
    stderr: '',
  });
  await expect.poll(() => suspended.connected).toBe(false);
  await expect.poll(() => otherSide.received('conversation:ended')).toEqual([{ conversationId }]);
});

test("users' text cannot drive the operator's terminal", async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'Grüße \u202Edesrever');
  const { id } = await seeker.ok('POST /reports', { conversationId, reason: 'other' });
  await server.rows('update reports set note = $1', ['\u001B[2J\u009B1m\u0007']);
  const { stdout } = await admin(['report', id]);
  expect(stdout).toContain('| �[2J�1m�');
  expect(stdout).toContain('reported: Grüße �desrever');
});

test('a mistake ends with a plain sentence and exit code 1', async () => {
  const failsWith = (text) => ({ code: 1, stderr: expect.stringContaining(text) });
  await Promise.all([
    expect(admin(['report', randomUUID()])).rejects.toMatchObject(failsWith('There is no report')),
    expect(admin(['suspend', randomUUID()])).rejects.toMatchObject(failsWith('--reason')),
    expect(admin(['reports'], {})).rejects.toMatchObject(failsWith('DATABASE_URL is missing')),
  ]);
});
