export { CompanyOnboardingScreen as default } from '@/components/employer/company/CompanyOnboardingScreen';
