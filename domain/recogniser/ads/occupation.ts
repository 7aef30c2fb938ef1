import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import type { Occupation } from '@/domain/catalogue/outline';
import { WILLING_TO_LEARN } from '@/domain/vocabulary';

/** A title alone can mislead: a "Fahrer für die Tagespflege" is no childminder. A beginner's job has only its title. */
export function agreesWith(jobSkills: string[]): (occupation: Occupation) => boolean {
  const asked = withBroaderSkills(jobSkills);
  return ({ core, required }) => [...core, ...required, WILLING_TO_LEARN].some((id) => asked.includes(id));
}
