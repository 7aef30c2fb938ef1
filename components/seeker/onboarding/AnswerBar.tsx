import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { MicButton } from '@/components/dictation/MicButton';
import { useDictation } from '@/components/dictation/use-dictation';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { PillInput } from '@/components/shared/forms/PillInput';
import { Column } from '@/components/shared/layout/Column';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { hasAnswer } from '@/lib/features/onboarding/dialogue';
import type { Onboarding } from '@/lib/features/onboarding/use-onboarding';
import { type Step, useOnboardingDraft } from '@/stores/onboarding-draft';

const setUnsent = (unsent: string): void => useOnboardingDraft.setState({ unsent });

function AnswerInput({ onboarding, step }: { onboarding: Onboarding; step: Step }): ReactElement {
  const { t } = useTranslation(['onboarding', 'pickers']);
  const wide = useIsWide();
  const unsent = useOnboardingDraft((draft) => draft.unsent);
  const dictation = useDictation(unsent, setUnsent);
  const sendable = unsent.trim() !== '' && !['place', 'recogniser'].includes(onboarding.waitingFor ?? '');

  // On a phone the cursor brings the keyboard, so it comes only where there is nothing to tap yet.
  const input = useRef<TextInput>(null);
  const opening = (step === 'firstName' || step === 'skills') && onboarding.dialogue.exchanges.length === 0;
  const wantsCursor = wide || (opening && !hasAnswer(onboarding.dialogue, step));
  useEffect(() => {
    if (wantsCursor) input.current?.focus();
  }, [wantsCursor, step]);

  const send = (): void => {
    if (!sendable) return;
    dictation.cancel();
    onboarding.send();
    // Only the name is followed by more typing. Otherwise the keyboard would cover the chips that come next.
    if (!wide && step !== 'firstName') Keyboard.dismiss();
  };

  return (
    <>
      {dictation.problem && <Notice announced icon="mic-off" text={dictation.problem} />}
      <View className="flex-row items-end gap-2">
        <PillInput
          label={t('answer')}
          placeholder={
            dictation.status === 'listening' ? t('pickers:dictation.listening') : t(`placeholder.${step}`)
          }
          ref={input}
          autoComplete="off"
          enterKeyHint="send"
          submitBehavior="submit"
          value={unsent}
          trailing={dictation.status !== 'unavailable' && <MicButton dictation={dictation} />}
          onChangeText={(typed) => {
            dictation.cancel();
            setUnsent(typed);
          }}
          onEnter={send}
          onSubmitEditing={send}
        />
        <IconButton icon="arrow-up" tone="primary" label={t('send')} disabled={!sendable} onPress={send} />
      </View>
    </>
  );
}

export function AnswerBar({ onboarding }: { onboarding: Onboarding }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { dialogue, step, waitingFor, failure, goOn, save } = onboarding;
  const hasUnsent = useOnboardingDraft(({ unsent }) => unsent.trim() !== '');
  // It is there before the first tick, so that the chips do not jump when it would appear.
  const awaitsTicks =
    step === 'areas' ||
    (step === 'skills' && dialogue.answers.skills.length + dialogue.offeredSkills.length > 0);

  return (
    <View className="border-t border-hairline bg-surface">
      <Column className="gap-2 px-4 py-3">
        {waitingFor === 'recogniser' && <Notice announced icon="time" text={t('loading')} />}
        <ErrorNotice error={failure?.error} onRetry={step && failure?.retry} />
        {awaitsTicks && (
          <Button
            label={t('common:next')}
            disabled={!hasAnswer(dialogue, step) && !hasUnsent}
            onPress={goOn}
          />
        )}
        {step ? (
          <AnswerInput onboarding={onboarding} step={step} />
        ) : (
          <Button
            label={failure ? t('common:retry') : t('finish')}
            busy={waitingFor === 'save'}
            onPress={save}
          />
        )}
      </Column>
    </View>
  );
}
