import { common } from './screens/common';
import { errors } from './screens/errors';
import { problems } from './screens/problems';
import { navigation } from './screens/navigation';

export const namespaces = {
  common,
  errors,
  problems,
  navigation,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}
