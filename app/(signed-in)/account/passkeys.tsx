export { PasskeysScreen as default } from '@/components/settings/PasskeysScreen';
