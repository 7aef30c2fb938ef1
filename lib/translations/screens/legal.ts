import { defineTexts } from '@/lib/translations/define-texts';

export const legal = defineTexts({
  de: {
    onlyGermanAndEnglish: 'Diese Seite gibt es nur auf Deutsch und Englisch',
    page: {
      privacy: 'Datenschutz',
      terms: 'Nutzungsbedingungen',
      imprint: 'Impressum',
      'delete-account': 'So löschst du dein Konto',
    },
    operator: 'Betreiber und Kontakt',
    unsubscribe: {
      title: 'E-Mails abbestellen',
      question: 'Keine E-Mails mehr zu Neuigkeiten?',
      effect:
        'Von Bewerbungen und Nachrichten erfährst du dann nur in der App. Codes zum Anmelden bekommst du weiter.',
      jobsQuestion: 'Keine E-Mails mehr zu neuen Jobs?',
      jobsEffect: 'An den E-Mails zu Bewerbungen und Nachrichten ändert das nichts.',
      done: 'Die E-Mails sind abbestellt',
      undo: 'In den Einstellungen kannst du sie wieder einschalten.',
      badLink: 'Dieser Link ist unvollständig. Du kannst die E-Mails auch in den Einstellungen ausschalten.',
    },
  },
  en: {
    onlyGermanAndEnglish: 'This page exists only in German and English',
    page: {
      privacy: 'Privacy notice',
      terms: 'Terms',
      imprint: 'Impressum',
      'delete-account': 'How to delete your account',
    },
    operator: 'Operator and contact',
    unsubscribe: {
      title: 'Turn off e-mails',
      question: 'Stop getting updates by e-mail?',
      effect: 'You will hear about applications and messages only in the app. Sign-in codes still reach you.',
      jobsQuestion: 'Stop getting e-mails about new jobs?',
      jobsEffect: 'This changes nothing about e-mails on applications and messages.',
      done: 'E-mails are turned off',
      undo: 'You can turn them on again in Settings.',
      badLink: 'This link is incomplete. You can also turn the e-mails off in Settings.',
    },
  },
});
