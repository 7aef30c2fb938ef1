import { i18n } from '@/lib/translations/i18n';
import { lateNamespaces } from '@/lib/translations/late-resources';

// Every screen but Welcome, Discover and Chat, and the parts of those that hold a form. They are one chunk, since
// Metro moves whatever two chunks share into the first load: the form libraries alone would add a tenth to it.
// Reach them only through `screensChunk`.

export { SignInScreen } from '@/components/auth/SignInScreen';
export { ProposeInterview } from '@/components/chat/interview/ProposeInterview';
export { ChatsScreen } from '@/components/chat/list/ChatsScreen';
export { ChatMenuSheet } from '@/components/chat/menu/ChatMenuSheet';
export { NextStep } from '@/components/chat/next-step/NextStep';
export { InvitationsScreen } from '@/components/colleagues/InvitationsScreen';
export { TeamScreen } from '@/components/colleagues/TeamScreen';
export { ApplicantsScreen } from '@/components/employer/applicants/ApplicantsScreen';
export { JobApplicantsScreen } from '@/components/employer/applicants/JobApplicantsScreen';
export { CompanyOnboardingScreen } from '@/components/employer/company/CompanyOnboardingScreen';
export { CompanyScreen } from '@/components/employer/company/CompanyScreen';
export { EditJobScreen } from '@/components/employer/job-editor/EditJobScreen';
export { NewJobScreen } from '@/components/employer/job-editor/NewJobScreen';
export { MyJobsScreen } from '@/components/employer/jobs/MyJobsScreen';
export { UploadScreen } from '@/components/employer/upload/UploadScreen';
export { LegalScreen } from '@/components/legal/LegalScreen';
export { UnsubscribeScreen } from '@/components/legal/UnsubscribeScreen';
export { BlocksScreen } from '@/components/safety/BlocksScreen';
export { ApplyScreen } from '@/components/seeker/apply/ApplyScreen';
export { ReportSheet } from '@/components/safety/ReportSheet';
export { ApplicationsScreen } from '@/components/seeker/applications/ApplicationsScreen';
export { DetailsPane } from '@/components/seeker/discover/DetailsPane';
export { JobDetailScreen } from '@/components/seeker/job/JobDetailScreen';
export { DeckListScreen } from '@/components/seeker/job-lists/DeckListScreen';
export { SavedJobsScreen } from '@/components/seeker/job-lists/SavedJobsScreen';
export { OnboardingScreen } from '@/components/seeker/onboarding/OnboardingScreen';
export { ProfileScreen } from '@/components/seeker/profile/ProfileScreen';
export { PasskeysScreen } from '@/components/settings/PasskeysScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { InstallOffer } from '@/components/web-app/InstallOffer';

for (const [namespace, translated] of Object.entries(lateNamespaces)) {
  for (const [locale, texts] of Object.entries(translated)) i18n.addResourceBundle(locale, namespace, texts);
}
