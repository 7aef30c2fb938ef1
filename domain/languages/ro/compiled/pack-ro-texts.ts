import own from '../texts.json';
import labels from './labels.json';

export { ro as dateLocale } from 'date-fns/locale/ro';
export const texts = { ...own, ...labels };
