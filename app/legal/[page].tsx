export { LegalScreen as default } from '@/components/navigation/screens';
