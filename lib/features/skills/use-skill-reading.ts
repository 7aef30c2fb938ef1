import { useDeferredValue, useMemo } from 'react';
import { readSkills, type SkillReading } from './read-skills';
import { useRecogniser } from './recogniser';

/** Reads a text while it is typed. There is no reading until the recogniser has come. */
export function useSkillReading(typed: string): SkillReading | undefined {
  const recogniser = useRecogniser();
  const text = useDeferredValue(typed.trim());
  const reading = useMemo(
    () => (recogniser && text ? readSkills(text, recogniser) : undefined),
    [recogniser, text],
  );
  return typed ? reading : undefined;
}
