import own from '../texts.json';
import labels from './labels.json';

export { ar as dateLocale } from 'date-fns/locale/ar';
export const texts = { ...own, ...labels };
