import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/navigation/SignedInOnly';
import { stackOptions } from '@/components/navigation/stack-options';

export default function BothRolesLayout(): ReactElement {
  return <SignedInOnly>{() => <Stack screenOptions={stackOptions} />}</SignedInOnly>;
}
