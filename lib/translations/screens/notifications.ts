import { defineTexts } from '@/lib/translations/define-texts';

export const notifications = defineTexts({
  de: {
    channel: { messages: 'Nachrichten', applications: 'Bewerbungen' },
    title: {
      application: 'Neue Bewerbung',
      reminder: 'Bewerber warten auf deine Antwort',
      match: 'Du hast ein Match',
      decline: 'Antwort auf deine Bewerbung',
      job_closed: 'Deine Bewerbung ist beendet',
      interview_cancelled: 'Gespräch abgesagt',
      interview_move: 'Bitte um einen neuen Termin',
      interview_moved: 'Gespräch verschoben',
      interview_reminder: 'Dein Gespräch steht bevor',
      interview_outcome: 'Sag uns, wie das Gespräch lief',
      hired: 'Du hast eine Zusage',
      handover: 'Ein Chat wurde dir übergeben',
      message: 'Neue Nachricht',
    },
  },
  en: {
    channel: { messages: 'Messages', applications: 'Applications' },
    title: {
      application: 'New application',
      reminder: 'Applicants are waiting for your answer',
      match: 'You have a match',
      decline: 'An answer to your application',
      job_closed: 'Your application has ended',
      interview_cancelled: 'Interview cancelled',
      interview_move: 'A request to move the interview',
      interview_moved: 'Interview moved',
      interview_reminder: 'Your interview is coming up',
      interview_outcome: 'Tell us how the interview went',
      hired: 'You are hired',
      handover: 'A chat was handed to you',
      message: 'New message',
    },
  },
});
