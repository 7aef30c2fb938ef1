import { previousSunday } from 'date-fns/previousSunday';
import ICAL from 'ical.js';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { newMatch, newSeeker, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const YEAR = new Date().getFullYear() + 1;
const [MORNING, NOON] = [`${YEAR}-06-01T08:00:00.000Z`, `${YEAR}-06-01T10:00:00.000Z`];
const CLOCKS_FORWARD = `${YEAR}-03-${previousSunday(new Date(YEAR, 3, 1)).getDate()}`;
const CLOCKS_BACK = `${YEAR}-10-${previousSunday(new Date(YEAR, 10, 1)).getDate()}`;
const OUTDATED = { error: { code: 'interview_outdated' } };

async function newChat(fields?) {
  const { seeker, employer, conversationId } = await newMatch(server, fields);
  const step = (user, interview, more = {}) => say(user, conversationId, 'Interview', { interview, ...more });
  return {
    seeker,
    employer,
    step,
    propose: (times, place = 'Gate 2') => step(employer, { step: 'proposal', times, place }),
    choose: (proposalSeq, time, more?) => step(seeker, { step: 'choice', proposalSeq, time }, more),
  };
}

async function calendarEvent(user, message) {
  const { headers, body } = await user.call(`GET /messages/${message.id}/calendar`);
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  for (const line of body.toString().split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  const events = new ICAL.Component(ICAL.parse(body.toString())).getAllSubcomponents();
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

describe('agreeing on an interview', () => {
  test('the employer proposes times, and the seeker picks one of them', async () => {
    const { propose, choose } = await newChat();
    const { message } = await propose([NOON, `${YEAR}-06-01T10:00:00+02:00`, MORNING]);
    expect(message.interview).toEqual({ step: 'proposal', times: [MORNING, NOON], place: 'Gate 2' });

    expect((await choose(1, `${YEAR}-06-01T09:00:00Z`)).error.fields).toEqual({
      'interview.time': 'invalid',
    });
    expect((await choose(1, `${YEAR}-06-01T06:00:00-04:00`)).message.interview).toMatchObject({
      time: NOON,
      place: 'Gate 2',
    });
  });

  test('a proposal has one to three times, in the future and with their zone', async () => {
    const { propose } = await newChat();
    const four = [1, 2, 3, 4].map((day) => `${YEAR}-06-0${day}T08:00:00Z`);
    for (const times of [
      [],
      four,
      ['2020-06-01T08:00:00Z'],
      [`${YEAR}-06-01T08:00:00`],
      [`${YEAR}-02-30T08:00:00Z`],
    ]) {
      expect(await propose(times), String(times)).toMatchObject({ error: { code: 'invalid_input' } });
    }
  });

  test("neither side can take the other's step", async () => {
    const { seeker, employer, step, propose } = await newChat();
    await propose([NOON]);
    const wrongSide = { error: { fields: { 'interview.step': 'invalid' } } };
    expect(await step(seeker, { step: 'proposal', times: [NOON], place: 'Café' })).toMatchObject(wrongSide);
    expect(await step(employer, { step: 'choice', proposalSeq: 1, time: NOON })).toMatchObject(wrongSide);
  });

  test('asking for other times or proposing anew outdates a proposal', async () => {
    const { seeker, step, propose, choose } = await newChat();
    await propose([MORNING]);
    await step(seeker, { step: 'other_times', proposalSeq: 1 });
    expect(await choose(1, MORNING)).toMatchObject(OUTDATED);

    await propose([MORNING]);
    await propose([NOON]);
    expect(await choose(3, MORNING)).toMatchObject(OUTDATED);
    expect(await choose(4, NOON)).toMatchObject({ message: { seq: 5 } });
  });

  test('of two devices that pick at once one wins, and its replay gets the same answer', async () => {
    const { seeker, step, propose, choose } = await newChat();
    const tablet = await signIn(server, 'seeker', seeker.email);
    await propose([MORNING, NOON]);
    const acks = await Promise.all([
      choose(1, MORNING),
      step(tablet, { step: 'choice', proposalSeq: 1, time: NOON }),
    ]);

    expect(acks.filter(({ error }) => error)).toMatchObject([OUTDATED]);
    const { message } = acks.find((ack) => ack.message);
    expect(await choose(1, message.interview.time, { clientId: message.clientId })).toEqual({ message });
  });

  test('a time that has passed can no longer be picked', async () => {
    const { propose, choose } = await newChat();
    const soon = new Date(server.now().getTime() + 60_000).toISOString();
    await propose([soon, NOON]);
    server.advance({ minutes: 2 });
    expect(await choose(1, soon)).toMatchObject(OUTDATED);
    expect(await choose(1, NOON)).toHaveProperty('message');
  });
});

describe('the calendar file', () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each(['Europe/Berlin', 'America/Los_Angeles'])(
    'is right around both clock changes on a server in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      const { seeker, propose, choose } = await newChat();
      for (const [inBerlin, inUtc] of [
        [`${CLOCKS_FORWARD}T01:30:00+01:00`, `${CLOCKS_FORWARD}T00:30:00Z`],
        [`${CLOCKS_FORWARD}T04:30:00+02:00`, `${CLOCKS_FORWARD}T02:30:00Z`],
        [`${CLOCKS_BACK}T02:30:00+02:00`, `${CLOCKS_BACK}T00:30:00Z`],
        [`${CLOCKS_BACK}T02:30:00+01:00`, `${CLOCKS_BACK}T01:30:00Z`],
      ]) {
        const proposal = await propose([inBerlin]);
        const event = await calendarEvent(seeker, (await choose(proposal.message.seq, inBerlin)).message);
        expect(event.startDate.toString()).toBe(inUtc);
        expect(event.duration.toSeconds()).toBe(3600);
      }
    },
  );

  test("keeps users' text as text, and names the other side in the reader's language", async () => {
    const name = 'Müller, Söhne; Töchter \\n Co';
    const title = 'Packer; Nacht, "früh": 50% 🚚';
    const place = `Tor 2, Halle B;\r\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:${'Größe 🏭 '.repeat(12)}\\`;
    const { seeker, employer, propose, choose } = await newChat({ company: { name }, job: { title } });
    await seeker.ok('PATCH /me', { locale: 'de' });
    await propose([NOON], place);
    const { message } = await choose(1, NOON);

    const event = await calendarEvent(seeker, message);
    expect(event.summary).toBe(`Vorstellungsgespräch: ${name}`);
    expect(event.description).toBe(title);
    expect(event.location).toBe(place.replace(/\s+/g, ' '));
    expect((await calendarEvent(employer, message)).summary).toBe('Interview: Mira');
  });

  test('is one event with a rising sequence through moving, cancelling and the end of the match', async () => {
    const { seeker, employer, step, propose, choose } = await newChat();
    await propose([MORNING]);
    const first = await choose(1, MORNING);
    const stateOf = async ({ message }) => {
      const { uid, sequence, startDate, component } = await calendarEvent(seeker, message);
      expect(uid).toBe(`${first.message.id}@localhost`);
      return [sequence, startDate.toJSDate().toISOString(), component.getFirstPropertyValue('status')];
    };
    expect(await stateOf(first)).toEqual([0, MORNING, 'CONFIRMED']);
    await propose([NOON]);
    expect(await stateOf(await choose(3, NOON))).toEqual([1, NOON, 'CONFIRMED']);
    expect(await stateOf(await step(seeker, { step: 'cancellation', time: NOON }))).toEqual([
      2,
      NOON,
      'CANCELLED',
    ]);
    await propose([MORNING]);
    expect(await stateOf(await choose(6, MORNING))).toEqual([3, MORNING, 'CONFIRMED']);

    await employer.ok(`POST /conversations/${first.message.conversationId}/end`);
    expect(await stateOf(first)).toEqual([4, MORNING, 'CANCELLED']);
  });

  test('exists for an agreed time only, and for the two sides only', async () => {
    const { seeker, propose, choose } = await newChat();
    const proposal = await propose([NOON]);
    const choice = await choose(1, NOON);
    const stranger = await newSeeker(server);
    expect(await seeker.call(`GET /messages/${proposal.message.id}/calendar`)).toMatchObject({ status: 403 });
    expect(await stranger.call(`GET /messages/${choice.message.id}/calendar`)).toMatchObject({ status: 403 });
  });
});
