import type { LanguagePack } from '@/domain/languages/pack';
import { PACKS } from '@/domain/languages/packs';
import { type Recogniser, recogniser, recogniserWith } from '@/domain/recogniser/recogniser';

export async function recogniserIn(code: string): Promise<Recogniser> {
  if (code === 'de' || code === 'en') return recogniser;
  const pack = (PACKS as Record<string, LanguagePack>)[code];
  if (!pack) throw new Error(`The languages are de, en, ${Object.keys(PACKS).join(', ')}.`);
  return recogniserWith(await pack.loadWords());
}
