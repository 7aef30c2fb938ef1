export { screenOfLink as redirectSystemPath } from '@/lib/device/links';
