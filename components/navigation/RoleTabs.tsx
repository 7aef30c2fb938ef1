import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { PasskeyOffer } from '@/components/settings/PasskeyOffer';
import { ScreenBannerContext } from '@/components/shared/layout/Screen';
import { TabLayout } from '@/components/shared/layout/TabLayout';
import { usePasskeyOfferIsDue } from '@/lib/features/account/passkey-offer';
import { useRecentChats } from '@/lib/features/chat/recent-chats';
import { InstallOffer } from './lazy-parts';
import { useRoleTabs } from './use-role-tabs';

function InstallOfferOverOwnList(): ReactNode {
  return ['/seeker/applications', '/employer/jobs'].includes(usePathname()) && <InstallOffer />;
}

export function RoleTabs(): ReactElement {
  const tabs = useRoleTabs();
  const banner = useContext(ScreenBannerContext);
  const offersPasskey = usePasskeyOfferIsDue();
  useRecentChats();

  const banners = (
    <>
      {banner}
      {offersPasskey ? <PasskeyOffer /> : <InstallOfferOverOwnList />}
    </>
  );
  return (
    <ScreenBannerContext value={banners}>
      <TabLayout tabs={tabs} />
    </ScreenBannerContext>
  );
}
