export { CompanyOnboardingScreen as default } from '@/components/navigation/screens';
