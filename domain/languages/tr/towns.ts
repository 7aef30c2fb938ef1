import type { Language } from '@/domain/recogniser/languages/language';

export const TOWNS: Language['towns'] = {
  München: 'münih*, munih*',
  Wien: 'viyana*',
  Zürich: 'zürih*, zurih*',
  Berlin: 'berlind*',
  Köln: 'kölnd*, kolnd*',
};
