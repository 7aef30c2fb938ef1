import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import type { JobCard } from '@/domain/types/job';
import { useSave } from './use-save';

export function SaveButton({ card, saved }: { card: JobCard; saved: boolean }): ReactElement {
  const { t } = useTranslation('jobLists');
  const save = useSave();
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      tone={saved ? 'action' : 'neutral'}
      label={t(saved ? 'unsaveJob' : 'saveJob', { title: card.title })}
      onPress={() => void save(card, saved ? 'unsave' : 'save')}
    />
  );
}
