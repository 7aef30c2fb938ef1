import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { SwitchRow } from '@/components/shared/settings/SwitchRow';
import { Notice } from '@/components/shared/states/Notice';
import type { JobTable } from '@/domain/uploads/job-table';
import type { JobFile } from '@/lib/features/uploads/job-file';
import { ColumnsSheet } from './ColumnsSheet';

interface FileCardProps {
  file: JobFile;
  isPublic: boolean;
  onChangePublic: (isPublic: boolean) => void;
  onChangeColumns: (columns: JobTable['columns']) => void;
  onChoose: () => void;
}

export function FileCard({
  file,
  isPublic,
  onChangePublic,
  onChangeColumns,
  onChoose,
}: FileCardProps): ReactElement {
  const { t } = useTranslation(['upload', 'jobEditor']);
  const [mapping, setMapping] = useState(false);
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconDisc icon="document-text-outline" size={44} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="small" color="muted">
              {t('rows', { count: file.rows.length })}
            </Text>
          </View>
        </View>
        {!file.table.columns.includes('title') && <Notice kind="warning" text={t('columns.noTitle')} />}
        <ButtonRow>
          <Button compact variant="tinted" label={t('columns.open')} onPress={() => setMapping(true)} />
          <Button compact variant="tinted" tone="neutral" label={t('chooseOther')} onPress={onChoose} />
        </ButtonRow>
      </View>
      <SwitchRow
        icon="globe-outline"
        label={t('jobEditor:field.isPublic')}
        hint={isPublic ? t('jobEditor:publicMeans') : t('jobEditor:privateMeans')}
        value={isPublic}
        onChange={onChangePublic}
      />
      {mapping && (
        <ColumnsSheet table={file.table} onApply={onChangeColumns} onClose={() => setMapping(false)} />
      )}
    </Card>
  );
}
