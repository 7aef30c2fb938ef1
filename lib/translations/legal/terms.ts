import type { LegalDocument } from './documents';

export const terms: LegalDocument = {
  de: [
    {
      heading: 'Was Kannwas ist',
      paragraphs: [
        'Kannwas bringt Menschen, die Arbeit suchen, und Arbeitgeber zusammen. Für die Jobsuche ist Kannwas kostenlos.',
        'Einen Arbeitsvertrag schließt ihr direkt miteinander. Wir versprechen keinen Job und keine Bewerbung, und wir prüfen Anzeigen nicht vorab.',
      ],
    },
    {
      heading: 'Dein Konto',
      paragraphs: [
        'Du musst mindestens 16 Jahre alt sein. Deine Angaben müssen stimmen. Gib deinen Code niemandem weiter.',
        'Du kannst dein Konto jederzeit in den Einstellungen löschen. Damit endet diese Vereinbarung.',
      ],
    },
    {
      heading: 'Regeln für alle',
      paragraphs: [
        'Bleib höflich. Beleidigung, Belästigung, Werbung, Betrug und rechtswidrige Inhalte sind verboten. Lies keine Daten automatisch aus.',
        'Deine Texte und dein Logo gehören dir. Wir dürfen sie speichern und denen zeigen, für die sie bestimmt sind.',
      ],
    },
    {
      heading: 'Regeln für Arbeitgeber',
      paragraphs: [
        'Schreib nur Jobs aus, die es gibt und für die du einstellen darfst. Halte dich an den Mindestlohn und an die Gesetze zur Gleichbehandlung.',
        'Verlange hier nie Geld, Bankdaten oder eine Ausweiskopie. Nutze die Daten aus einer Bewerbung nur für diese Stelle.',
      ],
    },
    {
      heading: 'Melden und Sperren',
      paragraphs: [
        'Du kannst einen Job, einen Chat oder eine Person in der App melden oder uns schreiben. Auch ein Wortfilter meldet uns verdächtige Anzeigen, Firmenprofile und Vornamen; er sperrt nichts. Ein Mensch prüft jede Meldung, und du erfährst das Ergebnis.',
        'Bei einem Verstoß können wir einen Job entfernen oder ein Konto sperren. Den Grund schicken wir per E-Mail. Wenn du die Entscheidung für falsch hältst, schreib uns. Dann prüfen wir sie noch einmal.',
      ],
    },
    {
      heading: 'Haftung und Änderungen',
      paragraphs: [
        'Kannwas kann zeitweise nicht erreichbar sein. Wir haften nach den gesetzlichen Regeln. Für Anzeigen und Nachrichten ist verantwortlich, wer sie geschrieben hat.',
        'Wenn wir diese Bedingungen ändern, sagen wir es dir vorher. Deine Rechte als Verbraucher bleiben unberührt.',
      ],
    },
  ],
  en: [
    {
      heading: 'What Kannwas is',
      paragraphs: [
        'Kannwas brings together people who look for work and employers. It is free for job seekers.',
        'You make any employment contract directly with each other. We promise no job and no application, and we do not check adverts in advance.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be at least 16. What you state must be true. Do not pass your code on to anyone.',
        'You can delete your account in Settings at any time. That ends this agreement.',
      ],
    },
    {
      heading: 'Rules for everyone',
      paragraphs: [
        'Be polite. Insults, harassment, advertising, fraud and unlawful content are forbidden. Do not collect data by automated means.',
        'Your texts and your logo stay yours. We may store them and show them to those they are meant for.',
      ],
    },
    {
      heading: 'Rules for employers',
      paragraphs: [
        'Post only jobs that exist and that you may hire for. Keep to the minimum wage and to equal-treatment law.',
        'Never ask here for money, bank details or a copy of an ID. Use an applicant’s data for that job alone.',
      ],
    },
    {
      heading: 'Reports and suspensions',
      paragraphs: [
        'You can report a job, a chat or a person in the app, or write to us. A word filter also reports suspect adverts, company profiles and first names; it blocks nothing. A person looks at each report, and you learn the outcome.',
        'If these rules are broken, we may take a job down or suspend an account. We send the reason by e-mail. If you think the decision is wrong, write to us and we will look at it again.',
      ],
    },
    {
      heading: 'Liability and changes',
      paragraphs: [
        'Kannwas may be unavailable at times. We are liable as the law provides. Whoever writes an advert or a message is responsible for it.',
        'If we change these terms, we tell you beforehand. Your rights as a consumer are not affected.',
      ],
    },
  ],
};
