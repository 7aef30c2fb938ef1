import type { Locale } from '@/domain/vocabulary';
import { VOCABULARY_LABELS } from '@/domain/vocabulary-labels';

const en = {
  ...VOCABULARY_LABELS.en,
  apply: 'Apply',
  promise: 'No CV, no cover letter. Just say what you can do.',
  noPay: 'Pay not stated',
  requiredSkills: 'What you need',
  niceSkills: 'Nice to have',
  about: 'About the job',
  posted: (date: string) => `Posted on ${date}`,
  where: 'Roughly where',
  company: 'About the company',
  otherJobs: 'More jobs here',
  allJobs: 'All jobs of this company',
  jobsAt: (company: string) => `Jobs at ${company}`,
  openJobs: 'Open jobs',
  olderJobs: 'Older jobs',
  findJobs: 'Find jobs near you',
  legal: { imprint: 'Imprint', privacy: 'Privacy', terms: 'Terms' },
  report: {
    title: 'Report this job',
    why: 'What is wrong with it?',
    note: 'Tell us more (optional)',
    send: 'Send report',
    discreet: (email: string) => `Your report is anonymous. If you would like an answer, write to ${email}.`,
    thanks: 'Thank you for your report',
    next: 'A person will check it.',
    back: 'Back to the job',
  },
  poster: {
    hiring: 'We are hiring',
    scan: 'Scan and apply',
    qrCode: 'QR code',
    print: 'Print or save as PDF',
  },
  gone: { title: 'This job is no longer open', text: 'Say what you can do, and we will show you others.' },
  missing: { title: 'There is nothing here', text: 'Check the link, or look for jobs that suit you.' },
  refused: { title: 'That did not work', text: 'Go back, check what you entered, and try again.' },
  busy: { title: 'That did not work just now', text: 'Please try again later.' },
};

export type Texts = typeof en;

const de: Texts = {
  ...VOCABULARY_LABELS.de,
  apply: 'Bewerben',
  promise: 'Ohne Lebenslauf, ohne Anschreiben. Sag einfach, was du kannst.',
  noPay: 'Keine Angabe zur Bezahlung',
  requiredSkills: 'Das brauchst du',
  niceSkills: 'Das ist ein Plus',
  about: 'Über den Job',
  posted: (date) => `Veröffentlicht am ${date}`,
  where: 'Ungefähr hier',
  company: 'Über die Firma',
  otherJobs: 'Mehr Jobs hier',
  allJobs: 'Alle Jobs dieser Firma',
  jobsAt: (company) => `Jobs bei ${company}`,
  openJobs: 'Offene Jobs',
  olderJobs: 'Ältere Jobs',
  findJobs: 'Jobs in deiner Nähe finden',
  legal: { imprint: 'Impressum', privacy: 'Datenschutz', terms: 'Nutzungsbedingungen' },
  report: {
    title: 'Diesen Job melden',
    why: 'Was stimmt damit nicht?',
    note: 'Erzähl uns mehr (freiwillig)',
    send: 'Meldung senden',
    discreet: (email) => `Deine Meldung ist anonym. Wenn du eine Antwort möchtest, schreib an ${email}.`,
    thanks: 'Danke für deine Meldung',
    next: 'Ein Mensch prüft sie.',
    back: 'Zurück zum Job',
  },
  poster: {
    hiring: 'Wir suchen dich',
    scan: 'Scannen und bewerben',
    qrCode: 'QR-Code',
    print: 'Drucken oder als PDF speichern',
  },
  gone: { title: 'Dieser Job ist nicht mehr offen', text: 'Sag, was du kannst, und wir zeigen dir andere.' },
  missing: { title: 'Hier gibt es nichts', text: 'Prüfe den Link oder such nach Jobs, die zu dir passen.' },
  refused: {
    title: 'Das hat nicht geklappt',
    text: 'Geh zurück, prüfe deine Eingabe und versuch es noch einmal.',
  },
  busy: { title: 'Das hat gerade nicht geklappt', text: 'Bitte versuch es später noch einmal.' },
};

export const TEXTS: Record<Locale, Texts> = { de, en };
