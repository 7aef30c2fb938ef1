import { defineTexts } from './define-texts';

export const mail = defineTexts({
  de: {
    unsubscribe: 'Diese E-Mails abbestellen',
    calendarTitle: 'Vorstellungsgespräch: {{name}}',
    code: {
      subject: '{{code}} ist dein Code für Kannwas',
      intro: 'Mit diesem Code meldest du dich an:',
      validity: 'Er gilt {{minutes, number}} Minuten. Gib ihn niemandem weiter.',
      notYou: 'Du hast keinen Code angefordert? Dann musst du nichts tun.',
    },
    passkey: {
      subject: 'Neuer Passkey für dein Konto',
      added:
        'Für dein Konto bei Kannwas wurde ein Passkey angelegt. Warst du das? Dann ist alles in Ordnung.',
      notYou:
        'Wenn nicht: Tippe in den Einstellungen auf „Überall abmelden“ und wähle „Auch alle Passkeys entfernen“.',
      link: 'Meine Passkeys ansehen',
    },
    digest: {
      subject: 'Neues für dich bei Kannwas',
      intro: 'Das wartet bei Kannwas auf dich:',
      more: 'Mehr findest du in der App',
      line: {
        match: 'Du hast ein Match: {{job}}',
        decline: 'Antwort auf deine Bewerbung: {{job}}',
        job_closed: 'Deine Bewerbung ist beendet: {{job}}',
        interview_cancelled: 'Gespräch abgesagt: {{job}}',
        interview_move: 'Bitte um einen neuen Termin: {{job}}',
        interview_moved: 'Gespräch verschoben auf {{when}} Uhr: {{job}}',
        interview_reminder: 'Dein Gespräch am {{when}} Uhr: {{job}}',
        hired: 'Du hast eine Zusage: {{job}}',
        message_one: 'Neue Nachricht: {{job}}',
        message_other: '{{count}} neue Nachrichten: {{job}}',
      },
    },
    alert: {
      subject_one: 'Ein neuer Job passt zu dir',
      subject_other: '{{count}} neue Jobs passen zu dir',
      fullDeck: '{{limit, number}}+ neue Jobs passen zu dir',
      intro: 'Das ist neu in deiner Nähe:',
      all: 'Alle Jobs ansehen',
      unsubscribe: 'Keine E-Mails mehr zu neuen Jobs',
    },
    report: {
      received: {
        subject: 'Wir haben deine Meldung erhalten',
        text: 'Danke für deine Meldung. Ein Mensch prüft sie, und wir schreiben dir das Ergebnis.',
      },
      upheld: {
        subject: 'Deine Meldung war berechtigt',
        text: 'Wir haben deine Meldung geprüft und einen Verstoß gegen unsere Regeln festgestellt. Danke für deinen Hinweis.',
      },
      dismissed: {
        subject: 'Wir haben deine Meldung geprüft',
        text: 'Wir haben keinen Verstoß gegen unsere Regeln festgestellt. Du kannst die andere Seite in der App trotzdem blockieren.',
      },
      discreet: 'Wir sagen der anderen Seite nicht, wer sie gemeldet hat.',
      contact: 'Fragen oder Einwände? Schreib an {{email}} und nenne diese Nummer: {{id}}',
    },
    measure: {
      suspend: {
        subject: 'Dein Konto ist gesperrt',
        text: 'Wir haben dein Konto geprüft und gesperrt. Du kannst dich nicht mehr anmelden. Deine Chats und offenen Bewerbungen sind beendet. Auf Wunsch schicken wir dir deine Daten oder löschen sie.',
      },
      restore: {
        subject: 'Dein Konto ist wieder frei',
        text: 'Wir haben die Sperre aufgehoben. Du kannst dich wieder anmelden.',
      },
      reason: 'Grund: {{reason}}',
      contact: 'Das hat ein Mensch entschieden. Fragen oder Einwände? Schreib an {{email}}.',
    },
  },
  en: {
    unsubscribe: 'Turn these e-mails off',
    calendarTitle: 'Interview: {{name}}',
    code: {
      subject: '{{code}} is your Kannwas code',
      intro: 'Sign in with this code:',
      validity: 'It is valid for {{minutes, number}} minutes. Do not share it with anyone.',
      notYou: 'You did not ask for a code? Then there is nothing to do.',
    },
    passkey: {
      subject: 'A new passkey for your account',
      added: 'A passkey was added to your Kannwas account. If that was you, all is well.',
      notYou: 'If not, tap “Sign out everywhere” in Settings and choose “Remove all passkeys too”.',
      link: 'See my passkeys',
    },
    digest: {
      subject: 'News for you on Kannwas',
      intro: 'This is waiting for you on Kannwas:',
      more: 'There is more in the app',
      line: {
        match: 'You have a match: {{job}}',
        decline: 'An answer to your application: {{job}}',
        job_closed: 'Your application has ended: {{job}}',
        interview_cancelled: 'Interview cancelled: {{job}}',
        interview_move: 'A request to move the interview: {{job}}',
        interview_moved: 'Interview moved to {{when}}: {{job}}',
        interview_reminder: 'Your interview on {{when}}: {{job}}',
        hired: 'You are hired: {{job}}',
        message_one: 'New message: {{job}}',
        message_other: '{{count}} new messages: {{job}}',
      },
    },
    alert: {
      subject_one: 'A new job fits you',
      subject_other: '{{count}} new jobs fit you',
      fullDeck: '{{limit, number}}+ new jobs fit you',
      intro: 'This is new near you:',
      all: 'See all jobs',
      unsubscribe: 'No more e-mails about new jobs',
    },
    report: {
      received: {
        subject: 'We have received your report',
        text: 'Thank you for your report. A person will check it, and we will tell you the outcome.',
      },
      upheld: {
        subject: 'Your report was upheld',
        text: 'We have checked your report and found a breach of our rules. Thank you for telling us.',
      },
      dismissed: {
        subject: 'We have checked your report',
        text: 'We found no breach of our rules. You can still block the other side in the app.',
      },
      discreet: 'We do not tell the other side who reported them.',
      contact: 'Questions or objections? Write to {{email}} and quote this number: {{id}}',
    },
    measure: {
      suspend: {
        subject: 'Your account is suspended',
        text: 'We have checked your account and suspended it. You can no longer sign in. Your chats and pending applications have ended. If you ask, we will send you your data or delete it.',
      },
      restore: {
        subject: 'Your account is restored',
        text: 'We have lifted the suspension. You can sign in again.',
      },
      reason: 'Reason: {{reason}}',
      contact: 'A person decided this. Questions or objections? Write to {{email}}.',
    },
  },
});
