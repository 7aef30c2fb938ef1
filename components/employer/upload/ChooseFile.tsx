import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Headline } from '@/components/shared/content/Headline';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Button } from '@/components/shared/controls/Button';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { saveFile } from '@/lib/device/save-file';
import { showFailure } from '@/lib/device/toast';

/** Without it, Excel reads a CSV file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

export function ChooseFile({
  failure,
  onChoose,
}: {
  failure: ReactElement;
  onChoose: () => void;
}): ReactElement {
  const { t } = useTranslation('upload');
  const saveTemplate = (): void =>
    void saveFile({
      name: t('template.name'),
      type: 'text/csv',
      content: `${BYTE_ORDER_MARK}${t('template.header')}\r\n${t('template.example')}\r\n`,
    }).catch(showFailure);

  const footer = (
    <>
      {failure}
      <Button icon="document-text-outline" label={t('choose')} onPress={onChoose} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <View className="items-center gap-4 py-6">
        <IconDisc icon="cloud-upload-outline" size={72} />
        <Headline title={t('intro')} text={t('introText')} />
      </View>
      <Card className="gap-3">
        <Fact icon="document-text-outline" text={t('formats')} />
        <Fact icon="eye-outline" text={t('previewFirst')} />
        <Fact icon="refresh" text={t('again')} />
      </Card>
      <Button variant="link" icon="download-outline" label={t('template.save')} onPress={saveTemplate} />
    </ScrollBody>
  );
}
