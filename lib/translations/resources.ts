import { common } from './screens/common';
import { errors } from './screens/errors';
import { discover } from './screens/discover';
import { jobCard } from './screens/job-card';
import { notifications } from './screens/notifications';
import { safety } from './screens/safety';
import { onboarding } from './screens/onboarding';
import { pickers } from './screens/pickers';
import { profile } from './screens/profile';
import { problems } from './screens/problems';
import { navigation } from './screens/navigation';

export const namespaces = {
  common,
  errors,
  discover,
  jobCard,
  problems,
  pickers,
  onboarding,
  profile,
  navigation,
  notifications,
  safety,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}
