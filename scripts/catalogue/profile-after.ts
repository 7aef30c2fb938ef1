import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { Answers } from '@/stores/onboarding-draft';
import { choose, confirm, NEW_DIALOGUE } from '@/lib/features/onboarding/dialogue';
import { hear } from '@/lib/features/onboarding/hear';

/** What onboarding saves for someone who says this about their skills and then only presses Continue. */
export function profileAfter(said: string, recogniser: Recogniser): Pick<Answers, 'skills' | 'areas'> {
  const named = confirm(choose(NEW_DIALOGUE, { firstName: 'Anyone' }), recogniser);
  const { skills, areas } = confirm(hear(named, said, recogniser), recogniser).answers;
  return { skills, areas };
}
