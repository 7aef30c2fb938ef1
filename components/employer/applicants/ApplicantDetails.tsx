import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { chatPath } from '@/domain/screen-paths';
import type { Applicant } from '@/domain/types/application';
import { useSession } from '@/lib/core/session';
import { compareSkills } from '@/lib/features/applications/compare-skills';
import { useColleagueName } from '@/lib/features/members/members';
import { ApplicantHeading, type ApplicantHeadingProps } from './ApplicantHeading';
import { ApplicantSkills } from './ApplicantSkills';
import { Decision, type DecisionProps } from './Decision';
import { SeekerFacts } from './SeekerFacts';

/** On a laptop one's own chat stands right beside. */
function WayToChat({ applicant }: { applicant: Applicant }): ReactElement | null {
  const { t } = useTranslation('applicants');
  const { userId } = useSession();
  const nameOf = useColleagueName();
  const wide = useIsWide();
  const { firstName: name, conversationId, chatMemberId } = applicant;
  if (chatMemberId && chatMemberId !== userId)
    return <Fact icon="chatbubble-outline" text={t('chatWith', { colleague: nameOf(chatMemberId) })} />;
  if (!conversationId || wide) return null;
  return (
    <Button
      compact
      variant="tinted"
      icon="chatbubble-outline"
      label={t('openChat')}
      aria-label={t('openChatNamed', { name })}
      href={chatPath(conversationId)}
    />
  );
}

export interface ApplicantDetailsProps extends ApplicantHeadingProps, DecisionProps {
  leading?: ReactNode;
  onMenu: (applicant: Applicant) => void;
}

export function ApplicantDetails({
  applicant,
  isNew,
  requiredSkills,
  niceSkills,
  leading,
  onMenu,
  ...decision
}: ApplicantDetailsProps): ReactElement {
  const { t } = useTranslation('applicants');
  const wide = useIsWide();
  const { firstName: name, status, skills } = applicant;
  const wanted = { requiredSkills, niceSkills };

  return (
    <View className="gap-3">
      <View className="flex-row items-start">
        {leading}
        <ApplicantHeading applicant={applicant} isNew={isNew} {...wanted} />
        <View className="-mr-2.5">
          <IconButton
            icon="ellipsis-vertical"
            label={t('menu', { name })}
            onPress={() => onMenu(applicant)}
          />
        </View>
      </View>
      {skills && (
        <>
          <ApplicantSkills whole={wide} {...compareSkills(skills, wanted)} />
          <SeekerFacts {...applicant} />
          {status === 'pending' ? (
            <Decision applicant={applicant} {...decision} />
          ) : (
            <WayToChat applicant={applicant} />
          )}
        </>
      )}
    </View>
  );
}
