export { language } from '../language';
export { default as words } from './words.json';
