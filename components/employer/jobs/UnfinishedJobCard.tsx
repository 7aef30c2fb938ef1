import type { Href } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { useDraftActions } from '@/lib/features/jobs/drafts';
import { useFormat } from '@/lib/translations/format';
import type { JobDraft } from '@/stores/job-drafts';
import { cardAction } from './card-action';

function editorOf({ id, kind, jobId }: JobDraft): Href {
  if (kind === 'edit') return `/employer/job/${jobId}/edit?draft=${id}`;
  return `/employer/job/new?draft=${id}${kind === 'copy' ? `&copyOf=${jobId}` : ''}`;
}

export function UnfinishedJobCard({ draft }: { draft: JobDraft }): ReactElement {
  const { t } = useTranslation(['myJobs', 'jobEditor', 'common']);
  const { ago } = useFormat();
  const { discard } = useDraftActions();
  const [asking, setAsking] = useState(false);
  const title = draft.values.title?.trim() || t('jobEditor:untitled');
  const state = t(`unfinished.${draft.kind}`);

  return (
    <Card
      role="group"
      aria-label={`${state}: ${title}`}
      className="grow gap-3 border border-dashed border-outline"
    >
      <View className="grow items-start gap-2">
        <Pill tone="action" icon="create" label={state} />
        <Text variant="cardTitle" heading={2} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {t('unfinished.changed', { ago: ago(draft.changedAt) })}
        </Text>
      </View>
      <ButtonRow>
        <Button {...cardAction(t('jobEditor:resume.confirm'), title)} href={editorOf(draft)} />
        <Button {...cardAction(t('common:discard'), title)} tone="neutral" onPress={() => setAsking(true)} />
      </ButtonRow>
      <Dialog
        visible={asking}
        icon="trash-outline"
        tone="danger"
        title={t('unfinished.discardTitle')}
        text={t('unfinished.discardText', { title })}
        confirm={{ label: t('common:discard'), onPress: () => void discard(draft.id) }}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
