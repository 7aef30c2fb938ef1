import { VOCABULARY_LABELS } from '@/domain/vocabulary-labels';
import { defineTexts } from '@/lib/translations/define-texts';

export const safety = defineTexts({
  de: {
    report: {
      title: 'Melden: {{name}}',
      noReason: 'Wähle einen Grund',
      reason: 'Was ist das Problem?',
      note: 'Was ist passiert?',
      discreet: 'Ein Mensch prüft deine Meldung. Die andere Seite erfährt nicht, von wem sie kommt.',
      send: 'Meldung senden',
      sent: 'Danke. Wir prüfen das und schreiben dir.',
      discardTitle: 'Meldung verwerfen?',
      discardText: 'Sie ist noch nicht gesendet. Dein Text geht verloren.',
    },
    reason: VOCABULARY_LABELS.de.reportReason,
    block: {
      title: '{{name}} blockieren?',
      seeker:
        'Eure Chats enden, vereinbarte Gespräche sagen wir ab, und deine offenen Bewerbungen dort werden zurückgezogen. Du siehst keine Jobs dieser Firma mehr.',
      employer:
        'Eure Chats enden, vereinbarte Gespräche sagen wir ab, und offene Bewerbungen werden abgelehnt. Du bekommst von dieser Person keine neuen mehr.',
      confirm: 'Blockieren',
      done: '{{name}} ist blockiert. Das kannst du in den Einstellungen ändern.',
    },
    blocks: {
      title: 'Blockierte Nutzer',
      hint: 'Nach dem Entsperren könnt ihr euch wieder finden. Beendete Chats bleiben beendet.',
      since: 'Blockiert am {{date}}',
      unblock: 'Entsperren',
      unblockName: '{{name}} entsperren',
      done: '{{name}} ist nicht mehr blockiert.',
      empty: 'Du hast niemanden blockiert',
      emptyText: 'Wenn dich jemand stört, kannst du die Person im Menü des Chats blockieren.',
    },
  },
  en: {
    report: {
      title: 'Report: {{name}}',
      noReason: 'Choose a reason',
      reason: 'What is the problem?',
      note: 'What happened?',
      discreet: 'A person checks your report. The other side is not told who sent it.',
      send: 'Send report',
      sent: 'Thank you. We will check it and write to you.',
      discardTitle: 'Discard the report?',
      discardText: 'It has not been sent. Your text will be lost.',
    },
    reason: VOCABULARY_LABELS.en.reportReason,
    block: {
      title: 'Block {{name}}?',
      seeker:
        'Your chats end, agreed interviews are cancelled, and your pending applications there are withdrawn. You no longer see this company’s jobs.',
      employer:
        'Your chats end, agreed interviews are cancelled, and pending applications are declined. You get no new ones from this person.',
      confirm: 'Block',
      done: '{{name}} is blocked. You can change that in Settings.',
    },
    blocks: {
      title: 'Blocked users',
      hint: 'After unblocking, you can find each other again. Ended chats stay ended.',
      since: 'Blocked on {{date}}',
      unblock: 'Unblock',
      unblockName: 'Unblock {{name}}',
      done: '{{name}} is no longer blocked.',
      empty: 'You have not blocked anyone',
      emptyText: 'If someone bothers you, you can block them in the chat’s menu.',
    },
  },
});
