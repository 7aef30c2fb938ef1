import { regionName } from './countries';
import { nameKey } from './place-names';
import { postcodesOf, townsWithKey } from './table';
import type { Town } from './table-format';

const CLEAR_LEAD = { population: 50_000, factor: 50 };

/** Nobody who types "Essen" means the village. Takes and gives namesakes biggest first. */
export function withoutTinyNamesakes(namesakes: Town[]): Town[] {
  const [first, second] = namesakes;
  if (!first || !second) return namesakes;
  const leadsClearly =
    first.population >= Math.max(CLEAR_LEAD.population, CLEAR_LEAD.factor * second.population);
  return leadsClearly ? [first] : namesakes;
}

function nameWithNotes({ name, country }: Town, ...notes: (string | undefined)[]): string {
  const text = [...notes, country !== 'DE' && country].filter(Boolean).join(', ');
  return text ? `${name} (${text})` : name;
}

/** As short as namesakes allow: "Kiel", "Münster (Hessen)", "Halle (Niedersachsen, 37620)". */
export function townLabel(town: Town): string {
  const namesakes = townsWithKey(nameKey(town.name));
  if (withoutTinyNamesakes(namesakes).every((other) => other === town)) return nameWithNotes(town);
  const region = regionName(town);
  const biggestInRegion = namesakes.find((other) => other.name === town.name && regionName(other) === region);
  return nameWithNotes(town, region, town === biggestInRegion ? undefined : postcodesOf(town)[0]?.code);
}

export function postcodeLabel(code: string, town: Town): string {
  return `${code} ${nameWithNotes(town)}`;
}
