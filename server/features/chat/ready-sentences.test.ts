import { expect, test } from 'vitest';
import { newMatch, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

async function sayLate() {
  const match = await newMatch(server);
  await match.seeker.ok('PATCH /me', { locale: 'en' });
  await match.employer.ok('PATCH /me', { locale: 'de' });
  await say(match.seeker, match.conversationId, 'Ich komme zehn Minuten später.', { sentence: 'late' });
  return match;
}

test("a ready sentence reaches the chat list by its id, and each side's export in their language", async () => {
  const { seeker, employer } = await sayLate();
  expect(await employer.items('/conversations')).toMatchObject([{ lastMessage: { sentence: 'late' } }]);
  const exported = async (user) => (await user.ok('GET /me/export')).conversations[0].messages[0].body;
  expect(await exported(seeker)).toBe('I will be ten minutes late.');
  expect(await exported(employer)).toBe('Ich komme zehn Minuten später.');
});

test("it goes with its sender's account", async () => {
  const { seeker, employer, conversationId } = await sayLate();
  await seeker.ok('DELETE /me');
  expect(await employer.items(`/conversations/${conversationId}/messages`)).toMatchObject([
    { body: 'Deleted user', sentence: null },
  ]);
});

test('an unknown sentence is refused', async () => {
  const { seeker, conversationId } = await newMatch(server);
  expect(await say(seeker, conversationId, 'Hi', { sentence: 'title' })).toMatchObject({
    error: { code: 'invalid_input' },
  });
});
