import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { useDownloadData } from '@/lib/features/account/export';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DataCard(): ReactElement {
  const { t } = useTranslation('settings');
  const download = useDownloadData();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <SettingsCard title={t('data')}>
        <SettingsRow
          icon="download-outline"
          label={t('download')}
          hint={t(download.isPending ? 'downloading' : 'downloadHint')}
          disabled={download.isPending}
          onPress={() => download.mutate(t('fileName'))}
        />
        <SettingsRow
          danger
          icon="trash-outline"
          label={t('deleteAccount')}
          onPress={() => setDeleting(true)}
        />
      </SettingsCard>
      <ErrorNotice error={download.error} />
      <DeleteAccountDialog visible={deleting} onClose={() => setDeleting(false)} />
    </>
  );
}
