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

test('a refused message keeps its place in time, while a waiting one stays last', () => {
  const at = (time) => ({ body: `stored ${time}`, sentAt: new Date(time).toISOString() });
  const unsent = [
    { clientId: 'a', body: 'refused', queuedAt: 2, refusedWith: 'invalid_input' },
    { clientId: 'b', body: 'waiting', queuedAt: 3 },
  ];
  const entries = timeline(sides, stored(at(1), at(4)), unsent);
  expect(entries.map(({ body }) => body)).toEqual(['waiting', 'stored 4', 'refused', 'stored 1']);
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
