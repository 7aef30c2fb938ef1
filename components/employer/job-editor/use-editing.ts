import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';
import type { JobInput } from '@/domain/schemas/job';
import { randomId } from '@/lib/core/random-id';
import { useDraftActions } from '@/lib/features/jobs/drafts';
import { changedFields } from '@/lib/features/jobs/job-changes';
import { type DraftOrigin, type JobDraft, TICKED_FIELDS } from '@/stores/job-drafts';

type DraftState = Omit<JobDraft, keyof DraftOrigin | 'values' | 'changed' | 'changedAt'>;

export interface Editing {
  kind: DraftOrigin['kind'];
  form: UseFormReturn<JobInput>;
  /** What the draft holds beside the form's values. */
  draft: StoreApi<DraftState>;
  /** The device could not store the draft, so leaving would lose it. */
  atRisk: boolean;
  /** The job is saved, so its draft goes and is kept no longer. */
  finish: () => void;
}

interface EditingOptions {
  form: UseFormReturn<JobInput>;
  origin: DraftOrigin;
  base: Partial<JobInput>;
  resumed?: JobDraft;
}

/** Keeps a job's form on the device for as long as it differs from `base`. */
export function useEditing({ form, origin, base, resumed }: EditingOptions): Editing {
  const { getValues, subscribe } = form;
  const { keep, discard } = useDraftActions();
  const [atRisk, setAtRisk] = useState(false);
  const [draft] = useState(() =>
    createStore<DraftState>(
      () =>
        resumed ?? {
          id: randomId(),
          clientId: randomId(),
          choices: { fields: origin.kind === 'new' ? [] : TICKED_FIELDS, removedSkills: [] },
        },
    ),
  );
  const finished = useRef(false);

  useEffect(() => {
    const store = (): void => {
      if (finished.current) return;
      const values = { ...getValues() };
      const changed = changedFields(base, values);
      const current = {
        ...origin,
        ...draft.getState(),
        values,
        changed,
        changedAt: new Date().toISOString(),
      };
      (changed.length > 0 ? keep(current) : discard(current.id)).then(
        () => setAtRisk(false),
        () => setAtRisk(true),
      );
    };
    const stops = [subscribe({ formState: { values: true }, callback: store }), draft.subscribe(store)];
    return () => stops.forEach((stop) => stop());
  }, [origin, base, draft, getValues, subscribe, keep, discard]);

  const finish = (): void => {
    finished.current = true;
    void discard(draft.getState().id);
  };

  return { kind: origin.kind, form, draft, atRisk, finish };
}
