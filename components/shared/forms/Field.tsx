import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import { Announced } from '@/components/shared/states/Announced';

export interface FieldText {
  label: string;
  /** Leaves the label to screen readers, where the surroundings already say it. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldText {
  /** Lets an input name the hint and the error as its description. */
  notesId?: string;
  counter?: ReactElement;
  /** A button under the error that mends it. */
  remedy?: ReactElement;
  children: ReactNode;
}

/** A label above any input, with its hint and error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  notesId,
  counter,
  remedy,
  children,
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{optional ? t('optionalField', { label }) : label}</Text>}
      {children}
      {error || hint || counter ? (
        <View className="flex-row items-start gap-3">
          <View id={notesId} className="flex-1 gap-1">
            {error ? (
              <Announced text={error}>
                <Fact icon="alert-circle" text={error} color="danger-ink" />
              </Announced>
            ) : null}
            {remedy}
            {hint ? (
              <Text variant="small" color="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}
