import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { ActionChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { LIMITS } from '@/domain/limits';
import { withGenderMarker } from '@/lib/features/jobs/gender-marker';
import type { SectionProps } from './job-form';

export function WorkSection({ form: { control, setValue } }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const marked = withGenderMarker(useWatch({ control, name: 'title' }));

  return (
    <Section title={t('section.work')}>
      <View className="gap-2">
        <FormTextField
          control={control}
          name="title"
          label={t('field.title')}
          placeholder={t('example.title')}
          autoComplete="off"
        />
        {marked && (
          <ChipRow>
            <ActionChip
              icon="add"
              label={t('addMarker')}
              onPress={() => setValue('title', marked, { shouldDirty: true })}
            />
            <Text variant="caption" color="muted" className="grow basis-32">
              {t('markerWhy')}
            </Text>
          </ChipRow>
        )}
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('field.description')}
        placeholder={t('example.description')}
        multiline
        limit={LIMITS.jobDescription.max}
      />
    </Section>
  );
}
