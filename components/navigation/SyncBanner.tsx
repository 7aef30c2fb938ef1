import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Banner } from '@/components/shared/states/Banner';
import { useOptionalSession, useOutbox, useSession } from '@/lib/core/session';
import { useConnection, useIsOffline } from '@/stores/connection';

function SessionBanners(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const offline = useIsOffline();
  // In a tunnel everything waits, and that is no reason to throw anything away.
  const cutOff = useConnection(({ socketDown, apiDown }) => socketDown && apiDown);
  const stuck = useOutbox((outbox) => outbox.stuck);
  const { outbox } = useSession();
  return (
    <>
      {offline && <Banner icon="cloud-offline-outline" text={t('common:offlineBanner')} />}
      {stuck && !cutOff && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          text={stuck.kind === 'message' ? t('stuckMessage') : t('stuckSwipe', { title: stuck.card.title })}
        >
          <Button compact variant="link" label={t('common:retry')} onPress={outbox.flush} />
          <Button
            compact
            variant="link"
            label={t('common:discard')}
            onPress={() => void outbox.discard(stuck.clientId)}
          />
        </Banner>
      )}
    </>
  );
}

export function SyncBanner(): ReactElement | null {
  return useOptionalSession() && <SessionBanners />;
}
