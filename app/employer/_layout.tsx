import type { ReactElement } from 'react';
import { RoleStack } from '@/components/navigation/RoleStack';

export default function EmployerLayout(): ReactElement {
  return (
    <RoleStack
      role="employer"
      pages={['company', 'job/new', 'job/upload', 'job/[id]/edit', 'job/[id]/applicants']}
    />
  );
}
