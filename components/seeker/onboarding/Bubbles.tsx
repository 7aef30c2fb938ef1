import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '@/components/shared/brand/Mark';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Rise } from '@/components/shared/overlays/Rise';
import { announce } from '@/lib/device/announce';
import type { Step } from '@/stores/onboarding-draft';

export function GuideBubble({ text, latest }: { text: string; latest: boolean }): ReactElement {
  useEffect(() => {
    if (latest) announce(text);
  }, [latest, text]);

  return (
    <Rise distance={12}>
      <View className="mt-4 flex-row items-end gap-2 pe-6">
        <View>
          <Mark size={28} />
        </View>
        <View className="max-w-md shrink rounded-[18px] rounded-es-md bg-bubble px-3.5 py-2.5">
          <Text>{text}</Text>
        </View>
      </View>
    </Rise>
  );
}

interface OwnBubbleProps {
  text: string;
  understood?: string;
  beside?: ReactNode;
}

export function OwnBubble({ text, understood, beside }: OwnBubbleProps): ReactElement {
  return (
    <View className="mt-2 flex-row items-center justify-end">
      <View className="w-[48px]">{beside}</View>
      <View className="max-w-md shrink gap-0.5 rounded-[18px] rounded-ee-md bg-action px-3.5 py-2.5">
        <Text color="inverse">{text}</Text>
        {understood ? <Fact icon="checkmark-circle" color="inverse" text={understood} /> : null}
      </View>
    </View>
  );
}

interface AnswerBubbleProps {
  step: Step;
  answer: string;
  said?: string;
  onCorrect?: () => void;
}

/** A settled answer. Under the user's own words it shows what was made of them. */
export function AnswerBubble({ step, answer, said, onCorrect }: AnswerBubbleProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'profile']);
  const label = t('correct', { label: t(`profile:field.${step}`) });
  const pencil = <IconButton icon="create-outline" label={label} disabled={!onCorrect} onPress={onCorrect} />;
  return !said || said.toLowerCase() === answer.toLowerCase().replace(/\s/g, ' ') ? (
    <OwnBubble text={answer} beside={pencil} />
  ) : (
    <OwnBubble text={said} understood={answer} beside={pencil} />
  );
}
