import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Button } from '@/components/shared/controls/Button';
import type { QueuedSwipe } from '@/lib/core/outbox/items';
import { useSession } from '@/lib/core/session';
import { showFailure } from '@/lib/device/toast';
import { useErrorText } from '@/lib/translations/error-text';
import { ApplicationFrame } from './ApplicationFrame';

/** An application that the server did not take. Only this device knows of it. */
export function RefusedCard({
  swipe: { card, clientId, refusedWith },
}: {
  swipe: QueuedSwipe;
}): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const errorText = useErrorText();
  const { outbox } = useSession();
  const action = t('common:discard');
  return (
    <ApplicationFrame
      title={card.title}
      companyName={card.companyName}
      logoUrl={card.logoUrl}
      status="refused"
    >
      <Fact icon="information-circle-outline" text={errorText({ code: refusedWith })} />
      <View className="mt-auto border-t border-hairline pt-3">
        <Button
          compact
          variant="tinted"
          tone="neutral"
          label={action}
          aria-label={t('actionFor', { action, title: card.title })}
          onPress={() => void outbox.discard(clientId).catch(showFailure)}
        />
      </View>
    </ApplicationFrame>
  );
}
