import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgreedCard } from '@/components/chat/interview/AgreedCard';
import { ProposalCard } from '@/components/chat/interview/ProposalCard';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { Bubble } from './Bubble';
import { DayLabel } from './DayLabel';
import { RefusedNote, WaitingNote } from './UnsentNotes';

// Flat, so that a row renders again only when something in it has changed.
interface MessageRowProps extends ChatEntry {
  rowId: string;
  conversationId: string;
  counterpartName: string;
  active: boolean;
  startsDay: boolean;
  /** The message above is from the same side. */
  continues: boolean;
}

export const MessageRow = memo(function MessageRow({
  rowId,
  conversationId,
  counterpartName,
  active,
  startsDay,
  continues,
  ...entry
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { interview, delivery } = entry;
  const inChat = { conversationId, active, entry };

  const content = (): ReactElement => {
    if (interview?.step === 'proposal') return <ProposalCard {...inChat} proposal={interview} />;
    if (interview?.step === 'choice' && delivery !== 'refused')
      return <AgreedCard entry={entry} agreed={interview} />;
    return <Bubble entry={entry} />;
  };

  return (
    <View id={rowId}>
      {startsDay && <DayLabel time={entry.time} />}
      <View
        role="group"
        aria-label={delivery ? t('you') : counterpartName}
        className={`w-[88%] max-w-[580px] ${continues ? 'pt-1' : 'pt-3'} ${delivery ? 'items-end self-end pr-4' : 'items-start pl-4'}`}
      >
        {content()}
        {delivery === 'queued' && <WaitingNote />}
        {delivery === 'refused' && <RefusedNote {...inChat} />}
      </View>
    </View>
  );
});
