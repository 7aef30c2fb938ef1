import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ChoiceChips, type Choices } from '@/components/shared/forms/ChoiceChips';
import { RadioList } from '@/components/shared/forms/RadioList';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { LANGUAGES } from '@/domain/languages/locales';
import type { Locale } from '@/domain/vocabulary';
import { useOptionalSession } from '@/lib/core/session';
import { chooseLanguage, localesFor } from '@/lib/features/account/language';
import { errorText } from '@/lib/translations/error-text';
import { useLocale } from '@/lib/translations/i18n';

type LanguageField = Choices<Locale> & { value: Locale; onChange: (locale: Locale) => void };

function useLanguageField(onChosen?: () => void): LanguageField {
  const { t } = useTranslation('settings');
  const client = useQueryClient();
  const role = useOptionalSession()?.role;
  const current = useLocale();
  const choice = useMutation({
    mutationFn: (locale: Locale) => chooseLanguage(client, locale),
    networkMode: 'always',
    onSuccess: onChosen,
  });
  return {
    hideLabel: true,
    label: t('language'),
    hint: role === 'employer' ? t('employerLanguages') : undefined,
    error: choice.error ? errorText(choice.error) : undefined,
    options: localesFor(role),
    labelOf: (locale) => LANGUAGES[locale].name,
    value: choice.isPending ? choice.variables : current,
    onChange: (locale) => choice.mutate(locale),
  };
}

export function LanguageChoice(): ReactElement {
  return <ChoiceChips {...useLanguageField()} />;
}

/** Where there is no room for every language. */
export function LanguageButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const field = useLanguageField(close);
  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="globe-outline"
        label={field.labelOf(field.value)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={close}>
        <RadioList {...field} />
      </Sheet>
    </>
  );
}
