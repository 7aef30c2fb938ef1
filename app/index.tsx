export { GoHome as default } from '@/components/navigation/GoHome';
