import { useState } from 'react';

/** Moves what is typed in one helper field into the form. Gives false if that field has to ask first. */
type Take = () => Promise<boolean>;

export interface PendingInput {
  register: (take: Take) => () => void;
  /** Call it before saving, and save only if it gives true. */
  takeAll: Take;
}

/** Lets a form's Save take what is not in the form yet, such as a skill typed without Enter. */
export function usePendingInput(): PendingInput {
  const [pendingInput] = useState((): PendingInput => {
    const fields = new Set<Take>();
    return {
      register: (take) => {
        fields.add(take);
        return () => fields.delete(take);
      },
      takeAll: async () => {
        for (const take of [...fields]) if (!(await take())) return false;
        return true;
      },
    };
  });
  return pendingInput;
}
