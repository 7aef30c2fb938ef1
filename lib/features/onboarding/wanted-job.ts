import { WILLING_TO_LEARN } from '@/domain/vocabulary';
import type { Dialogue } from '@/stores/onboarding-draft';
import type { WantedJob } from '@/stores/wanted-job';

/** For someone who came from a job's page: its skills wait to be ticked, and its area and place to be confirmed. */
export function startFromJob(dialogue: Dialogue, job: WantedJob): Dialogue {
  if (dialogue.job?.id === job.id) return dialogue;
  const skills = [...job.requiredSkills, ...job.niceSkills];
  return {
    ...dialogue,
    job: { id: job.id, title: job.title, skills, place: { ...job.location, label: job.placeLabel } },
    offeredSkills: [...new Set([...skills, ...dialogue.offeredSkills, WILLING_TO_LEARN])],
    namedAreas: [...new Set([job.area, ...dialogue.namedAreas])],
  };
}
