import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '@/components/shared/layout/TabItem';
import { TabLayout } from '@/components/shared/layout/TabLayout';
import { useBadges } from '@/lib/features/account/account';
import { useKeepRecentChatsLoaded } from '@/lib/features/chat/recent-chats';

interface RoleTab extends Omit<Tab, 'title'> {
  name: 'discover' | 'applications' | 'jobs' | 'applicants' | 'chats' | 'settings';
}

export function RoleTabs({ home, applications }: Record<'home' | 'applications', RoleTab>): ReactElement {
  const { t } = useTranslation();
  const badges = useBadges();
  useKeepRecentChatsLoaded();
  const tabs: RoleTab[] = [
    home,
    { ...applications, count: badges?.applications },
    { name: 'chats', icon: 'chatbubbles', count: badges?.unreadMessages },
    { name: 'settings', icon: 'settings' },
  ];
  return <TabLayout tabs={tabs.map((tab) => ({ ...tab, title: t(`tab.${tab.name}`) }))} />;
}
