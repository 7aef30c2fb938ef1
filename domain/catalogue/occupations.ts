import hospitality from './occupations/hospitality.json';
import logistics from './occupations/logistics.json';
import manufacturing from './occupations/manufacturing.json';
import office from './occupations/office.json';
import other from './occupations/other.json';
import retail from './occupations/retail.json';
import service from './occupations/service.json';
import trades from './occupations/trades.json';
import type { Occupation } from './outline';

interface OccupationEntry extends Occupation {
  titlesDe: string[];
  titlesEn: string[];
}

// JSON imports widen areas to strings; the catalogue test checks them.
export const OCCUPATIONS = [
  logistics,
  manufacturing,
  trades,
  hospitality,
  retail,
  office,
  service,
  other,
].flat() as OccupationEntry[];
