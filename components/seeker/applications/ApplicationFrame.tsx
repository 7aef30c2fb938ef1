import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Card } from '@/components/shared/content/Card';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { logoUri } from '@/lib/core/config';
import { useFormat } from '@/lib/translations/format';
import { type Standing, StatusPill } from './StatusPill';

interface Props {
  title: string;
  companyName: string;
  logoUrl: string | null;
  status: Standing;
  appliedAt?: string | number;
  isNews?: boolean;
  children: ReactNode;
}

/** What a sent application's card and a queued one's have in common. */
export function ApplicationFrame({
  title,
  companyName,
  logoUrl,
  status,
  appliedAt,
  isNews,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('applications');
  const { ago } = useFormat();
  return (
    <Card role="article" aria-label={title} className="grow gap-3">
      {isNews && (
        <View className="pointer-events-none absolute -inset-px rounded-2xl border-2 border-action" />
      )}
      <ChipRow className="justify-between">
        <ChipRow className="shrink">
          <StatusPill status={status} />
          {isNews && <Pill tone="action" label={t('news')} />}
        </ChipRow>
        {appliedAt !== undefined && (
          <Text variant="caption" color="muted">
            {t('applied', { ago: ago(appliedAt) })}
          </Text>
        )}
      </ChipRow>
      <View className="gap-2">
        <View className="flex-row items-center gap-2">
          <Avatar name={companyName} uri={logoUri(logoUrl)} size={32} />
          <Text variant="small" weight="medium" color="muted">
            {companyName}
          </Text>
        </View>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
