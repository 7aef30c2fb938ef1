import { type ReactElement, useContext, useEffect } from 'react';
import { PasskeyOffer } from '@/components/settings/PasskeyOffer';
import { ScreenBannerContext } from '@/components/shared/layout/Screen';
import { TabLayout } from '@/components/shared/layout/TabLayout';
import { useRecentChats } from '@/lib/features/chat/recent-chats';
import { useAuth } from '@/stores/auth';
import { ChatScreen } from './screens';
import { useRoleTabs } from './use-role-tabs';

export function RoleTabs(): ReactElement {
  const tabs = useRoleTabs();
  const banner = useContext(ScreenBannerContext);
  const offersPasskey = useAuth((state) => state.offersPasskey);
  const hasChats = useRecentChats().length > 0;
  useEffect(() => {
    if (hasChats) void ChatScreen.preload();
  }, [hasChats]);

  const banners = (
    <>
      {banner}
      {offersPasskey && <PasskeyOffer />}
    </>
  );
  return (
    <ScreenBannerContext value={banners}>
      <TabLayout tabs={tabs} />
    </ScreenBannerContext>
  );
}
