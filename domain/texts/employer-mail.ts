import { defineTexts } from './define-texts';

export const employerMail = defineTexts({
  de: {
    line: {
      application_one: 'Neue Bewerbung: {{job}}',
      application_other: '{{count}} neue Bewerbungen: {{job}}',
      interview_outcome: 'Sag uns, wie das Gespräch lief: {{job}}',
      handover: 'Ein Chat wurde dir übergeben: {{job}}',
      reminder_one: '{{count}} Person wartet auf deine Antwort: {{job}}',
      reminder_other: '{{count}} Personen warten auf deine Antwort: {{job}}',
    },
    takenDown: {
      subject: 'Wir haben deine Stelle entfernt',
      text: 'Wir haben diese Stelle geprüft und entfernt. Offene Bewerbungen darauf sind geschlossen.',
      job: 'Stelle: {{job}}',
    },
    stillOpen: {
      subject_one: 'Ist dein Job noch offen?',
      subject_other: 'Sind deine Jobs noch offen?',
      intro: 'Hier hast du seit {{days}} Tagen nichts geändert:',
      advice:
        'Du suchst noch? Dann musst du nichts tun. Sonst schließe den Job, damit niemand umsonst wartet.',
      link: 'Meine Jobs öffnen',
    },
  },
  en: {
    line: {
      application_one: 'New application: {{job}}',
      application_other: '{{count}} new applications: {{job}}',
      interview_outcome: 'Tell us how the interview went: {{job}}',
      handover: 'A chat was handed to you: {{job}}',
      reminder_one: '{{count}} person is waiting for your answer: {{job}}',
      reminder_other: '{{count}} people are waiting for your answer: {{job}}',
    },
    takenDown: {
      subject: 'We have taken your job down',
      text: 'We have checked this job and taken it down. Its pending applications are closed.',
      job: 'Job: {{job}}',
    },
    stillOpen: {
      subject_one: 'Is your job still open?',
      subject_other: 'Are your jobs still open?',
      intro: 'You have changed nothing here for {{days}} days:',
      advice:
        'Still hiring? Then there is nothing to do. Otherwise close the job, so that nobody waits in vain.',
      link: 'Open My Jobs',
    },
  },
});
