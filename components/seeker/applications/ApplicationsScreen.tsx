import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/content/Fact';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsInView } from '@/lib/device/use-is-in-view';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PagedList } from '@/components/shared/states/PagedList';
import type { OwnApplication } from '@/domain/types/application';
import type { Page } from '@/domain/types/list';
import type { QueuedSwipe } from '@/lib/core/outbox/items';
import { useReadNews } from '@/lib/features/applications/news';
import { useOwnApplications, useQueuedApplications } from '@/lib/features/applications/own-applications';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationFrame } from './ApplicationFrame';
import { RefusedCard } from './RefusedCard';
import { WithdrawDialog } from './WithdrawDialog';

function QueuedCard({ swipe: { card, queuedAt } }: { swipe: QueuedSwipe }): ReactElement {
  const { t } = useTranslation('applications');
  return (
    <ApplicationFrame
      title={card.title}
      companyName={card.companyName}
      logoUrl={card.logoUrl}
      status="queued"
      appliedAt={queuedAt}
    >
      <Fact icon="cloud-offline-outline" text={t('queuedText')} />
    </ApplicationFrame>
  );
}

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation('applications');
  const sent = useOwnApplications();
  const queued = useQueuedApplications();
  const newsIds = useReadNews(useIsInView());
  const [withdrawing, setWithdrawing] = useState<OwnApplication>();

  const [first = { items: [], nextCursor: null }, ...later] = sent.data?.pages ?? [];
  const pages: Page<QueuedSwipe | OwnApplication>[] = [
    { ...first, items: [...queued, ...first.items] },
    ...later,
  ];

  return (
    <Screen title={t('title')} width="wide">
      <PagedList
        query={{ ...sent, data: sent.data || queued.length > 0 ? { pages } : undefined }}
        layout="grid"
        keyOf={(item) => ('card' in item ? (item.refusedWith ? item.clientId : item.card.id) : item.jobId)}
        renderItem={(item) =>
          'card' in item ? (
            item.refusedWith ? (
              <RefusedCard swipe={item} />
            ) : (
              <QueuedCard swipe={item} />
            )
          ) : (
            <ApplicationCard
              application={item}
              isNews={newsIds.includes(item.id)}
              onWithdraw={() => setWithdrawing(item)}
            />
          )
        }
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t('empty')}
            text={t('emptyText')}
            action={{ label: t('discover'), href: '/seeker/discover' }}
          />
        }
      />
      {withdrawing && <WithdrawDialog application={withdrawing} onClose={() => setWithdrawing(undefined)} />}
    </Screen>
  );
}
