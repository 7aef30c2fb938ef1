import { applicants } from './screens/applicants';
import { colleagues } from './screens/colleagues';
import { company } from './screens/company';
import { drafts } from './screens/drafts';
import { install } from './screens/install';
import { jobEditor } from './screens/job-editor';
import { myJobs } from './screens/my-jobs';
import { onboarding } from './screens/onboarding';
import { pickers } from './screens/pickers';
import { profile } from './screens/profile';
import { upload } from './screens/upload';

/** What only the screens of `components/navigation/screens.ts` show. These texts load with them. */
export const lateNamespaces = {
  applicants,
  colleagues,
  company,
  drafts,
  install,
  jobEditor,
  myJobs,
  onboarding,
  pickers,
  profile,
  upload,
};
