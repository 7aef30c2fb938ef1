export { CompanyScreen as default } from '@/components/navigation/screens';
