import { RETENTION_DAYS as DAYS, SIGN_IN_CODE } from '@/domain/limits';
import { INVITATION_DAYS } from '@/domain/types/invitation';
import type { LegalDocument } from './documents';

export const privacy: LegalDocument = {
  de: [
    {
      heading: 'Kurz gesagt',
      paragraphs: [
        'Kein Arbeitgeber kann dich suchen oder sehen, bevor du dich bei ihm bewirbst. Wir verkaufen keine Daten, zeigen keine Werbung, setzen keine Cookies und werten dein Verhalten nicht aus.',
        'Verantwortlich im Sinne der DSGVO ist der Betreiber, der am Ende dieser Seite steht.',
      ],
    },
    {
      heading: 'Was wir speichern, bis du dein Konto löschst',
      paragraphs: [
        'Konto: E-Mail-Adresse, Rolle, Sprache, Einstellungen für Mitteilungen und der Zeitpunkt der Anmeldung. Von einem Passkey speichern wir den öffentlichen Schlüssel, den Gerätetyp und wann er benutzt wurde, nie deinen Finger oder dein Gesicht.',
        'Wenn du Arbeit suchst: Vorname, Fähigkeiten, Bereiche, Art des Jobs, Ort mit Koordinaten, Umkreis, gemerkte Jobs und deine Bewerbungen. Dazu Arbeitszeiten, Beginn und Erfahrung, wenn du sie angibst. Die Sätze, aus denen die App deine Fähigkeiten erkennt, bleiben auf deinem Gerät.',
        'Wenn du einstellst: Name, Beschreibung, Adresse, Standorte und Logo der Firma, ihre Jobs, auch gelöschte, wer zum Team gehört und wer für welchen Job zuständig ist.',
        'Für beide: Nachrichten mit Zeit und Lesestatus, Termine und ob daraus eine Einstellung wurde, wen du blockiert hast, und Maßnahmen gegen dein Konto mit ihrem Grund. Beendete Bewerbungen und Blockierungen behalten die Namen von damals.',
        'Wir brauchen diese Daten, um dir Kannwas anzubieten (Art. 6 Abs. 1 b DSGVO). Ohne sie geht es nicht.',
      ],
    },
    {
      heading: 'Was wir nur eine Weile speichern',
      paragraphs: [
        `Ein Code zum Anmelden gilt ${SIGN_IN_CODE.validMinutes} Minuten und liegt nur als Prüfwert vor. Falsche Versuche zählen wir einen Tag lang. Deine IP-Adresse speichern wir nur als Prüfwert, höchstens zwei Stunden, um Anfragen und Anmeldeversuche zu begrenzen.`,
        `Eine Sitzung und eine zufällige Kennung deiner App bleiben, bis du dich abmeldest, höchstens ${DAYS.session} Tage nach der letzten Nutzung. Übersprungene Jobs merken wir uns ${DAYS.skip} Tage.`,
        `Bei einer Meldung sichern wir die Notiz und den gemeldeten Text (die Anzeige, den Namen und die letzten Nachrichten aus euren Chats). Beides bleibt, bis die Meldung erledigt und ${DAYS.reportEvidence} Tage alt ist. Wird eines der Konten gelöscht, bleibt es noch höchstens ${DAYS.reportEvidence} Tage. Grund und Ergebnis bleiben, solange beide Konten bestehen.`,
        `Die E-Mail-Adresse einer Einladung ins Team bleibt, bis sie angenommen oder zurückgenommen wird oder nach ${INVITATION_DAYS} Tagen abläuft.`,
        'Das dient unserem berechtigten Interesse, Kannwas vor Missbrauch zu schützen (Art. 6 Abs. 1 f DSGVO).',
      ],
    },
    {
      heading: 'Wer was sieht',
      paragraphs: [
        'Nach deiner Bewerbung sieht der Arbeitgeber mit seinem Team deinen Vornamen, deine Fähigkeiten, die Art des Jobs, deine Angaben zu Arbeitszeiten, Beginn und Erfahrung und eine ungefähre Entfernung. Das gilt, solange die Bewerbung offen ist oder euer Chat läuft. Danach bleiben nur Vorname und Status. Deine E-Mail-Adresse, deinen Ort, deinen Umkreis und deine gemerkten Jobs sieht er nie. Wird ein Chat im Team übergeben, siehst du das, und die neue Person liest ihn ganz.',
        'Im Team einer Firma sehen alle die E-Mail-Adressen der anderen. Einen öffentlichen Job und seine Firma kann jeder im Web sehen, auch Suchmaschinen.',
        'Wer Arbeit sucht, sieht offene Jobs mit Firma, Logo, ungefährem Ort und der üblichen Antwortzeit.',
        'Ein Wortfilter prüft Anzeigen, Firmenprofile und Vornamen auf Betrug und Beleidigungen und meldet uns Treffer. Chats liest er nicht. Wir lesen gemeldete Inhalte. Wer gemeldet oder blockiert wird, erfährt von uns nicht, von wem.',
        'Die Punktzahl eines Jobs folgt einer festen Formel aus Fähigkeiten und Entfernung. Sie wählt und sortiert deine Vorschläge. Über eine Bewerbung entscheidet immer ein Mensch.',
      ],
    },
    {
      heading: 'Wer sonst Daten bekommt',
      paragraphs: [
        'Unser Rechenzentrum und unser E-Mail-Anbieter arbeiten in unserem Auftrag. Unsere E-Mails enthalten nie den Text einer Nachricht. E-Mails zu neuen Jobs bekommst du nur, wenn du sie einschaltest (Art. 6 Abs. 1 a DSGVO). Du kannst sie jederzeit abbestellen.',
        'Spracheingabe: Wenn du das Mikrofon antippst und erlaubst, erkennt dein Gerät oder Browser die Sprache. Wo es geht, passiert das auf dem Gerät. Sonst kann der Ton an Apple, Google oder den Hersteller des Browsers gehen. Wir bekommen ihn nie.',
        'Karte: Auf dem Handy kommt die Karte eines Jobs von Apple oder Google. Sie erfahren dabei deine IP-Adresse und den Kartenausschnitt. Im Browser zeichnen wir die Karte selbst. Orte suchen wir auf unserem eigenen Server.',
        'Absturzberichte: Stürzt die App ab, kann sie Sentry (Functional Software, Inc.) die Stelle im Programm, die Version und den Gerätetyp melden, ohne Namen, E-Mail-Adresse oder Nachrichten. Beim Senden sieht Sentry deine IP-Adresse.',
        'Apple, Google und Sentry können Daten in den USA verarbeiten.',
      ],
    },
    {
      heading: 'Auf deinem Gerät',
      paragraphs: [
        'Damit Kannwas ohne Netz geht, speichert die App deine Anmeldung, zuletzt geladene Jobs, Bewerbungen und Chats, den Job, über dessen Link du gekommen bist, Entwürfe und alles, was noch gesendet wird. Wenn du dich abmeldest, wird das gelöscht. Löschst du dein Konto, löschen es auch deine anderen Geräte, sobald die App dort wieder online ist.',
        'Während du auf einen Code wartest, merkt sich die App deine E-Mail-Adresse.',
        'Standort, Mikrofon und Mitteilungen nutzt die App nur, wenn du es erlaubst. Du kannst die Erlaubnis jederzeit in den Einstellungen deines Geräts zurücknehmen.',
      ],
    },
    {
      heading: 'Deine Rechte',
      paragraphs: [
        `In den Einstellungen kannst du deine Daten ändern, herunterladen und dein Konto löschen. Gelöscht wird sofort. Ein Prüfwert deiner E-Mail-Adresse bleibt ${DAYS.deletedAddress} Tage. Mehr dazu steht unter „So löschst du dein Konto“.`,
        'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Übertragung und Widerspruch (Art. 15 bis 21 DSGVO). Schreib uns dazu. Du kannst dich auch bei einer Datenschutzbehörde beschweren.',
      ],
    },
  ],
  en: [
    {
      heading: 'In short',
      paragraphs: [
        'No employer can search for you or see you before you apply to them. We sell no data, show no adverts, set no cookies and do not analyse your behaviour.',
        'The controller under the GDPR is the operator named at the end of this page.',
      ],
    },
    {
      heading: 'What we store until you delete your account',
      paragraphs: [
        'Account: e-mail address, role, language, notification settings and the time you signed up. Of a passkey we store the public key, the kind of device and when it was used, never your finger or face.',
        'If you look for work: first name, skills, areas, job type, place with coordinates, radius, saved jobs and your applications. Also your hours, start and experience, if you state them. The sentences in which the app finds your skills stay on your device.',
        'If you hire: the company’s name, description, address, branches and logo, its jobs, deleted ones too, who is in its team and who is responsible for which job.',
        'For both: messages with their time and read status, interview times and whether they led to a hire, whom you have blocked, and measures against your account with their reason. Ended applications and blocks keep the names that they had at the time.',
        'We need this data to provide Kannwas to you (Art. 6(1)(b) GDPR). It does not work without it.',
      ],
    },
    {
      heading: 'What we store for a while',
      paragraphs: [
        `A sign-in code is valid for ${SIGN_IN_CODE.validMinutes} minutes and is stored only as a hash. We count wrong tries for a day. We store your IP address only as a hash, for two hours at most, to limit requests and sign-in attempts.`,
        `A session and a random id of your app stay until you sign out, and at most ${DAYS.session} days after their last use. We remember skipped jobs for ${DAYS.skip} days.`,
        `When something is reported, we keep the note and the reported text (the job advert, the name and the latest messages of your chats with each other). Both stay until the report is resolved and ${DAYS.reportEvidence} days old. If either account is deleted, they stay for at most ${DAYS.reportEvidence} more days. The reason and the outcome stay while both accounts exist.`,
        `The e-mail address of an invitation to a team stays until it is accepted, is taken back or expires after ${INVITATION_DAYS} days.`,
        'This serves our legitimate interest in protecting Kannwas from abuse (Art. 6(1)(f) GDPR).',
      ],
    },
    {
      heading: 'Who sees what',
      paragraphs: [
        'Once you apply, the employer and their team see your first name, your skills, your job type, the hours, start and experience that you state, and a rough distance. That holds while the application is pending or your chat is active. After that, only your first name and the status remain. They never see your e-mail address, your place, your radius or your saved jobs. If a chat is handed to a colleague, you see that, and they can read all of it.',
        'In a company’s team, everyone sees the others’ e-mail addresses. Anyone on the web, search engines too, can see a public job and its company.',
        'People who look for work see open jobs with the company, its logo, the rough location and how fast it usually answers.',
        'A word filter checks adverts, company profiles and first names for scams and abuse, and reports hits to us. It does not read chats. We read what is reported. We do not tell anyone who reported or blocked them.',
        'A job’s score follows a fixed formula of skills and distance. It picks and sorts your suggestions. An application is always decided by a person.',
      ],
    },
    {
      heading: 'Who else receives data',
      paragraphs: [
        'Our hosting and e-mail providers work on our behalf. Our e-mails never hold the text of a message. You get e-mails about new jobs only if you turn them on (Art. 6(1)(a) GDPR), and you can turn them off at any time.',
        'Voice input: when you tap the microphone and allow it, your device or browser recognises your speech. Where it can, it does so on the device. Otherwise the audio may go to Apple, Google or the browser’s maker. We never receive it.',
        'Map: on a phone, a job’s map comes from Apple or Google, who learn your IP address and the part of the map shown. In a browser we draw the map ourselves. Places are looked up on our own server.',
        'Crash reports: when the app crashes, it may tell Sentry (Functional Software, Inc.) the place in the program, the version and the kind of device, without names, e-mail addresses or messages. Sentry sees your IP address as the report is sent.',
        'Apple, Google and Sentry may process data in the USA.',
      ],
    },
    {
      heading: 'On your device',
      paragraphs: [
        'So that Kannwas works without a network, the app stores your sign-in, the jobs, applications and chats that it last loaded, the job whose link brought you here, drafts and whatever waits to be sent. Signing out erases them. If you delete your account, your other devices erase them too, once the app is online there.',
        'While you wait for a code, the app remembers your e-mail address.',
        'The app uses your location, the microphone and notifications only if you allow it. You can take that back at any time in your device’s settings.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        `In Settings you can change and download your data and delete your account. Deletion is immediate. A hash of your e-mail address stays for ${DAYS.deletedAddress} days. “How to delete your account” says more.`,
        'You have the rights of access, rectification, erasure, restriction, portability and objection (Art. 15 to 21 GDPR). Write to us to use them. You can also complain to a data protection authority.',
      ],
    },
  ],
};
