export { readAd } from './read-ad';
