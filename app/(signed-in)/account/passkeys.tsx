export { PasskeysScreen as default } from '@/components/navigation/screens';
