import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { useIsWide } from '@/components/shared/layout/use-is-wide';

export function UploadButton(): ReactElement {
  const { t } = useTranslation('upload');
  const link = { icon: 'cloud-upload-outline', label: t('title'), href: '/employer/job/upload' } as const;
  return useIsWide() ? (
    <Button compact variant="secondary" className="mr-2" {...link} />
  ) : (
    <IconButton {...link} />
  );
}
