import { type ReactElement, type ReactNode, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import type { Declining } from '@/components/employer/applicants/DeclineSheet';
import { useAccepting } from '@/components/employer/applicants/use-accepting';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { EmptyState } from '@/components/shared/states/EmptyState';
import type { Applicant } from '@/domain/types/application';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { DeskChat } from './DeskChat';
import { KeyHints } from './KeyHints';
import type { OpenApplicant } from './use-open-applicant';

const THREE_PANES_FROM = 1240;

interface DeskProps {
  open: OpenApplicant;
  /** The list is of those who wait for an answer. */
  deciding: boolean;
  renderDetails: (applicant: Applicant, onAccepted: (accepted: Applicant) => void) => ReactElement;
  onDecline: (declining: Declining) => void;
  onToggle: (applicant: Applicant) => void;
  /** The list. */
  children: ReactNode;
}

/** A laptop's list, applicant and chat, side by side. Where three do not fit, the chat takes the applicant's place. */
export function Desk({
  open,
  deciding,
  renderDetails,
  onDecline,
  onToggle,
  children,
}: DeskProps): ReactElement {
  const { t } = useTranslation('applicants');
  const { userId } = useSession();
  const threePanes = useWindowDimensions().width >= THREE_PANES_FROM;
  const list = useRef<View>(null);
  const hintsId = useId();
  const { applicant } = open;
  const chatId = applicant?.chatMemberId === userId ? applicant.conversationId : null;

  const onAccepted = (accepted: Applicant): void => {
    open.keep(accepted);
    list.current?.focus();
  };
  const { accept } = useAccepting(onAccepted);

  const decisions: Record<string, (waiting: Applicant) => void> = {
    [t('keys.accept.key')]: accept,
    [t('keys.decline.key')]: ({ id, firstName }) => onDecline({ ids: [id], name: firstName }),
    [t('keys.select.key')]: onToggle,
  };

  // The list itself takes the focus, since a row loses it when it is answered or scrolled away.
  const onKeyDown = (event: KeyboardEvent): void => {
    const { key, altKey, ctrlKey, metaKey, repeat, currentTarget, target } = event;
    const inDialog = !(currentTarget as Node).contains(target as Node);
    const step = ({ ArrowDown: 1, ArrowUp: -1 } as const)[key];
    const decide = decisions[key.toUpperCase()];
    if (inDialog || altKey || ctrlKey || metaKey || !(step ?? decide)) return;
    event.preventDefault();
    list.current?.focus();
    if (step) announce(open.move(step)?.firstName ?? '');
    else if (!repeat && applicant?.status === 'pending') decide?.(applicant);
  };
  const keyboard =
    Platform.OS === 'web' &&
    ({ tabIndex: 0, onKeyDown, 'aria-describedby': deciding ? hintsId : undefined } as const);

  return (
    <View className="flex-1 flex-row">
      <View
        ref={list}
        role="region"
        aria-label={t('desk.list')}
        {...keyboard}
        className="w-[340px] border-r border-hairline bg-surface web:-outline-offset-2"
      >
        <View className="flex-1">{children}</View>
        {keyboard && deciding && <KeyHints id={hintsId} />}
      </View>
      {!applicant && (
        <View className="flex-1">
          <EmptyState icon="person-outline" title={t('desk.choose')} />
        </View>
      )}
      {applicant && (threePanes || !chatId) && (
        <View
          role="region"
          aria-label={t('desk.applicant')}
          className={`border-r border-hairline bg-surface ${threePanes ? 'w-[31%]' : 'flex-1'}`}
        >
          <ScrollView key={applicant.id} {...scrollDefaults} contentContainerClassName="p-4">
            {renderDetails(applicant, onAccepted)}
          </ScrollView>
        </View>
      )}
      {applicant && (threePanes || chatId) && (
        <View className="flex-1">
          {chatId ? (
            <DeskChat key={chatId} id={chatId} onOver={() => open.keep(undefined)} />
          ) : (
            applicant.status === 'pending' && (
              <EmptyState icon="chatbubbles-outline" title={t('desk.noChat')} />
            )
          )}
        </View>
      )}
    </View>
  );
}
