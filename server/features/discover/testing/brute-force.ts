import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { distanceKm } from '@/domain/geo';

const DAY_MS = 86_400_000;
const MICROMETRES_PER_KM = 1e9;

const micrometres = (profile, job) => Math.round(distanceKm(profile, job) * MICROMETRES_PER_KM);
const agree = (wishes, offers) =>
  !wishes.length || !offers.length || wishes.some((one) => offers.includes(one));
const descending = (a, b) => (a < b ? 1 : a > b ? -1 : 0);

/** The score as an exact fraction, rounded half up. */
function scoreOf(profile, job) {
  const own = [...withBroaderSkills(profile.skills), profile.bareSkill];
  const share = (skills) =>
    skills.length === 0 ? [1, 1] : [skills.filter((skill) => own.includes(skill)).length, skills.length];
  const [held, required] = share(job.requiredSkills).map(BigInt);
  const [niceHeld, nice] = share(job.niceSkills).map(BigInt);
  const [away, radius] = [micrometres(profile, job), profile.radiusKm * MICROMETRES_PER_KM].map(BigInt);
  const numerator =
    70n * held * nice * radius + 20n * niceHeld * required * radius + 10n * (radius - away) * required * nice;
  const denominator = required * nice * radius;
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** All of Discover for a seeker, not just one deck, by looking at every job. */
export function bruteForce(jobs, { profile, swipes, blockedCompanyIds }) {
  const hidden = swipes
    .filter(({ direction, undone, ageMs }) => direction === 'right' || (!undone && ageMs < 30 * DAY_MS))
    .map(({ jobId }) => jobId);
  return jobs
    .filter(
      (job) =>
        !profile.paused &&
        job.status === 'open' &&
        !job.suspended &&
        profile.areas.includes(job.area) &&
        ['both', job.jobType].includes(profile.jobType) &&
        agree(profile.workloads, job.workloads) &&
        agree(profile.times, job.times) &&
        micrometres(profile, job) <= profile.radiusKm * MICROMETRES_PER_KM &&
        !blockedCompanyIds.includes(job.companyId) &&
        !hidden.includes(job.id),
    )
    .map((job) => ({ ...job, score: scoreOf(profile, job) }))
    .filter(({ score }) => score >= 40)
    .sort((a, b) => b.score - a.score || descending(a.createdAt, b.createdAt) || descending(a.id, b.id));
}
