import own from '../texts.json';
import labels from './labels.json';

export { pl as dateLocale } from 'date-fns/locale/pl';
export const texts = { ...own, ...labels };
