import { useTranslation } from 'react-i18next';
import type { Tab } from '@/components/shared/layout/TabItem';
import { useSession } from '@/lib/core/session';
import { useBadges } from '@/lib/features/account/account';

const OWN_TABS = {
  seeker: [
    { name: 'discover', icon: 'albums' },
    { name: 'applications', icon: 'paper-plane' },
  ],
  employer: [
    { name: 'jobs', icon: 'briefcase' },
    { name: 'applicants', icon: 'people' },
  ],
} as const;

export function useRoleTabs(): Tab[] {
  const { t } = useTranslation();
  const badges = useBadges();
  const [home, applications] = OWN_TABS[useSession().role];
  const tabs = [
    home,
    { ...applications, count: badges?.applications },
    { name: 'chats', icon: 'chatbubbles', count: badges?.unreadMessages },
    { name: 'settings', icon: 'settings' },
  ] as const;
  return tabs.map((tab) => ({ ...tab, title: t(`tab.${tab.name}`) }));
}
