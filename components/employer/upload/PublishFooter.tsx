import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Footer } from '@/components/shared/layout/Footer';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { ReviewedRow, UploadPlan } from '@/domain/uploads/plan';
import { showToast } from '@/lib/device/toast';
import { withAnswers } from '@/lib/features/uploads/corrections';
import { useSendJobs } from '@/lib/features/uploads/requests';
import { UploadProgress } from './UploadProgress';

interface PublishFooterProps {
  plan: UploadPlan;
  isPublic: boolean;
  onChangeRows: (change: (rows: ReviewedRow[]) => ReviewedRow[]) => void;
}

const leave = (): void => router.dismissTo('/employer/jobs');

export function PublishFooter({ plan, isPublic, onChangeRows }: PublishFooterProps): ReactElement {
  const { t } = useTranslation(['upload', 'common']);
  const [done, setDone] = useState(0);
  const sending = useSendJobs((sent, refused) => {
    setDone((before) => before + sent.length);
    onChangeRows((rows) => withAnswers(rows, sent, refused));
  });
  const ready = plan.rows.flatMap(({ send }) => (send ? { ...send, isPublic } : []));
  const problems = plan.rows.filter(({ problem }) => problem).length;
  const nothingLeft = sending.isSuccess && ready.length + problems + plan.gone.length === 0;

  useEffect(() => {
    if (nothingLeft) leave();
  }, [nothingLeft]);

  const publish = (): void => {
    setDone(0);
    sending.mutate(ready, { onSuccess: (count) => count > 0 && showToast('success', t('saved', { count })) });
  };

  if (sending.isPending) {
    const progress = { done, total: sending.variables.length };
    return (
      <Footer>
        <UploadProgress label={t('sending', progress)} progress={progress} />
      </Footer>
    );
  }
  return (
    <Footer>
      <ErrorNotice error={sending.error} />
      {problems > 0 && (
        <Text variant="small" color="muted" className="text-center">
          {t('staysOut', { count: problems })}
        </Text>
      )}
      {ready.length > 0 ? (
        <Button label={t('publish', { count: ready.length })} onPress={publish} />
      ) : (
        <Button label={t('common:done')} onPress={leave} />
      )}
    </Footer>
  );
}
