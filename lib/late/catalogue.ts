export { recogniser } from '@/domain/recogniser/recogniser';
