import { defineTexts } from '@/lib/translations/define-texts';

export const navigation = defineTexts({
  de: {
    notFound: 'Diese Seite gibt es nicht',
    toStart: 'Zum Start',
    crashed: 'Hier ist etwas schiefgegangen',
    crashedKept: 'Deine Daten und alles, was noch gesendet wird, sind sicher.',
    leaveQuestion: 'Änderungen verwerfen?',
    leaveEffect: 'Du hast noch nicht gespeichert.',
    keepEditing: 'Weiter bearbeiten',
    sessionEnded: 'Du wurdest abgemeldet. Bitte melde dich neu an.',
    apply: {
      at: 'Deine Bewerbung bei {{company}}',
      gone: {
        title: 'Diesen Job gibt es nicht mehr',
        text: 'Vielleicht passt ein anderer in deiner Nähe.',
        action: 'Andere Jobs finden',
      },
      employer: {
        title: 'Du bist als Firma angemeldet',
        text: 'Bewerben kann sich nur, wer ein Konto für die Jobsuche hat.',
        action: 'Zu meinen Jobs',
      },
    },
    stuckMessage: 'Eine Nachricht kommt nicht durch.',
    stuckSwipe: 'Deine Wahl zu „{{title}}“ kommt nicht durch.',
  },
  en: {
    notFound: 'There is no such page',
    toStart: 'Go to the start',
    crashed: 'Something went wrong here',
    crashedKept: 'Your data is safe, and so is anything waiting to be sent.',
    leaveQuestion: 'Discard your changes?',
    leaveEffect: 'You have not saved them yet.',
    keepEditing: 'Keep editing',
    sessionEnded: 'You have been signed out. Please sign in again.',
    apply: {
      at: 'Your application to {{company}}',
      gone: {
        title: 'This job is no longer available',
        text: 'Another one near you may fit.',
        action: 'Find other jobs',
      },
      employer: {
        title: 'You are signed in as a company',
        text: 'Applying takes an account for job seekers.',
        action: 'Go to My Jobs',
      },
    },
    stuckMessage: 'A message is not getting through.',
    stuckSwipe: 'Your choice on “{{title}}” is not getting through.',
  },
});
