import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { itemsOf } from '@/lib/core/pages';
import { useSavedJobs } from '@/lib/features/discover/saved-jobs';

/** For Discover's header. It also keeps the saved jobs loaded, so that they open without a network. */
export function ListLinks(): ReactElement {
  const { t } = useTranslation('jobLists');
  const hasSaved = itemsOf(useSavedJobs().data).length > 0;
  return (
    <>
      <IconButton icon="list-outline" label={t('suggested.title')} href="/seeker/list" />
      <IconButton
        icon={hasSaved ? 'bookmark' : 'bookmark-outline'}
        label={t('saved.title')}
        href="/seeker/saved"
      />
    </>
  );
}
