import { defineTexts } from '@/lib/translations/define-texts';

export const colleagues = defineTexts({
  de: {
    title: 'Team',
    why: 'Alle im Team schreiben Jobs aus und entscheiden über Bewerbungen. Nur die Leitung ändert Firmenprofil und Team.',
    owner: 'Leitung',
    member: 'Mitglied',
    you: '{{rank}} (du)',
    menu: 'Optionen für {{email}}',
    remove: {
      action: 'Aus dem Team entfernen',
      question: 'Aus dem Team entfernen?',
      effect: '{{email}} verliert sofort den Zugang. Die Jobs und Chats gehen an dich.',
      confirm: 'Entfernen',
    },
    handOver: {
      action: 'Leitung übergeben',
      question: 'Leitung übergeben?',
      effect:
        '{{email}} verwaltet dann Firmenprofil und Team. Du bleibst Mitglied und behältst deine Jobs und Chats.',
      confirm: 'Übergeben',
    },
    email: 'E-Mail-Adresse der Kollegin oder des Kollegen',
    emailHint: 'Die Einladung gilt {{days, number}} Tage.',
    invite: 'Einladen',
    invited: '{{email}} ist eingeladen.',
    openInvitations: 'Eingeladen',
    validUntil: 'Gilt bis {{date}}',
    takeBack: 'Einladung an {{email}} zurücknehmen',
    invitations: 'Einladungen',
    invitesYou: '{{company}} lädt dich ins Team ein',
    joinEffect:
      'Du schreibst dann Jobs für diese Firma aus und bearbeitest ihre Bewerbungen. Das Team sieht deine E-Mail-Adresse.',
    view: 'Ansehen',
    accept: 'Einladung annehmen',
    none: 'Keine Einladung',
    noneText:
      'Für {{email}} liegt keine vor. Vielleicht ist sie abgelaufen oder ging an eine andere Adresse.',
  },
  en: {
    title: 'Team',
    why: 'Everyone in the team posts jobs and decides on applicants. Only the owner changes the company profile and the team.',
    owner: 'Owner',
    member: 'Member',
    you: '{{rank}} (you)',
    menu: 'Options for {{email}}',
    remove: {
      action: 'Remove from the team',
      question: 'Remove from the team?',
      effect: '{{email}} loses access at once. Their jobs and chats go to you.',
      confirm: 'Remove',
    },
    handOver: {
      action: 'Make owner',
      question: 'Hand the company over?',
      effect:
        '{{email}} will manage the company profile and the team. You stay a member and keep your jobs and chats.',
      confirm: 'Hand over',
    },
    email: 'Colleague’s e-mail address',
    emailHint: 'The invitation lasts {{days, number}} days.',
    invite: 'Invite',
    invited: '{{email}} is invited.',
    openInvitations: 'Invited',
    validUntil: 'Valid until {{date}}',
    takeBack: 'Take back the invitation to {{email}}',
    invitations: 'Invitations',
    invitesYou: '{{company}} invites you to its team',
    joinEffect:
      'You will post jobs for this company and handle its applications. The team sees your e-mail address.',
    view: 'View',
    accept: 'Accept invitation',
    none: 'No invitation',
    noneText: 'There is none for {{email}}. It may have expired, or gone to another address.',
  },
});
