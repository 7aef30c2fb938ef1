import type { Area } from '@/domain/vocabulary';
import hospitality from './skills/hospitality.json';
import logistics from './skills/logistics.json';
import manufacturing from './skills/manufacturing.json';
import office from './skills/office.json';
import other from './skills/other.json';
import retail from './skills/retail.json';
import service from './skills/service.json';
import trades from './skills/trades.json';

interface SkillEntry {
  id: string;
  labelDe: string;
  labelEn: string;
  synonymsDe: string[];
  synonymsEn: string[];
  kind?: string;
  implies?: string[];
}

/** The skill files as written, where synonyms still have their language. */
export const SKILL_ENTRIES: Record<Area, SkillEntry[]> = {
  logistics,
  manufacturing,
  trades,
  hospitality,
  retail,
  office,
  service,
  other,
};
