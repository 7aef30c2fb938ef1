import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GoHome } from '@/components/navigation/GoHome';
import { stackOptions } from '@/components/navigation/stack-options';
import { useOptionalSession } from '@/lib/core/session';

export default function SignInLayout(): ReactElement {
  return useOptionalSession() ? <GoHome /> : <Stack screenOptions={stackOptions} />;
}
