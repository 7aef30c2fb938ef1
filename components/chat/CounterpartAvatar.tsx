import type { ReactElement } from 'react';
import { Avatar } from '@/components/shared/content/Avatar';
import { IconDisc } from '@/components/shared/content/IconDisc';
import type { Conversation } from '@/domain/types/chat';
import { logoUri } from '@/lib/core/config';

interface CounterpartAvatarProps {
  counterpart: Conversation['counterpart'];
  size: number;
}

export function CounterpartAvatar({ counterpart, size }: CounterpartAvatarProps): ReactElement {
  if (counterpart.deleted) return <IconDisc icon="person-outline" tone="neutral" size={size} />;
  return <Avatar name={counterpart.name} uri={logoUri(counterpart.logoUrl)} size={size} />;
}
