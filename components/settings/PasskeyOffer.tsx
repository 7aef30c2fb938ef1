import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferBanner } from '@/components/shared/states/OfferBanner';
import { PASSKEYS_PATH } from '@/domain/screen-paths';
import { passkeysSupported } from '@/lib/device/passkeys';
import { closePasskeyOffer } from '@/lib/features/account/passkey-offer';
import { useAddPasskey, usePasskeys } from '@/lib/features/account/passkeys';

export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation('passkeys');
  const add = useAddPasskey(() => router.navigate({ pathname: PASSKEYS_PATH, params: { step: 'confirm' } }));
  const hasNone = usePasskeys().data?.items.length === 0;
  if (!hasNone || !passkeysSupported()) return null;
  return (
    <OfferBanner
      text={t('offer')}
      accept={{ label: t('add'), busy: add.isPending, onPress: add.mutate }}
      decline={{ label: t('notNow'), onPress: closePasskeyOffer }}
    />
  );
}
