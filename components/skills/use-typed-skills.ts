import { useState } from 'react';

/** Adds what is typed into one picker. Gives false if the picker has to ask first. */
type Take = () => Promise<boolean>;

export interface TypedSkills {
  register: (take: Take) => () => void;
  /** Call it before saving, and save only if it gives true. */
  takeAll: Take;
}

/** Lets a form's Save take the skills that were typed without Enter. */
export function useTypedSkills(): TypedSkills {
  const [typedSkills] = useState((): TypedSkills => {
    const pickers = new Set<Take>();
    return {
      register: (take) => {
        pickers.add(take);
        return () => pickers.delete(take);
      },
      takeAll: async () => {
        for (const take of [...pickers]) if (!(await take())) return false;
        return true;
      },
    };
  });
  return typedSkills;
}
