import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { catalogue } from '@/lib/late/modules';
import { readSkills, type SkillReading } from './read-skills';

/** Reads a text while it is typed. There is no reading until the index has been built between the keystrokes. */
export function useSkillReading(typed: string): SkillReading | undefined {
  const [warm, setWarm] = useState(false);
  useEffect(() => {
    void catalogue()
      .warmUpRecogniser()
      .then(() => setWarm(true));
  }, []);

  const text = useDeferredValue(typed.trim());
  const reading = useMemo(() => (warm && text ? readSkills(text, catalogue()) : undefined), [warm, text]);
  return typed ? reading : undefined;
}
