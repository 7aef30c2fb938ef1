export { LocatorMap as JobMap } from './LocatorMap';
