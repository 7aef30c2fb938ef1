import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { LOCALES } from '@/domain/vocabulary';
import { chooseLanguage } from '@/lib/features/account/language';
import { useLocale } from '@/lib/translations/i18n';

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const client = useQueryClient();
  return (
    <ChoiceChips
      hideLabel
      label={t('language')}
      options={LOCALES}
      labelOf={(locale) => t(`common:language.${locale}`)}
      value={useLocale()}
      onChange={(locale) => chooseLanguage(client, locale)}
    />
  );
}
