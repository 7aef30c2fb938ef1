import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { SkillBoard } from '@/components/skills/SkillBoard';
import { LIMITS } from '@/domain/limits';
import { RADIUS_STEPS_KM } from '@/domain/radius';
import { AREAS, JOB_TYPE_PREFERENCES } from '@/domain/vocabulary';
import type { Onboarding } from '@/lib/features/onboarding/use-onboarding';
import { useFormat } from '@/lib/translations/format';
import type { Step } from '@/stores/onboarding-draft';
import { HoursChoices } from './HoursChoices';
import { TradePictures } from './TradePictures';
import { useAnswerTexts } from './use-wording';

interface ChoicesProps {
  onboarding: Onboarding;
  step: Step;
}

function Option(props: ButtonProps): ReactElement {
  return <Button compact variant="tinted" className="grow" {...props} />;
}

function QuickReplies({ onboarding, step, children }: ChoicesProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('onboarding');
  const answer = useAnswerTexts(onboarding.dialogue.answers)[step];
  return (
    <ChipRow>
      {answer ? <Option label={t('keep', { answer })} onPress={() => onboarding.confirm()} /> : null}
      {children}
    </ChipRow>
  );
}

function PlaceChoices({ onboarding }: Pick<ChoicesProps, 'onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'pickers']);
  const { dialogue, waitingFor, confirm, locate } = onboarding;
  const { job } = dialogue;
  const positionOffered = dialogue.offeredPlaces.length === 1;
  const denied = dialogue.exchanges.some(({ reply }) => reply === 'positionDenied');
  if (waitingFor === 'place') return <Fact icon="search" text={t('pickers:place.searching')} />;
  return (
    <>
      {dialogue.offeredPlaces.map((place) => (
        <Option
          key={`${place.label} ${place.lat}`}
          icon="location-outline"
          label={positionOffered ? t('searchHere') : place.label}
          onPress={() => confirm({ place })}
        />
      ))}
      {job && (
        <Option
          icon="briefcase-outline"
          label={t('searchAround', { place: job.place.label })}
          onPress={() => confirm({ place: job.place })}
        />
      )}
      {!positionOffered && !denied && (
        <Option
          icon="navigate"
          label={t('pickers:place.useDevice')}
          busy={waitingFor === 'position'}
          onPress={locate}
        />
      )}
    </>
  );
}

function SkillChoices({ onboarding: { dialogue, choose } }: Pick<ChoicesProps, 'onboarding'>): ReactElement {
  const selection = {
    value: dialogue.answers.skills,
    max: LIMITS.seekerSkills.max,
    onChange: (skills: string[]) => choose({ skills }),
  };
  return (
    <View className="gap-3">
      {dialogue.exchanges.at(-1)?.reply === 'skillsUnclear' && <TradePictures {...selection} />}
      <SkillBoard {...selection} suggestions={dialogue.offeredSkills} areas={dialogue.namedAreas} />
    </View>
  );
}

/** What can be tapped to answer the open question. */
export function Choices({ onboarding, step }: ChoicesProps): ReactElement {
  const { t } = useTranslation(['common', 'profile']);
  const format = useFormat();
  const { dialogue, choose, confirm } = onboarding;

  switch (step) {
    case 'firstName':
      return (
        <QuickReplies onboarding={onboarding} step={step}>
          {dialogue.exchanges.at(-1)?.names?.map((firstName) => (
            <Option key={firstName} label={firstName} onPress={() => confirm({ firstName })} />
          ))}
        </QuickReplies>
      );
    case 'skills':
      return <SkillChoices onboarding={onboarding} />;
    case 'areas':
      return (
        <ChoiceChips
          multiple
          hideLabel
          label={t('profile:field.areas')}
          options={AREAS}
          labelOf={(area) => t(`area.${area}`)}
          value={dialogue.answers.areas}
          onChange={(areas) => choose({ areas })}
        />
      );
    case 'jobType':
      return (
        <View className="gap-3">
          <HoursChoices onboarding={onboarding} />
          <ChipRow>
            {JOB_TYPE_PREFERENCES.map((jobType) => (
              <Option key={jobType} label={t(`jobType.${jobType}`)} onPress={() => confirm({ jobType })} />
            ))}
          </ChipRow>
        </View>
      );
    case 'place':
      return (
        <QuickReplies onboarding={onboarding} step={step}>
          <PlaceChoices onboarding={onboarding} />
        </QuickReplies>
      );
    case 'radiusKm':
      return (
        <ChipRow>
          {RADIUS_STEPS_KM.map((radiusKm) => (
            <Option
              key={radiusKm}
              className="grow !px-1"
              label={format.km(radiusKm)}
              onPress={() => confirm({ radiusKm })}
            />
          ))}
        </ChipRow>
      );
  }
}
