import own from '../texts.json';
import labels from './labels.json';

export { uk as dateLocale } from 'date-fns/locale/uk';
export const texts = { ...own, ...labels };
