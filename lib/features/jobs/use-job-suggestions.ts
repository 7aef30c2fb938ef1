import type { Area } from '@/domain/vocabulary';
import { useDebounced } from '@/lib/core/use-debounced';
import { useSkillReading } from '@/lib/features/skills/use-skill-reading';

const MOST_SKILLS = 8;

interface JobSuggestions {
  area?: Area;
  skills: string[];
}

/** What the texts say outright comes before what is typical of the job, and the title counts most. */
export function useJobSuggestions(title: string, description: string): JobSuggestions {
  const readings = [useSkillReading(useDebounced(title)), useSkillReading(useDebounced(description))].filter(
    (reading) => reading !== undefined,
  );
  const skills = [...readings.flatMap(({ stated }) => stated), ...readings.flatMap(({ typical }) => typical)];
  return {
    area: readings.flatMap(({ areas }) => areas)[0],
    skills: [...new Set(skills)].slice(0, MOST_SKILLS),
  };
}
