import { isFuture } from 'date-fns/isFuture';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Pill } from '@/components/shared/content/Pill';
import { Button } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { RadioList } from '@/components/shared/forms/RadioList';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { InterviewProposal } from '@/domain/schemas/chat';
import { useSendInterviewStep } from '@/lib/features/chat/interview';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { useFormat } from '@/lib/translations/format';
import { InterviewCard } from './InterviewCard';

interface AnswerProps {
  conversationId: string;
  proposalSeq: number;
  times: string[];
}

function Answer({ conversationId, proposalSeq, times }: AnswerProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const answer = useSendInterviewStep(conversationId);
  const [time, setTime] = useState(times.length === 1 ? times[0] : undefined);

  return (
    <View className="gap-1">
      {times.length > 0 && (
        <>
          <RadioList
            label={t('pick')}
            options={times}
            labelOf={format.slot}
            value={time}
            onChange={setTime}
          />
          <Button
            label={t('confirm')}
            disabled={!time || answer.isPending}
            onPress={() => time && answer.mutate({ step: 'choice', proposalSeq, time })}
          />
        </>
      )}
      <Button
        compact
        variant="link"
        label={t('askForOthers')}
        disabled={answer.isPending}
        onPress={() => answer.mutate({ step: 'other_times', proposalSeq })}
      />
      <ErrorNotice error={answer.error} />
    </View>
  );
}

interface ProposalCardProps {
  conversationId: string;
  active: boolean;
  entry: ChatEntry;
  proposal: InterviewProposal;
}

export function ProposalCard({ conversationId, active, entry, proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const { seq, delivery, outdated } = entry;
  const ahead = proposal.times.filter((time) => isFuture(time));
  const open = active && !outdated && delivery !== 'refused';
  const toAnswer = open && !delivery && seq !== undefined;
  const choosing = toAnswer && ahead.length > 0;
  const openState = ahead.length > 0 ? 'waiting' : 'passed';

  return (
    <InterviewCard entry={entry} icon="calendar" tone={open ? 'action' : 'neutral'}>
      <View className="gap-1.5">
        {!choosing &&
          proposal.times.map((time) => (
            <Fact key={time} icon="time-outline" text={format.slot(time)} color={open ? 'ink' : 'muted'} />
          ))}
        <Fact icon="location-outline" text={proposal.place} />
      </View>
      {!choosing && (
        <ChipRow>
          <Pill label={t(open ? openState : 'closed')} />
        </ChipRow>
      )}
      {toAnswer && <Answer conversationId={conversationId} proposalSeq={seq} times={ahead} />}
    </InterviewCard>
  );
}
