import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addPasskey } from '@/server/features/passkeys/testing/authenticator';
import { uploadLogo } from '@/server/testing/images';
import { applyTo, newMatch, postJob, say, swipe } from '@/server/testing/people';

const uniqueText = (start) => `${start} ${randomUUID().replace(/[\d-]/g, 'x').slice(0, 24)}`;
const uniqueNear = (degrees) => Number(`${degrees}${randomInt(1e5, 1e6)}1`);

/** A match whose two sides have used every feature. `traces` are texts that only one side has left. */
export async function newBusyMatch(server) {
  const profile = {
    firstName: uniqueText('Mira'),
    placeLabel: uniqueText('Home'),
    lat: uniqueNear(51.3),
    lng: uniqueNear(12.3),
  };
  const company = {
    name: uniqueText('Firm'),
    description: uniqueText('About'),
    address: `${uniqueText('Road')}, 04109 Leipzig`,
    lat: uniqueNear(51.3),
    lng: uniqueNear(12.3),
  };
  const jobText = {
    description: uniqueText('Tasks'),
    payText: uniqueText('Pay'),
    hoursText: uniqueText('Hours'),
  };
  const skippedText = { title: uniqueText('Skipped'), address: `${uniqueText('Yard')}, 04109 Leipzig` };
  const [question, answer, place, installation] = ['Question', 'Answer', 'Gate', 'Phone'].map(uniqueText);

  const match = await newMatch(server, { profile, company, job: jobText });
  const { seeker, employer, conversationId } = match;
  const pendingId = await applyTo(seeker, await postJob(employer, { title: 'Packer' }));
  await swipe(seeker, await postJob(employer, skippedText), 'left');
  const savedText = { title: uniqueText('Saved') };
  await seeker.ok(`PUT /saved-jobs/${(await postJob(employer, savedText)).id}`);
  const { logoUrl } = (await uploadLogo(employer)).body;

  const time = addDays(server.now(), 3).toISOString();
  await say(employer, conversationId, question, { interview: { step: 'proposal', times: [time], place } });
  await say(seeker, conversationId, answer, { interview: { step: 'choice', proposalSeq: 1, time } });

  const devices = {};
  for (const user of [seeker, employer]) {
    devices[user.role] = (await addPasskey(user)).device;
    await user.ok('POST /me/passkeys/options');
    await user.ok('PUT /push-tokens', { token: `${installation} ${user.role}`, platform: 'ios' });
  }

  const traces = {
    seeker: [seeker.email, ...Object.values(profile), answer, `${installation} seeker`],
    employer: [
      employer.email,
      ...[company, jobText, skippedText, savedText].flatMap(Object.values),
      question,
      place,
      `${installation} employer`,
    ],
  };
  return { ...match, pendingId, logoUrl, devices, question, answer, traces };
}
