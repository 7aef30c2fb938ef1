import implications from './compiled/implications.json';

const implied = new Map<string, string[]>(Object.entries(implications));

/** What someone with these skills counts as having: they and all that they imply, directly or through others. */
export function withBroaderSkills(ids: readonly string[]): string[] {
  const reached = new Set(ids);
  reached.forEach((id) => implied.get(id)?.forEach((broader) => reached.add(broader)));
  return [...reached];
}
