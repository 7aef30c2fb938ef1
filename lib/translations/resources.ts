import { chat } from './screens/chat';
import { install } from './screens/install';
import { interview } from './screens/interview';
import { common } from './screens/common';
import { company } from './screens/company';
import { jobEditor } from './screens/job-editor';
import { applicants } from './screens/applicants';
import { myJobs } from './screens/my-jobs';
import { errors } from './screens/errors';
import { applications } from './screens/applications';
import { jobDetail } from './screens/job-detail';
import { jobLists } from './screens/job-lists';
import { discover } from './screens/discover';
import { jobCard } from './screens/job-card';
import { notifications } from './screens/notifications';
import { safety } from './screens/safety';
import { onboarding } from './screens/onboarding';
import { pickers } from './screens/pickers';
import { profile } from './screens/profile';
import { passkeys } from './screens/passkeys';
import { problems } from './screens/problems';
import { sentences } from './screens/sentences';
import { settings } from './screens/settings';
import { signIn } from './screens/sign-in';
import { legal } from './screens/legal';
import { navigation } from './screens/navigation';

export const namespaces = {
  common,
  company,
  jobEditor,
  applicants,
  myJobs,
  errors,
  applications,
  jobDetail,
  jobLists,
  discover,
  jobCard,
  problems,
  pickers,
  onboarding,
  profile,
  navigation,
  signIn,
  passkeys,
  settings,
  legal,
  notifications,
  safety,
  chat,
  sentences,
  interview,
  install,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}
