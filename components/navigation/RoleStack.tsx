import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import type { Role } from '@/domain/vocabulary';
import { SignedInOnly } from './SignedInOnly';
import { stackOptions } from './stack-options';

interface Props {
  role: Role;
  /** The routes that are pushed over the tabs. */
  pages: string[];
}

/** Onboarding until there is a profile or a company, and everything else from then on. */
export function RoleStack({ role, pages }: Props): ReactElement {
  return (
    <SignedInOnly role={role}>
      {({ profile, company }) => (
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={Boolean(profile ?? company)}>
            {['(tabs)', ...pages].map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!profile && !company}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      )}
    </SignedInOnly>
  );
}
