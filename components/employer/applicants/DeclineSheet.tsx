import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { RadioList } from '@/components/shared/forms/RadioList';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { DECLINE_REASONS, type DeclineReason } from '@/domain/vocabulary';
import { showToast } from '@/lib/device/toast';
import { useDecline } from '@/lib/features/applications/applicants';

const OPTIONS = ['none', ...DECLINE_REASONS] as const;

export interface Declining {
  ids: string[];
  /** Given when it is about one applicant's card. */
  name?: string;
}

interface DeclineSheetProps extends Declining {
  onDeclined: () => void;
  onClose: () => void;
}

export function DeclineSheet({ ids, name, onDeclined, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation(['applicants', 'common']);
  const decline = useDecline();
  const [reason, setReason] = useState<DeclineReason>();

  const tellOutcome = (count: number): void => {
    const done = t('declining.done', { count });
    if (count === ids.length) showToast('success', done);
    else if (name) showToast('info', t('tooLate', { name }));
    else showToast('info', `${done} ${t('declining.gone', { count: ids.length - count })}`);
  };

  const send = (): void =>
    decline.mutate(
      { applicationIds: ids, reason },
      {
        onSuccess: ({ items }) => {
          onDeclined();
          onClose();
          tellOutcome(items.length);
        },
      },
    );

  return (
    <Sheet
      visible
      title={name ? t('declining.titleNamed', { name }) : t('declining.title', { count: ids.length })}
      onClose={() => !decline.isPending && onClose()}
      footer={
        <>
          <ErrorNotice error={decline.error} />
          <Button variant="danger" label={t('decline')} busy={decline.isPending} onPress={send} />
        </>
      }
    >
      <Text color="muted">{t('declining.effect')}</Text>
      <RadioList
        optional
        label={t('declining.reason')}
        options={OPTIONS}
        labelOf={(option) =>
          option === 'none' ? t('declining.noReason') : t(`common:declineReason.${option}`)
        }
        value={reason ?? 'none'}
        onChange={(option) => setReason(option === 'none' ? undefined : option)}
      />
    </Sheet>
  );
}
