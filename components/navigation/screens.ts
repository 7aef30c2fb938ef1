import type { Role } from '@/domain/vocabulary';
import { type LazyScreen, lazyScreen } from './lazy-screen';

// Split here and not by expo-router's async routes, which also split the layouts: those then load one after the
// other, and meanwhile the address bar names the wrong screen.

export const ChatsScreen = lazyScreen('ChatsScreen', () => import('@/components/chat/list/ChatsScreen'));
export const ChatScreen = lazyScreen('ChatScreen', () => import('@/components/chat/room/ChatScreen'));
export const ApplicantsScreen = lazyScreen(
  'ApplicantsScreen',
  () => import('@/components/employer/applicants/ApplicantsScreen'),
);
export const JobApplicantsScreen = lazyScreen(
  'JobApplicantsScreen',
  () => import('@/components/employer/applicants/JobApplicantsScreen'),
);
export const CompanyOnboardingScreen = lazyScreen(
  'CompanyOnboardingScreen',
  () => import('@/components/employer/company/CompanyOnboardingScreen'),
);
export const CompanyScreen = lazyScreen(
  'CompanyScreen',
  () => import('@/components/employer/company/CompanyScreen'),
);
export const EditJobScreen = lazyScreen(
  'EditJobScreen',
  () => import('@/components/employer/job-editor/EditJobScreen'),
);
export const NewJobScreen = lazyScreen(
  'NewJobScreen',
  () => import('@/components/employer/job-editor/NewJobScreen'),
);
export const MyJobsScreen = lazyScreen(
  'MyJobsScreen',
  () => import('@/components/employer/jobs/MyJobsScreen'),
);
export const LegalScreen = lazyScreen('LegalScreen', () => import('@/components/legal/LegalScreen'));
export const UnsubscribeScreen = lazyScreen(
  'UnsubscribeScreen',
  () => import('@/components/legal/UnsubscribeScreen'),
);
export const BlocksScreen = lazyScreen('BlocksScreen', () => import('@/components/safety/BlocksScreen'));
export const ApplicationsScreen = lazyScreen(
  'ApplicationsScreen',
  () => import('@/components/seeker/applications/ApplicationsScreen'),
);
export const DiscoverScreen = lazyScreen(
  'DiscoverScreen',
  () => import('@/components/seeker/discover/DiscoverScreen'),
);
export const JobDetailScreen = lazyScreen(
  'JobDetailScreen',
  () => import('@/components/seeker/job/JobDetailScreen'),
);
export const OnboardingScreen = lazyScreen(
  'OnboardingScreen',
  () => import('@/components/seeker/onboarding/OnboardingScreen'),
);
export const ProfileScreen = lazyScreen(
  'ProfileScreen',
  () => import('@/components/seeker/profile/ProfileScreen'),
);
export const PasskeysScreen = lazyScreen(
  'PasskeysScreen',
  () => import('@/components/settings/PasskeysScreen'),
);
export const SettingsScreen = lazyScreen(
  'SettingsScreen',
  () => import('@/components/settings/SettingsScreen'),
);

export const OFFLINE_SCREENS: Record<Role, LazyScreen[]> = {
  seeker: [DiscoverScreen, JobDetailScreen, ApplicationsScreen, ChatsScreen, SettingsScreen, ProfileScreen],
  employer: [
    MyJobsScreen,
    ApplicantsScreen,
    JobApplicantsScreen,
    NewJobScreen,
    EditJobScreen,
    ChatsScreen,
    SettingsScreen,
    CompanyScreen,
  ],
};
