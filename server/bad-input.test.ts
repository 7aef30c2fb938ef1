import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { ROUTES } from './routes';
import { dumpDatabase } from './testing/database-dump';
import { aCompany, aProfile, newMatch, say } from './testing/people';
import { attempt, isEvent, ROUTES_AND_EVENTS, validInput } from './testing/sample-calls';
import { testServer } from './testing/test-server';

const server = testServer({ RATE_LIMIT_PER_MINUTE: '100000' });

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** No field takes any of these. */
const BAD_VALUES = [
  'nul\u0000byte',
  'lone \ud800 surrogate',
  'x'.repeat(5000),
  1e300,
  { a: 1 },
  { toString: 1, valueOf: 1 },
  [{ toString: 1, valueOf: 1 }],
  [null],
  JSON.parse(nested(500)),
];
const BAD_KEYS = ['isAdmin', 'constructor', '__proto__', 'toString', '${path}', ''];
const BAD_IDS = ['1', 'undefined', '%00', '%E0%A4%A', "'%20or%201=1", 'f'.repeat(2000)];
const BAD_QUERY_ENDS = ['=%00', '=-1', '=1e99', '=99999999999999999999', '=%ED%A0%80', '[a]=1'];
const BAD_JSON = ['{"a":', '[]', '"text"', 'null', nested(30_000), `{"a":"${'x'.repeat(70_000)}"}`];
const BAD_PAYLOADS = [undefined, null, 7, 'text', [], Buffer.from('bytes')];

/** The path of each field and of each list's first entry. The WebAuthn library skips parts of a credential. */
function fieldsOf(value, path = []) {
  if (typeof value !== 'object' || path.at(-1) === 'credential') return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) => [[...path, key], ...fieldsOf(value[key], [...path, key])]);
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const inner = replaced(value[key], rest, replacement);
  return Array.isArray(value) ? value.with(key, inner) : { ...value, [key]: inner };
}

function badBodies(name, body = {}) {
  if (name.startsWith('GET')) return [];
  if (Buffer.isBuffer(body)) return [Buffer.alloc(0), body.subarray(0, 60), { url: 'logo.png' }];
  return [
    ...(isEvent(name) ? BAD_PAYLOADS : BAD_JSON),
    ...BAD_KEYS.map((key) => replaced(body, [key], { admin: true })),
    ...fieldsOf(body).flatMap((field) => [
      ...BAD_VALUES.map((value) => replaced(body, field, value)),
      isEvent(name)
        ? replaced(body, field, Buffer.from('bytes'))
        : JSON.stringify(replaced(body, field, 'DEEP')).replace('"DEEP"', nested(30_000)),
    ]),
  ];
}

function badQueries(schema) {
  // A page ignores the parameters that a shared link has picked up.
  if (!schema?.fields) return [];
  return [
    ...BAD_KEYS.map((key) => `?${key}=1`),
    ...Object.keys(schema.fields).flatMap((key) => [
      `?${key}=1&${key}=2`,
      ...(key === 'search' ? ['=%00', `=${'x'.repeat(999)}`] : BAD_QUERY_ENDS).map((end) => `?${key}${end}`),
    ]),
  ];
}

async function storedData() {
  const isData = ([table]) => !/^(graphile_worker|rate_limits|socket_io|passkey_challenges)/.test(table);
  return Object.entries(await dumpDatabase(server)).filter(isData);
}

const routeOf = (name) => ROUTES.find(({ endpoint }) => endpoint === name);
const takesInput = (name) => !name.startsWith('GET') || name.includes(':id') || routeOf(name).query;
const takesFields = (name) => isEvent(name) || typeof routeOf(name).body === 'object';
const labelOf = (input) => JSON.stringify(input).slice(0, 400);

async function callInNewMatch(name) {
  const sides = await newMatch(server);
  const owner = routeOf(name)?.for === 'seeker' ? sides.seeker : sides.employer;
  return { owner, valid: await validInput(name, { ...sides, server, owner }) };
}

let match;
beforeAll(async () => {
  match = await newMatch(server);
});

test.each(ROUTES_AND_EVENTS.filter(takesInput))(
  '%s refuses bad input clearly and stores none of it',
  async (name) => {
    const { owner, valid } = await callInNewMatch(name);
    const before = await storedData();
    for (const bad of [
      ...(valid.id ? BAD_IDS : []).map((id) => ({ id })),
      ...badQueries(routeOf(name)?.query).map((query) => ({ query })),
      ...badBodies(name, valid.body).map((body) => ({ body })),
    ]) {
      const { status, body } = await attempt(owner, name, { ...valid, ...bad });
      expect([400, 403, 413], labelOf(bad)).toContain(status);
      expect(body.error.message, labelOf(bad)).toMatch(/^.{10,500}\.$/);
    }
    expect(await storedData()).toEqual(before);
  },
);

test.each(ROUTES_AND_EVENTS.filter(takesFields))(
  '%s takes any value in any field without a server error',
  async (name) => {
    const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double(), fc.integer());
    const { owner, valid } = await callInNewMatch(name);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldsOf(valid.body)), anyValue, async (field, value) => {
        const { status } = await attempt(owner, name, { ...valid, body: replaced(valid.body, field, value) });
        expect(status, name).toBeLessThan(500);
      }),
      { seed: name.length, numRuns: 15 },
    );
  },
);

test.each(['POST /me/passkeys', 'POST /auth/passkey/verify'])(
  '%s refuses a credential with a broken part',
  async (name) => {
    for (const value of [undefined, 'AAAA', { toString: 1 }]) {
      for (const part of ['clientDataJSON', name.includes('auth') ? 'signature' : 'attestationObject']) {
        const valid = await validInput(name, { ...match, server, owner: match.seeker });
        const body = replaced(valid.body, ['credential', 'response', part], value);
        expect(await attempt(match.seeker, name, { body })).toMatchObject({
          status: 400,
          code: 'passkey_refused',
        });
      }
    }
  },
);

test.each([
  '2099-02-30T10:00:00Z',
  '2099-02-29T10:00:00Z',
  '2099-04-31T10:00:00+02:00',
  '2099-13-01T10:00:00Z',
  '2099-01-01T25:00:00Z',
  '2099-01-01T10:00:00+99:00',
  '2099-01-01T10:00:00',
  '9999-12-31T23:59:59-12:00',
])('%s is no time for an interview', async (time) => {
  const interview = { step: 'proposal', times: [time], place: 'Gate 2' };
  expect(await say(match.employer, match.conversationId, 'When?', { interview })).toMatchObject({
    error: { fields: { 'interview.times[0]': 'invalid' } },
  });
});

test('texts that would take minutes to tidy or parse are refused by their length', async () => {
  const clientId = '\u0301'.repeat(150_000) + '\u0316'.repeat(150_000);
  const interview = { step: 'choice', proposalSeq: 1, time: `2099-01-01T${'-'.repeat(300_000)}\n` };
  const { error } = await say(match.seeker, match.conversationId, 'Hello', { clientId, interview });
  expect(error.fields).toEqual({ clientId: 'too_long:100', 'interview.time': 'invalid' });
});

test('stray events leave a socket working, and a broken or huge frame closes only its own', async () => {
  const mark = { conversationId: match.conversationId, upTo: 0 };
  const socket = await match.seeker.connect();
  for (const event of [
    '["error"]',
    '["constructor"]',
    '["message:send"]',
    `["message:send",{"body":${nested(30_000)}}]`,
  ])
    socket.io.engine.write(`2${event}`);

  for (const frame of ['2["message:send"', '2[{"toString":1}]', '9', `2["${'x'.repeat(1_000_000)}"]`]) {
    const other = await match.seeker.connect();
    other.io.engine.write(frame);
    await expect.poll(() => other.connected).toBe(false);
  }
  expect(await socket.emitWithAck('message:read', mark)).toEqual({ upTo: 0 });
});

test('a value of the wrong type is not converted', async () => {
  const { body } = await match.seeker.call(
    'PUT /me/profile',
    aProfile({ firstName: 5, radiusKm: '25', paused: 'true' }),
  );
  expect(body.error.fields).toEqual({ firstName: 'invalid', radiusKm: 'invalid', paused: 'invalid' });
});

test.each([
  'Ayşe',
  'Олександр',
  'محمد',
  'علی‌رضا',
  '美玲',
  'Nguyễn',
  '👩🏽‍🔧 Jo',
  '😀'.repeat(40),
  `O'Neil <b>"&`,
  '${path}',
])('the name %s reaches the other side as typed', async (name) => {
  const { seeker, employer, conversationId } = match;
  await seeker.ok('PUT /me/profile', aProfile({ firstName: name }));
  await employer.ok('PUT /me/company', aCompany({ name }));
  await say(seeker, conversationId, name);
  for (const user of [seeker, employer])
    expect(await user.ok(`GET /conversations/${conversationId}`)).toMatchObject({
      counterpart: { name },
      lastMessage: { body: name },
    });
});
