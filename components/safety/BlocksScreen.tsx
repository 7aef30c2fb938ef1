import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Avatar } from '@/components/shared/content/Avatar';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { PagedList } from '@/components/shared/states/PagedList';
import type { Block } from '@/domain/types/account';
import { DELETED_USER } from '@/domain/vocabulary';
import { itemsOf } from '@/lib/core/pages';
import { showToast } from '@/lib/device/toast';
import { useBlocks, useUnblock } from '@/lib/features/safety/blocks';
import { useFormat } from '@/lib/translations/format';

function BlockCard({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const format = useFormat();
  const name = block.name === DELETED_USER ? t('common:deletedUser') : block.name;
  const unblock = useUnblock(block.id, () => showToast('success', t('blocks.done', { name })));

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <View className="shrink grow basis-48 flex-row items-center gap-3">
          <Avatar name={name} />
          <View className="flex-1">
            <Text weight="semibold">{name}</Text>
            <Text variant="small" color="muted">
              {t('blocks.since', { date: format.date(block.createdAt) })}
            </Text>
          </View>
        </View>
        <Button
          compact
          variant="tinted"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockName', { name })}
          busy={unblock.isPending}
          onPress={unblock.mutate}
        />
      </View>
      <ErrorNotice error={unblock.error} />
    </Card>
  );
}

export function BlocksScreen(): ReactElement {
  const { t } = useTranslation('safety');
  const blocks = useBlocks();
  const hint = (
    <Text variant="small" color="muted">
      {t('blocks.hint')}
    </Text>
  );

  return (
    <PushedScreen over="settings" title={t('blocks.title')}>
      <PagedList
        query={blocks}
        keyOf={({ id }) => id}
        renderItem={(block) => <BlockCard block={block} />}
        header={itemsOf(blocks.data).length > 0 ? hint : undefined}
        empty={<EmptyState icon="ban-outline" title={t('blocks.empty')} text={t('blocks.emptyText')} />}
      />
    </PushedScreen>
  );
}
