export { OnboardingScreen as default } from '@/components/navigation/screens';
