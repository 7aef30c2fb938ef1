import { defineTexts } from '@/lib/translations/define-texts';

export const chat = defineTexts({
  de: {
    list: {
      empty: 'Noch keine Chats',
      emptyText: {
        seeker: 'Sobald eine Firma deine Bewerbung annimmt, schreibt ihr euch hier.',
        employer: 'Sobald du eine Bewerbung annimmst, schreibt ihr euch hier.',
      },
      emptyAction: { seeker: 'Jobs entdecken', employer: 'Bewerber ansehen' },
      choose: 'Wähle einen Chat',
      chooseText: 'Hier klärt ihr Fragen und vereinbart ein Gespräch, ganz ohne Anrufe.',
      newMatch: 'Neues Match. Sag Hallo!',
      noMessages: 'Keine Nachrichten',
      own: 'Du: {{text}}',
      ended: 'Beendet',
      unread: '{{count}} ungelesen',
    },
    start: {
      title: 'Ihr habt ein Match',
      past: 'Ihr hattet ein Match',
      caution:
        'Keine ehrliche Firma fragt hier nach Geld, Bankdaten oder einer Ausweiskopie oder will zu einem Messenger wechseln.',
      earlier: 'Frühere Nachrichten laden',
      notLoaded: 'Die Nachrichten konnten nicht geladen werden.',
    },
    openers: {
      title: 'So kannst du anfangen',
      seeker: {
        hello: 'Hallo! Ich freue mich über das Match.',
        ask: 'Wie sind die Arbeitszeiten?',
        meet: 'Wann kann ich mich vorstellen?',
      },
      employer: {
        hello: 'Hallo! Danke für deine Bewerbung.',
        ask: 'Ab wann könntest du anfangen?',
        meet: 'Wann hast du Zeit für ein Gespräch?',
      },
    },
    delivery: { queued: 'Wartet auf Versand', sent: 'Gesendet', read: 'Gelesen', refused: 'Nicht gesendet' },
    messages: 'Verlauf',
    you: 'Du',
    toLatest: 'Zur neuesten Nachricht',
    newFromHere: 'Neue Nachrichten',
    unseen_one: '{{count}} neue Nachricht',
    unseen_other: '{{count}} neue Nachrichten',
    event: {
      hired: { seeker: 'Du hast eine Zusage!', employer: 'Zusage gegeben' },
      handed_over: {
        seeker: 'Eine andere Person der Firma hat diesen Chat übernommen.',
        employer: 'Dieser Chat wurde übergeben.',
      },
    },
    handOver: {
      action: 'Chat übergeben',
      text: 'Danach siehst du diesen Chat nicht mehr. {{name}} erfährt, dass jemand anderes übernimmt.',
      confirm: 'Übergeben',
      done: 'Chat übergeben',
    },
    composer: {
      label: 'Nachricht',
      send: 'Senden',
      tooLong: 'Zu lang: {{length, number}} von höchstens {{limit, number}} Zeichen.',
      ended: 'Dieses Match ist beendet. Ihr könnt euch nicht mehr schreiben.',
      interviewCancelled: 'Dieses Match ist beendet. Das vereinbarte Gespräch findet nicht statt.',
    },
    phone: {
      title: 'Telefonnummer senden?',
      text: 'Das sieht nach einer Telefonnummer aus. Bleibt lieber im Chat, dann gibt es keine ungewollten Anrufe.',
      sendAnyway: 'Trotzdem senden',
    },
    menu: {
      open: 'Chat-Optionen',
      job: 'Job ansehen',
      skills: 'Fähigkeiten ansehen',
      hire: 'Zusage geben',
      report: 'Melden',
      block: 'Blockieren',
    },
    end: {
      action: 'Match beenden',
      title: 'Match mit {{name}} beenden?',
      text: 'Ihr könnt den Chat noch lesen, aber nicht mehr schreiben. Ein vereinbartes Gespräch sagen wir ab. Das lässt sich nicht zurücknehmen.',
    },
    remove: {
      action: 'Chat entfernen',
      title: 'Chat aus der Liste entfernen?',
      text: 'Er verschwindet nur aus deiner Liste. Die andere Seite erfährt davon nichts.',
      confirm: 'Entfernen',
    },
  },
  en: {
    list: {
      empty: 'No chats yet',
      emptyText: {
        seeker: 'As soon as a company accepts your application, you can write to each other here.',
        employer: 'As soon as you accept an application, you can write to each other here.',
      },
      emptyAction: { seeker: 'Discover jobs', employer: 'See applicants' },
      choose: 'Choose a chat',
      chooseText: 'Ask questions and arrange an interview here, with no calls.',
      newMatch: 'New match. Say hello!',
      noMessages: 'No messages',
      own: 'You: {{text}}',
      ended: 'Ended',
      unread: '{{count}} unread',
    },
    start: {
      title: 'You have matched',
      past: 'You had a match',
      caution:
        'No honest employer asks here for money, bank details, a copy of an ID or a move to a messenger.',
      earlier: 'Load earlier messages',
      notLoaded: 'The messages could not be loaded.',
    },
    openers: {
      title: 'Ways to start',
      seeker: {
        hello: 'Hello! I’m glad we matched.',
        ask: 'What are the working hours?',
        meet: 'When can I come and meet you?',
      },
      employer: {
        hello: 'Hello! Thank you for applying.',
        ask: 'When could you start?',
        meet: 'When do you have time to meet?',
      },
    },
    delivery: { queued: 'Waiting to send', sent: 'Sent', read: 'Read', refused: 'Not sent' },
    messages: 'Conversation',
    you: 'You',
    toLatest: 'Jump to the latest',
    newFromHere: 'New messages',
    unseen_one: '{{count}} new message',
    unseen_other: '{{count}} new messages',
    event: {
      hired: { seeker: 'You are hired!', employer: 'Marked as hired' },
      handed_over: {
        seeker: 'Someone else at the company has taken over this chat.',
        employer: 'This chat was handed over.',
      },
    },
    handOver: {
      action: 'Hand over chat',
      text: 'You will no longer see this chat. {{name}} is told that someone else takes over.',
      confirm: 'Hand over',
      done: 'Chat handed over',
    },
    composer: {
      label: 'Message',
      send: 'Send',
      tooLong: 'Too long: {{length, number}} of at most {{limit, number}} characters.',
      ended: 'This match has ended. You can no longer write to each other.',
      interviewCancelled: 'This match has ended. The agreed interview will not take place.',
    },
    phone: {
      title: 'Send a phone number?',
      text: 'This looks like a phone number. Staying in the chat keeps unwanted calls away.',
      sendAnyway: 'Send anyway',
    },
    menu: {
      open: 'Chat options',
      job: 'View job',
      skills: 'View skills',
      hire: 'Mark as hired',
      report: 'Report',
      block: 'Block',
    },
    end: {
      action: 'End match',
      title: 'End the match with {{name}}?',
      text: 'You can both still read the chat, but no longer write. An agreed interview is cancelled. This cannot be undone.',
    },
    remove: {
      action: 'Remove chat',
      title: 'Remove this chat from the list?',
      text: 'It only leaves your list. The other side is not told.',
      confirm: 'Remove',
    },
  },
});
