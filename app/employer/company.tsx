export { CompanyScreen as default } from '@/components/employer/company/CompanyScreen';
