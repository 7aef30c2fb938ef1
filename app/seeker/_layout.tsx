import type { ReactElement } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';

export default function SeekerLayout(): ReactElement {
  return <RoleStack role="seeker" pages={['job/[id]', 'profile']} />;
}
