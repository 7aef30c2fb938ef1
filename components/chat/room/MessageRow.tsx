import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgreedCard } from '@/components/chat/interview/AgreedCard';
import { ProposalCard } from '@/components/chat/interview/ProposalCard';
import { type Stage, STAGES } from '@/domain/application-stage';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { Bubble } from './Bubble';
import { DayLabel } from './DayLabel';
import { EventLine } from './EventLine';
import { NewMessagesLine } from './NewMessagesLine';
import { RefusedNote, WaitingNote } from './UnsentNotes';

// Flat, so that a row renders again only when something in it has changed.
interface MessageRowProps extends ChatEntry {
  rowId: string;
  conversationId: string;
  counterpartName: string;
  stage: Stage;
  rowKey: string | number;
  onHeight: (rowKey: string | number, height: number) => void;
  startsDay: boolean;
  startsNew: boolean;
  /** The message above is from the same side. */
  continues: boolean;
}

export const MessageRow = memo(function MessageRow({
  rowId,
  conversationId,
  counterpartName,
  stage,
  rowKey,
  onHeight,
  startsDay,
  startsNew,
  continues,
  ...entry
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { interview, delivery } = entry;
  const inChat = { conversationId, active: STAGES[stage].ongoing, entry };

  const content = (): ReactElement => {
    if (interview?.step === 'proposal') return <ProposalCard {...inChat} proposal={interview} />;
    if ((interview?.step === 'choice' || interview?.step === 'cancellation') && delivery !== 'refused')
      return <AgreedCard stage={stage} counterpartName={counterpartName} entry={entry} agreed={interview} />;
    return <Bubble entry={entry} />;
  };

  return (
    <View id={rowId} onLayout={({ nativeEvent }) => onHeight(rowKey, nativeEvent.layout.height)}>
      {startsDay && <DayLabel time={entry.time} />}
      {startsNew && <NewMessagesLine />}
      {entry.event ? (
        <EventLine entry={entry} />
      ) : (
        <View
          role="group"
          aria-label={delivery ? t('you') : counterpartName}
          className={`w-[88%] max-w-[580px] ${continues ? 'pt-1' : 'pt-3'} ${delivery ? 'items-end self-end pe-4' : 'items-start ps-4'}`}
        >
          {content()}
          {delivery === 'queued' && <WaitingNote />}
          {delivery === 'refused' && <RefusedNote {...inChat} />}
        </View>
      )}
    </View>
  );
});
