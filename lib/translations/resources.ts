import type { lateNamespaces } from './late-resources';
import type { serverNamespaces } from '@/domain/texts/server-namespaces';
import { chat } from './screens/chat';
import { interview } from './screens/interview';
import { common } from './screens/common';
import { errors } from './screens/errors';
import { applications } from './screens/applications';
import { jobDetail } from './screens/job-detail';
import { jobLists } from './screens/job-lists';
import { discover } from './screens/discover';
import { jobCard } from './screens/job-card';
import { notifications } from './screens/notifications';
import { safety } from './screens/safety';
import { passkeys } from './screens/passkeys';
import { problems } from './screens/problems';
import { sentences } from '@/domain/texts/sentences';
import { settings } from './screens/settings';
import { signIn } from './screens/sign-in';
import { legal } from './screens/legal';
import { navigation } from './screens/navigation';

/** What Welcome, Discover, Chat and the layouts show. These texts are in a browser's first load. */
export const namespaces = {
  common,
  errors,
  applications,
  jobDetail,
  jobLists,
  discover,
  jobCard,
  problems,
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
};

type Namespaces = typeof namespaces & typeof lateNamespaces & typeof serverNamespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}
