import type { Language } from '@/domain/recogniser/languages/language';

export const TOWNS: Language['towns'] = {
  Wien: 'viena, vienei',
  Berlin: 'berlinul*',
  München: 'munhen',
  Dresden: 'dresda',
  Hannover: 'hanovra',
  Nürnberg: 'nurenberg',
};
