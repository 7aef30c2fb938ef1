import own from '../texts.json';
import labels from './labels.json';

export { tr as dateLocale } from 'date-fns/locale/tr';
export const texts = { ...own, ...labels };
