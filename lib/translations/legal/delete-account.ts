import { RETENTION_DAYS as DAYS } from '@/domain/limits';
import type { LegalDocument } from './documents';

export const deleteAccount: LegalDocument = {
  de: [
    {
      heading: 'In drei Schritten',
      paragraphs: [
        '1. Melde dich in der App oder im Browser an.',
        '2. Öffne die Einstellungen, oder das Menü oben rechts, wenn du noch kein Profil hast. Wenn du deine Daten behalten willst, lade sie dort zuerst herunter.',
        '3. Tippe auf „Konto löschen“ und bestätige.',
        'Du kannst dich nicht anmelden? Dann schreib uns von der E-Mail-Adresse deines Kontos.',
      ],
    },
    {
      heading: 'Was sofort gelöscht wird',
      paragraphs: [
        'Deine E-Mail-Adresse, dein Profil oder deine Firma mit Logo, deine Bewerbungen, Sitzungen und Passkeys. Deine Jobs werden geschlossen und geleert. Das lässt sich nicht rückgängig machen.',
        'Deine Chats enden. Die andere Seite behält ihre eigenen Nachrichten. Dein Name und deine Nachrichten werden überschrieben.',
        'Bist du in einer Firma nur Mitglied oder hast du die Leitung übergeben, bleiben die Firma, ihre Jobs und ihre Chats. Deine Nachrichten werden auch dann überschrieben.',
      ],
    },
    {
      heading: 'Was bleibt',
      paragraphs: [
        `Ein Prüfwert deiner E-Mail-Adresse bleibt ${DAYS.deletedAddress} Tage. So lange kannst du dich mit ihr nicht neu anmelden. Hattest du noch kein Profil und keine Firma, ist die Adresse sofort wieder frei.`,
        `Text, der gemeldet wurde, bleibt höchstens ${DAYS.reportEvidence} Tage als Beleg. Wer sich auf einen deiner Jobs beworben hat, sieht weiter dessen Titel.`,
        'Die zufällige Kennung deines Kontos steht im Protokoll unseres Servers. So können wir es erneut löschen, falls wir eine Sicherung zurückspielen müssen.',
      ],
    },
  ],
  en: [
    {
      heading: 'In three steps',
      paragraphs: [
        '1. Sign in, in the app or in a browser.',
        '2. Open Settings, or the menu at the top right if you have no profile yet. If you want to keep your data, download it there first.',
        '3. Tap “Delete account” and confirm.',
        'You cannot sign in? Then write to us from your account’s e-mail address.',
      ],
    },
    {
      heading: 'What is erased at once',
      paragraphs: [
        'Your e-mail address, your profile or your company and its logo, your applications, sessions and passkeys. Your jobs are closed and emptied. This cannot be undone.',
        'Your chats end. The other side keeps their own messages. Your name and your messages are overwritten.',
        'If you are only a member of a company, or have handed it over, the company, its jobs and its chats stay. Your messages are overwritten then too.',
      ],
    },
    {
      heading: 'What stays',
      paragraphs: [
        `A hash of your e-mail address stays for ${DAYS.deletedAddress} days. Until then, the address cannot sign up again. If you had no profile or company yet, it is free at once.`,
        `Text that was reported stays as evidence for at most ${DAYS.reportEvidence} days. Whoever applied to one of your jobs still sees its title.`,
        'Your account’s random id is written to our server’s log, so that we can delete it again if we ever restore a backup.',
      ],
    },
  ],
};
