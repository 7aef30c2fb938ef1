import type { DeclineReason, Role } from '@/domain/vocabulary';
import { DAY } from './past';

// All times are hours before the demo data is added.

export interface ChatLine {
  from: Role;
  at: number;
  body: string;
  unread?: true;
  /** Makes the line a proposal for an interview at this place. */
  interviewAt?: string;
}

/** One application to a job in Berlin, by the seeker's first name and the job's title. */
export interface Story {
  seeker: string;
  job: string;
  applied: number;
  seen?: true;
  outcome?: { at: number; status: 'matched' | 'declined' | 'withdrawn'; declineReason?: DeclineReason };
  chat?: ChatLine[];
}

const WAREHOUSE_JOB = 'Lagermitarbeiter mit Stapler (m/w/d)';

const OF_DEMO_SEEKER: Story[] = [
  {
    seeker: 'Mira',
    job: WAREHOUSE_JOB,
    applied: 52,
    outcome: { at: 27, status: 'matched' },
    chat: [
      {
        from: 'employer',
        at: 26.9,
        body: 'Hallo Mira, ich bin Jonas und leite das Lager. Dein Profil passt gut zu uns! Welche Stapler bist du schon gefahren?',
      },
      {
        from: 'seeker',
        at: 25.6,
        body: 'Hallo Jonas, danke! Drei Jahre Frontstapler, ab und zu auch Schubmast.',
      },
      { from: 'employer', at: 25.2, body: 'Genau die beiden haben wir. Ab wann könntest du anfangen?' },
      { from: 'seeker', at: 24.8, body: 'Ab nächstem Monat. Kann ich mir die Halle vorher ansehen?' },
      {
        from: 'employer',
        at: 0.7,
        unread: true,
        body: 'Klar, dann lernst du gleich das Team kennen. Unterlagen brauchst du nicht, nur feste Schuhe.',
      },
      {
        from: 'employer',
        at: 0.65,
        unread: true,
        body: 'Passt dir einer dieser Termine?',
        interviewAt: 'Kistenweg 7, 12099 Berlin, Tor 2',
      },
    ],
  },
  {
    seeker: 'Mira',
    job: 'Kassierer in Teilzeit (m/w/d)',
    applied: 6 * DAY,
    outcome: { at: 5 * DAY + 4, status: 'matched' },
    chat: [
      {
        from: 'employer',
        at: 5 * DAY + 3.7,
        body: 'Hallo Mira, schön, dass du dich meldest. An welchen Tagen hast du Zeit?',
      },
      {
        from: 'seeker',
        at: 5 * DAY + 1.2,
        body: 'Hallo! Samstags immer. Unter der Woche weiß ich es bald genauer.',
      },
      {
        from: 'employer',
        at: 4 * DAY + 2.4,
        body: 'Samstag hilft uns schon sehr. Schreib einfach, wenn du mehr weißt.',
      },
    ],
  },
  { seeker: 'Mira', job: 'Kommissionierer Frühschicht (m/w/d)', applied: 5 },
  { seeker: 'Mira', job: 'Fachkraft Versand (m/w/d)', applied: 30, seen: true },
  {
    seeker: 'Mira',
    job: 'Mitarbeiter Wareneingang (m/w/d)',
    applied: 9 * DAY,
    outcome: { at: 7 * DAY, status: 'declined', declineReason: 'position_filled' },
  },
  {
    seeker: 'Mira',
    job: 'Paketzusteller mit E-Transporter (m/w/d)',
    applied: 10 * DAY,
    outcome: { at: 9 * DAY, status: 'withdrawn' },
  },
  { seeker: 'Mira', job: 'Aushilfe für die Inventur (m/w/d)', applied: 12 * DAY },
];

const OF_DEMO_EMPLOYER: Story[] = [
  {
    seeker: 'Piotr',
    job: WAREHOUSE_JOB,
    applied: 4 * DAY,
    outcome: { at: 3 * DAY + 3, status: 'matched' },
    chat: [
      {
        from: 'employer',
        at: 3 * DAY + 2.8,
        body: 'Hallo Piotr, danke für deine Bewerbung. Wir fangen um 7 Uhr an. Schaffst du das von dir aus?',
      },
      { from: 'seeker', at: 2.3, unread: true, body: 'Hallo, ja, das geht. Ich komme mit dem Auto.' },
      { from: 'seeker', at: 2.25, unread: true, body: 'Kann man bei euch parken?' },
    ],
  },
  { seeker: 'Emre', job: WAREHOUSE_JOB, applied: 1.4 },
  { seeker: 'Linh', job: WAREHOUSE_JOB, applied: 3.1 },
  { seeker: 'Marco', job: WAREHOUSE_JOB, applied: 7.6 },
  { seeker: 'Dawit', job: WAREHOUSE_JOB, applied: 19 },
  { seeker: 'Florin', job: WAREHOUSE_JOB, applied: 26, seen: true },
  { seeker: 'Olena', job: WAREHOUSE_JOB, applied: 28, seen: true },
  { seeker: 'Dennis', job: WAREHOUSE_JOB, applied: 33, seen: true },
  { seeker: 'Ahmad', job: WAREHOUSE_JOB, applied: 45, seen: true },
  { seeker: 'Katrin', job: WAREHOUSE_JOB, applied: 50, seen: true },
  {
    seeker: 'Sabine',
    job: WAREHOUSE_JOB,
    applied: 7 * DAY,
    outcome: { at: 6 * DAY, status: 'declined', declineReason: 'skills_missing' },
  },
  {
    seeker: 'Leonie',
    job: 'Packhilfe im Minijob (m/w/d)',
    applied: 4 * DAY,
    outcome: { at: 3 * DAY + 5, status: 'matched' },
    chat: [
      { from: 'employer', at: 3 * DAY + 4.9, body: 'Hallo Leonie, passt dir eher Montag oder Dienstag?' },
      { from: 'seeker', at: 3 * DAY + 1.5, body: 'Montag, da habe ich keine Vorlesung 🙂' },
      { from: 'employer', at: 2 * DAY + 3.2, body: 'Prima. Ich spreche mit dem Team und melde mich.' },
    ],
  },
  { seeker: 'Sabine', job: 'Packhilfe im Minijob (m/w/d)', applied: 22 },
  { seeker: 'Olena', job: 'Aushilfe für die Inventur (m/w/d)', applied: 13 * DAY, seen: true },
];

/** Enough answers, each after the same number of hours, for the job's company to show a reply speed. */
function answeredAfter(hours: number, job: string): Story[] {
  return ['Emre', 'Olena', 'Sabine', 'Ahmad', 'Linh', 'Dawit'].map((seeker, index) => {
    const applied = (7 + index) * DAY;
    return {
      seeker,
      job,
      applied,
      outcome: { at: applied - hours, status: index % 2 ? 'declined' : 'matched' },
    };
  });
}

export const STORIES: Story[] = [
  ...OF_DEMO_SEEKER,
  ...OF_DEMO_EMPLOYER,
  ...answeredAfter(5, 'Lagerhilfe am Samstag (m/w/d)'),
  ...answeredAfter(9, 'Aushilfe Regale auffüllen (m/w/d)'),
  ...answeredAfter(20, 'Reinigungskraft für Büros (m/w/d)'),
  ...answeredAfter(2 * DAY, 'Aushilfe Gemüsekisten packen (m/w/d)'),
  ...answeredAfter(2 * DAY, 'Spülkraft am Abend (m/w/d)'),
  ...answeredAfter(5 * DAY, 'Aushilfe Datenerfassung (m/w/d)'),
];
