import type { BaseLocale } from '@/domain/vocabulary';
import hospitality from './activities/hospitality.json';
import logistics from './activities/logistics.json';
import manufacturing from './activities/manufacturing.json';
import office from './activities/office.json';
import other from './activities/other.json';
import retail from './activities/retail.json';
import service from './activities/service.json';
import trades from './activities/trades.json';

type ActivityEntry = { skill: string } & Record<BaseLocale, string[]>;

/** How people describe a skill that they cannot name, in lines like "Hof, Gehwege + kehren, fegen". */
export const ACTIVITIES: ActivityEntry[] = [
  logistics,
  manufacturing,
  trades,
  hospitality,
  retail,
  office,
  service,
  other,
].flat();

/** Any of a line's objects goes with any of its verbs. In a line without verbs, they go with every verb. */
export function readActivity(line: string): { objects: string[]; verbs: string[] } {
  const [objects = [], verbs = []] = line.split(' + ').map((side) => side.split(', '));
  return { objects, verbs };
}
