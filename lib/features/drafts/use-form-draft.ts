import { useEffect, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { pick } from '@/domain/objects';
import { useSession } from '@/lib/core/session';
import { type FormDraft, loadDraft, removeDraft, storeDraft } from '@/stores/form-drafts';
import { fieldsThatDiffer } from './changed-fields';

/** Enters a draft's changes as if they were just typed. The other fields go on following the stored record. */
export function useResumedChanges<Values extends FieldValues>(
  { setValue }: UseFormReturn<Values>,
  draft: FormDraft<Values> | undefined,
): void {
  useEffect(() => {
    draft?.changed.forEach((name) =>
      setValue(name as Path<Values>, draft.values[name] as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      }),
    );
  }, [draft, setValue]);
}

interface DraftOptions<Values> {
  /** Names what the form edits. */
  record: string;
  /** The record as the server has it. Memoise it. */
  saved: Values;
  placeFields: readonly (keyof Values & string)[];
}

export interface Draft {
  /** The form holds changes from before it was opened. */
  resumed: boolean;
  /** Takes the changes out of the form, and off the device. */
  discard: () => void;
  /** For a form that is closing. One that stays open drops its draft once it is saved. */
  forget: () => void;
}

// The form still asks before it is left, so a full or damaged storage need not disturb it.
const ignore = (): undefined => undefined;

/** Keeps a form on the device for as long as it differs from the saved record, and resumes it after a restart. */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { record, saved, placeFields }: DraftOptions<Values>,
): Draft {
  const { getValues, reset, subscribe } = form;
  const { userId } = useSession();
  const name = `form-draft:1:${record}`;
  const [loaded, setLoaded] = useState(false);
  const [resumed, setResumed] = useState<FormDraft<Values>>();

  useEffect(() => {
    void loadDraft<FormDraft<Values>>(userId, name)
      .catch(ignore)
      .then((draft) => {
        setResumed(draft);
        setLoaded(true);
      });
  }, [userId, name]);
  useResumedChanges(form, resumed);

  useEffect(() => {
    if (!loaded) return;
    const keep = (): void => {
      const changed = fieldsThatDiffer(saved, getValues(), placeFields);
      const written =
        changed.length > 0
          ? storeDraft(userId, name, { values: pick(getValues(), changed), changed })
          : removeDraft(userId, name).finally(() => setResumed(undefined));
      void written.catch(ignore);
    };
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [loaded, userId, name, saved, placeFields, getValues, subscribe]);

  return {
    resumed: resumed !== undefined,
    discard: () => reset(saved, { keepDirtyValues: false }),
    forget: () => void removeDraft(userId, name).catch(ignore),
  };
}
