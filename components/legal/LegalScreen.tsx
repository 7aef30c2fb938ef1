import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Card } from '@/components/shared/content/Card';
import { Text } from '@/components/shared/content/Text';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { QueryState } from '@/components/shared/states/QueryState';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { LEGAL_PAGES, type LegalPage, useOperator } from '@/lib/features/legal/public-pages';
import { useLocale } from '@/lib/translations/i18n';
import { deleteAccount } from '@/lib/translations/legal/delete-account';
import type { LegalDocument, Section } from '@/lib/translations/legal/documents';
import { imprint } from '@/lib/translations/legal/imprint';
import { privacy } from '@/lib/translations/legal/privacy';
import { terms } from '@/lib/translations/legal/terms';
import { LegalLinks } from './LegalLinks';

const DOCUMENTS: Record<LegalPage, LegalDocument> = {
  privacy,
  terms,
  imprint,
  'delete-account': deleteAccount,
};

function SectionCard({ heading, paragraphs }: Section): ReactElement {
  return (
    <Card className="gap-3">
      <Text variant="cardTitle" heading={2}>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

function OperatorCard(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <QueryState query={useOperator()} skeleton={<Skeleton className="h-36 w-full" />}>
      {({ name, address, email }) => (
        <SectionCard heading={t('operator')} paragraphs={[`${name}\n${address}`, email]} />
      )}
    </QueryState>
  );
}

export function LegalScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const locale = useLocale();
  const params = useLocalSearchParams();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  if (!page) return <NotFoundScreen />;

  return (
    <Screen title={t(`page.${page}`)} back="/">
      <ScrollBody>
        {page === 'imprint' && <OperatorCard />}
        {DOCUMENTS[page][locale].map((section) => (
          <SectionCard key={section.heading} {...section} />
        ))}
        {page !== 'imprint' && <OperatorCard />}
        <LegalLinks pages={LEGAL_PAGES.filter((other) => other !== page)} />
      </ScrollBody>
    </Screen>
  );
}
