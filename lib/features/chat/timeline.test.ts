import { expect, test } from 'vitest';
import { timeline } from './timeline';

const sides = { counterpart: { userId: 'them' }, counterpartReadUpTo: 1 };
const stored = (...messages) =>
  messages.map((fields, index) => ({ seq: index + 1, clientId: `c${index + 1}`, senderId: 'me', ...fields }));
const steps = (...names) => stored(...names.map((step) => ({ interview: { step } })));
const outdated = (...parts) =>
  timeline(sides, ...parts)
    .map((entry) => Boolean(entry.outdated))
    .reverse();

test('a message shows once, even while it is both stored and queued', () => {
  const unsent = [{ clientId: 'c2' }, { clientId: 'c3' }, { clientId: 'c4', refusedWith: 'forbidden' }];
  const entries = timeline(sides, stored({}, {}, { senderId: 'them' }), unsent);
  expect(entries.map(({ delivery }) => delivery)).toEqual(['refused', 'queued', null, 'sent', 'read']);
});

test('an agreed time holds until another is agreed', () => {
  expect(outdated(steps('proposal', 'choice', 'proposal'), [])).toEqual([true, false, false]);
  expect(outdated(steps('proposal', 'choice', 'proposal', 'choice'), [])).toEqual([true, true, true, false]);
});

test('a queued answer closes a proposal, and a refused one does not', () => {
  const answer = { clientId: 'answer', interview: { step: 'choice' } };
  expect(outdated(steps('proposal'), [answer])).toEqual([true, false]);
  expect(outdated(steps('proposal'), [{ ...answer, refusedWith: 'invalid_input' }])).toEqual([false, false]);
});
