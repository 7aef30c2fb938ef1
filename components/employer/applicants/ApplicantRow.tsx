import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Button } from '@/components/shared/controls/Button';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import { IconButton } from '@/components/shared/controls/IconButton';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import type { Applicant } from '@/domain/types/application';
import { compareSkills, type WantedSkills } from '@/lib/features/applications/compare-skills';
import { ApplicantHeading } from './ApplicantHeading';
import { ApplicantSkills } from './ApplicantSkills';
import { applicantChatPath } from './chat-path';
import { Decision, type DecisionProps } from './Decision';

interface ApplicantRowProps extends DecisionProps, WantedSkills {
  isNew: boolean;
  selected: boolean;
  onSelect: (ids: string[], selected: boolean) => void;
  onMenu: (applicant: Applicant) => void;
}

/** A card on a phone and a row on a laptop. Memoised, so that ticking one does not draw sixty again. */
export const ApplicantRow = memo(function ApplicantRow({
  applicant,
  isNew,
  selected,
  onSelect,
  onDecline,
  onMenu,
  ...wanted
}: ApplicantRowProps): ReactElement {
  const { t } = useTranslation('applicants');
  const wide = useIsWide();
  const { id, firstName: name, status, skills, conversationId } = applicant;
  const comparison = skills && compareSkills(skills, wanted);

  const heading = (
    <>
      {status === 'pending' && (
        <View className="-ml-2.5 mr-1">
          <Checkbox
            hideLabel
            label={t('select.one', { name })}
            checked={selected}
            onChange={(checked) => onSelect([id], checked)}
          />
        </View>
      )}
      <ApplicantHeading
        applicant={applicant}
        isNew={isNew}
        required={wanted.requiredSkills.length}
        missing={comparison?.missingRequired.length ?? 0}
      />
    </>
  );
  const actions = conversationId ? (
    <Button
      compact
      variant="tinted"
      icon="chatbubble-outline"
      label={t('openChat')}
      aria-label={t('openChatNamed', { name })}
      href={applicantChatPath(conversationId)}
    />
  ) : (
    <Decision applicant={applicant} onDecline={onDecline} />
  );
  const menu = (
    <View className="-mr-2.5">
      <IconButton icon="ellipsis-vertical" label={t('menu', { name })} onPress={() => onMenu(applicant)} />
    </View>
  );

  return (
    <Card flush role="group" aria-label={name}>
      {wide && comparison ? (
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="w-[33%] flex-row items-center">{heading}</View>
          <View className="flex-1">
            <ApplicantSkills {...comparison} />
          </View>
          <View className="max-w-[30%]">{actions}</View>
          {menu}
        </View>
      ) : (
        <View className="gap-3 px-4 py-3">
          <View className="flex-row items-start">
            {heading}
            {menu}
          </View>
          {comparison && <ApplicantSkills {...comparison} />}
          {comparison && actions}
        </View>
      )}
    </Card>
  );
});
