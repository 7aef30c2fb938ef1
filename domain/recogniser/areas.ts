import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { occupationsUsing, outlineOf } from '@/domain/catalogue/outline';
import { Tally } from '@/domain/catalogue/tally';
import type { Area } from '@/domain/vocabulary';

const SHARE_OF_BEST_AREA = 0.2;

/** Nearly everyone has these or could use them anywhere. A forklift licence, though, tells where someone works. */
function fitsEverywhere(id: string): boolean {
  const { kind, area } = outlineOf(id) ?? { area: 'other' };
  return kind === 'licence' ? area === 'other' || /^driving-licence-(?:a|be?)$/.test(id) : Boolean(kind);
}

/** The areas whose jobs ask for these skills, best first. */
export function areasForSkills(ids: readonly string[]): Area[] {
  const votes = new Tally<Area>();
  for (const id of ids.filter((other) => !fitsEverywhere(other))) {
    const areas = new Tally<Area>();
    for (const held of withBroaderSkills([id])) {
      for (const {
        required,
        areas: [area],
      } of occupationsUsing(held))
        if (area && required.includes(held) && !fitsEverywhere(held)) areas.add(area, 1);
    }
    const own = outlineOf(id)?.area;
    if (own) votes.add(own, 0.5);
    areas.forEachShare((area, share) => votes.add(area, share));
  }
  const ranked = votes.ranked();
  // However many skills point elsewhere, one skill is enough for its own area.
  const least = Math.min(0.5, Math.max(...ranked.map((area) => votes.of(area))) * SHARE_OF_BEST_AREA);
  return ranked.filter((area) => votes.of(area) >= least);
}
