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
      message: 'New message',
    },
  },
});
