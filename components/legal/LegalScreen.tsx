import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { Direction } from '@/components/shared/layout/Direction';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { QueryState } from '@/components/shared/states/QueryState';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { baseLocaleOf, LANGUAGES } from '@/domain/languages/locales';
import { BASE_LOCALES, type BaseLocale } from '@/domain/vocabulary';
import { LEGAL_PAGES, type LegalPage, useOperator } from '@/lib/features/legal/public-pages';
import { useLocale } from '@/lib/translations/i18n';
import { deleteAccount } from '@/lib/translations/legal/delete-account';
import type { LegalDocument, Section as SectionTexts } from '@/lib/translations/legal/documents';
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

function SectionCard({ heading, paragraphs }: SectionTexts): ReactElement {
  return (
    <Section title={heading}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Section>
  );
}

function OperatorCard(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <QueryState query={useOperator()} skeleton={<Skeleton className="h-36 rounded-2xl" />}>
      {({ name, address, email }) => (
        <SectionCard heading={t('operator')} paragraphs={[`${name}\n${address}`, email]} />
      )}
    </QueryState>
  );
}

export function LegalScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const locale = useLocale();
  const base = baseLocaleOf(locale);
  const [shown = base, show] = useState<BaseLocale>();
  const params = useLocalSearchParams();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  if (!page) return <NotFoundScreen />;

  return (
    <PushedScreen over="settings" title={t(`page.${page}`)}>
      <ScrollBody>
        {locale !== base && (
          <ChoiceChips
            label={t('onlyGermanAndEnglish')}
            options={BASE_LOCALES}
            labelOf={(option) => LANGUAGES[option].name}
            value={shown}
            onChange={show}
          />
        )}
        {page === 'imprint' && <OperatorCard />}
        <Direction value="ltr" className="gap-4">
          {DOCUMENTS[page][shown].map((section) => (
            <SectionCard key={section.heading} {...section} />
          ))}
        </Direction>
        {page !== 'imprint' && <OperatorCard />}
        <LegalLinks pages={LEGAL_PAGES.filter((other) => other !== page)} />
      </ScrollBody>
    </PushedScreen>
  );
}
