import { type ReactElement, useMemo } from 'react';
import { Text } from '@/components/shared/content/Text';
import { packOf } from '@/domain/languages/locales';
import { useRecogniser } from '@/lib/features/skills/recogniser';
import { i18n, useLocale } from '@/lib/translations/i18n';

interface Props {
  title: string;
  numberOfLines?: number;
}

function RecognisedOccupation({ title, numberOfLines }: Props): ReactElement | null {
  const locale = useLocale();
  const recogniser = useRecogniser();
  const id = useMemo(() => recogniser?.occupationOf(title)?.id, [recogniser, title]);
  if (!id) return null;
  return (
    <Text variant="small" weight="medium" color="action-ink" numberOfLines={numberOfLines}>
      {i18n.getResource(locale, 'occupations', id)}
    </Text>
  );
}

/** What an employer's title means, in a pack's language. German and English load no recogniser for it. */
export function OccupationLine(props: Props): ReactElement | null {
  return packOf(useLocale()) ? <RecognisedOccupation {...props} /> : null;
}
