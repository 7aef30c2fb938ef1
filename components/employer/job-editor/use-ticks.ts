import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { JobSuggestions } from '@/domain/recogniser/ads/suggest-for-job';
import type { Area } from '@/domain/vocabulary';
import { followTexts, OTHER_LIST, type SkillList, withChoice, without } from '@/lib/features/jobs/ticks';
import { loadRecogniser } from '@/lib/features/skills/recogniser';
import { useJobSuggestions } from '@/lib/features/skills/use-job-suggestions';
import { TICKED_FIELDS, type TickedField } from '@/stores/job-drafts';
import { setFields } from './job-form';
import type { Editing } from './use-editing';

const OFFERS_PER_LIST = 4;

function follow(
  { form, draft }: Pick<Editing, 'form' | 'draft'>,
  suggested: JobSuggestions | undefined,
): void {
  const values = form.getValues();
  const { ad, choices } = draft.getState();
  const asPasted = ad?.title === values.title && ad.description === values.description;
  if (suggested && !asPasted) setFields(form, followTexts(values, suggested, choices));
}

/** Reads the texts now, for a Save that comes before they were read. Without the recogniser, the ticks stay. */
export async function catchUpWithTexts(editing: Editing): Promise<void> {
  if (editing.draft.getState().choices.fields.length === TICKED_FIELDS.length) return;
  const recogniser = await loadRecogniser().catch(() => undefined);
  const { title, description } = editing.form.getValues();
  follow(editing, recogniser?.suggestForJob(title, description));
}

export interface Ticking {
  suggestedArea?: Area;
  /** The required skills come from the texts. */
  ticked: boolean;
  offers: Record<SkillList, string[]>;
  chooseArea: (area: Area) => void;
  /** A skill that the other list holds moves over. */
  chooseSkills: (name: SkillList, skills: string[]) => void;
}

/** Ticks the area and the skills that the title and description suggest, until the employer chooses. */
export function useTicks(editing: Editing): Ticking {
  const { form, draft } = editing;
  const [title, description] = useWatch({ control: form.control, name: ['title', 'description'] });
  const suggested = useJobSuggestions(title, description);
  const { fields, removedSkills } = useStore(draft, ({ choices }) => choices);

  useEffect(() => follow({ form, draft }, suggested), [form, draft, suggested]);

  const noteChoice = (name: TickedField, removed?: string[]): void =>
    draft.setState(({ choices }) => ({ choices: withChoice(choices, name, removed) }));

  const { required = [], nice = [], offers = [] } = suggested ?? {};
  const unticked = (name: SkillList, skills: string[]): string[] => (fields.includes(name) ? skills : []);

  return {
    suggestedArea: fields.includes('area') ? suggested?.area : undefined,
    ticked: !fields.includes('requiredSkills') && required.length > 0,
    offers: {
      requiredSkills: without(
        [...unticked('requiredSkills', required), ...offers.slice(0, OFFERS_PER_LIST)],
        removedSkills,
      ),
      // What the employer does not require after all may still be welcome.
      niceSkills: [
        ...unticked('requiredSkills', required),
        ...unticked('niceSkills', nice),
        ...offers.slice(OFFERS_PER_LIST, 2 * OFFERS_PER_LIST),
      ],
    },
    chooseArea: (area) => {
      noteChoice('area');
      setFields(form, { area });
    },
    chooseSkills: (name, skills) => {
      const other = OTHER_LIST[name];
      noteChoice(name, without(form.getValues(name), skills));
      setFields(form, { [name]: skills, [other]: without(form.getValues(other), skills) });
    },
  };
}
