import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Notice } from '@/components/shared/states/Notice';
import type { PastedAd } from '@/stores/job-drafts';
import { FIELD_ORDER } from './job-form';

const SHORT_QUOTE = 60;

/** What became of a pasted ad. */
export function AdSummary({
  ad: { kept, leftOut },
  onReplace,
}: {
  ad: PastedAd;
  onReplace: () => void;
}): ReactElement {
  const { t } = useTranslation('jobEditor');
  const [whole, setWhole] = useState(false);
  const keptLabels = FIELD_ORDER.filter((name) => kept.includes(name)).map((name) => t(`field.${name}`));
  const quotes = [...new Set(leftOut.map(({ reason }) => reason))].map((reason) => ({
    reason,
    text: leftOut.flatMap((part) => (part.reason === reason ? part.text : [])).join('\n'),
  }));
  const folds = quotes.some(({ text }) => text.length > SHORT_QUOTE);

  return (
    <Card className="gap-3">
      <Notice announced kind="success" text={t('paste.done')} />
      {keptLabels.length > 0 && (
        <Fact icon="create-outline" text={t('paste.kept', { fields: keptLabels.join(', ') })} />
      )}
      {quotes.length > 0 && (
        <View role="group" aria-label={t('paste.leftOut')} className="gap-2">
          <Text variant="label" heading={2}>
            {t('paste.leftOut')}
          </Text>
          {quotes.map(({ reason, text }) => (
            <View key={reason} className="gap-0.5 border-l-2 border-faint pl-3">
              <Text variant="small" weight="medium">
                {t(`paste.reason.${reason}`)}
              </Text>
              <Text selectable variant="small" color="muted" numberOfLines={folds && !whole ? 2 : undefined}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View className="-mx-3 -mb-2 flex-row flex-wrap justify-between">
        {folds && (
          <Button
            compact
            variant="link"
            aria-expanded={whole}
            label={t(whole ? 'paste.less' : 'paste.more')}
            onPress={() => setWhole(!whole)}
          />
        )}
        <Button compact variant="link" label={t('paste.another')} onPress={onReplace} />
      </View>
    </Card>
  );
}
