import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Column } from '@/components/shared/layout/Column';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { pickFile, type PickedFile } from '@/lib/device/pick-file';
import { showFailure } from '@/lib/device/toast';
import { type JobFile, useReadJobFile } from '@/lib/features/uploads/job-file';
import { ChooseFile } from './ChooseFile';
import { Preview } from './Preview';
import { UploadProgress } from './UploadProgress';

export function UploadScreen(): ReactElement {
  const { t } = useTranslation('upload');
  const [file, setFile] = useState<JobFile>();
  const [reading, progress] = useReadJobFile();

  const read = (source: PickedFile | JobFile): void =>
    reading.mutate(source, { onSuccess: (result) => typeof result === 'object' && setFile(result) });
  const choose = (): void => void pickFile().then((picked) => picked && read(picked), showFailure);

  const failure =
    typeof reading.data === 'string' ? (
      <Notice kind="error" text={t(`fileProblem.${reading.data}`)} />
    ) : (
      <ErrorNotice error={reading.error} />
    );

  const body = (): ReactElement => {
    if (reading.isPending)
      return (
        <Column className="flex-1 justify-center p-8">
          <UploadProgress
            label={progress ? t('reading', { ...progress }) : t('opening')}
            progress={progress}
          />
        </Column>
      );
    if (!file) return <ChooseFile failure={failure} onChoose={choose} />;
    return (
      <Preview
        file={file}
        failure={failure}
        onChangeRows={(change) => setFile((now) => now && { ...now, rows: change(now.rows) })}
        onChangeColumns={(columns) => read({ ...file, table: { ...file.table, columns } })}
        onChoose={choose}
      />
    );
  };

  return (
    <PushedScreen over="jobs" title={t('title')}>
      {body()}
    </PushedScreen>
  );
}
