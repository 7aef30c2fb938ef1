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
    team: {
      invitation: {
        subject: 'Eine Firma lädt dich zu Kannwas ein',
        intro:
          'Die Firma „{{company}}“ lädt dich ein, mit ihr Jobs auszuschreiben und Bewerbungen zu bearbeiten.',
        how: 'Wähle „Ich stelle ein“ und melde dich mit dieser Adresse an. Die Einladung gilt {{days, number}} Tage.',
        link: 'Einladung ansehen',
        notYou:
          'Du kennst die Firma nicht? Dann musst du nichts tun. Wir löschen die Einladung, wenn sie abläuft.',
      },
      removed: {
        subject: 'Du gehörst nicht mehr zum Team',
        text: 'Du wurdest bei Kannwas aus deiner Firma entfernt. Deine Jobs und Chats wurden übergeben. Dein Konto bleibt.',
      },
      company_deleted: {
        subject: 'Deine Firma wurde bei Kannwas gelöscht',
        text: 'Die Leitung hat ihr Konto und damit die Firma gelöscht. Alle Jobs und Chats sind beendet. Dein Konto bleibt.',
      },
      made_owner: {
        subject: 'Du leitest jetzt deine Firma bei Kannwas',
        text: 'Dir wurde die Leitung übergeben. In den Einstellungen verwaltest du jetzt das Firmenprofil und das Team.',
      },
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
    team: {
      invitation: {
        subject: 'A company invites you to Kannwas',
        intro: 'The company “{{company}}” invites you to post jobs and handle applications with them.',
        how: "Choose “I'm hiring” and sign in with this address. The invitation lasts {{days, number}} days.",
        link: 'See the invitation',
        notYou:
          'You do not know this company? Then there is nothing to do. We delete the invitation when it expires.',
      },
      removed: {
        subject: 'You are no longer in the team',
        text: 'You were removed from your company on Kannwas. Your jobs and chats were handed over. Your account stays.',
      },
      company_deleted: {
        subject: 'Your company was deleted on Kannwas',
        text: 'The owner has deleted their account, and the company with it. All jobs and chats have ended. Your account stays.',
      },
      made_owner: {
        subject: 'You now own your company on Kannwas',
        text: 'The company was handed over to you. You now manage its profile and its team in Settings.',
      },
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
