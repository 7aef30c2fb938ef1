import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GoHome } from '@/components/navigation/GoHome';
import { stackOptions } from '@/components/navigation/stack-options';
import { useSession } from '@/stores/session';

export default function SignInLayout(): ReactElement {
  return useSession((state) => state.session) ? <GoHome /> : <Stack screenOptions={stackOptions} />;
}
