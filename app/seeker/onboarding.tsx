export { OnboardingScreen as default } from '@/components/seeker/onboarding/OnboardingScreen';
