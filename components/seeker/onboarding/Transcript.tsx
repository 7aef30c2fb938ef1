import { Fragment, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Headline } from '@/components/shared/content/Headline';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Column } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { type Line, transcript } from '@/lib/features/onboarding/transcript';
import type { Onboarding } from '@/lib/features/onboarding/use-onboarding';
import { AnswerBubble, GuideBubble, OwnBubble } from './Bubbles';
import { Choices } from './Choices';
import { useAnswerTexts, useGuideText } from './use-wording';

const GLIMPSE_OF_THE_ANSWER = 44;

/** A chosen chip goes with its question, so in a browser the next choices take over its focus. */
const catchFocus = Platform.OS === 'web' && {
  tabIndex: -1 as const,
  ref: (choices: (View & HTMLElement) | null): void => {
    if (document.activeElement === document.body) choices?.focus({ preventScroll: true });
  },
};

export function Transcript({ onboarding }: { onboarding: Onboarding }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { dialogue, step, waitingFor, correct } = onboarding;
  const answerTexts = useAnswerTexts(dialogue.answers);
  const guideText = useGuideText(dialogue);
  const lines = transcript(dialogue);
  const latest = lines.at(-1);
  const turnStart = lines.at(lines.at(-2)?.kind === 'hoursNoted' ? -2 : -1);

  // Each turn scrolls to its question rather than to the end, where many chips would push it out of sight.
  const scroller = useRef<ScrollView>(null);
  const [turn, setTurn] = useState({ top: 0 });
  useEffect(() => {
    scroller.current?.scrollTo({ y: turn.top - GLIMPSE_OF_THE_ANSWER, animated: false });
  }, [turn]);

  const scrollAgain = (): void => setTurn((same) => ({ ...same }));

  const bubble = (line: Line): ReactElement => {
    if (line.kind === 'said') return <OwnBubble text={line.said} />;
    if (line.kind !== 'answer') return <GuideBubble text={guideText(line)} latest={line === latest} />;
    const onCorrect = waitingFor === 'save' ? undefined : () => correct(line.step);
    return (
      <AnswerBubble step={line.step} said={line.said} answer={answerTexts[line.step]} onCorrect={onCorrect} />
    );
  };

  return (
    <ScrollView
      ref={scroller}
      {...scrollDefaults}
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={scrollAgain}
      // The hours unfold below the question.
      onContentSizeChange={() => step === 'jobType' && scrollAgain()}
    >
      <Column className="grow px-4 pb-3">
        <View className="max-w-md grow items-center justify-center gap-4 self-center px-2 py-8">
          <IconDisc icon="chatbubbles" tone="action" />
          <Headline title={t('intro.title')} text={t('intro.text')} />
        </View>
        {lines.map((line) => (
          <Fragment key={line.key}>
            {line === turnStart && (
              <View onLayout={({ nativeEvent }) => setTurn({ top: nativeEvent.layout.y })} />
            )}
            {bubble(line)}
          </Fragment>
        ))}
        <View key={`choices-${latest?.key}`} className="mt-3 web:outline-none" {...catchFocus}>
          {step && <Choices onboarding={onboarding} step={step} />}
        </View>
      </Column>
    </ScrollView>
  );
}
