import { defineTexts } from '@/lib/translations/define-texts';

export const myJobs = defineTexts({
  de: {
    add: 'Job anlegen',
    emptyTitle: 'Wen suchst du?',
    emptyText: 'Sag, was man für den Job können muss. Wir zeigen ihn Menschen in der Nähe, die das können.',
    addFirst: 'Ersten Job anlegen',
    waiting_one: '{{count}} wartet auf Antwort',
    waiting_other: '{{count}} warten auf Antwort',
    nobodyWaiting: 'Niemand wartet',
    new: '{{count}} neu',
    takenDown: 'Gesperrt',
    takenDownText:
      'Dieser Job wurde nach einer Prüfung gesperrt. Den Grund haben wir dir per E-Mail geschickt.',
    duplicate: 'Kopieren',
    statusAction: { draft: 'Veröffentlichen', open: 'Schließen', closed: 'Öffnen' },
    nowIs: {
      draft: 'Als Entwurf gespeichert',
      open: 'Dein Job ist online',
      closed: 'Der Job ist geschlossen',
    },
    deleted: 'Der Job ist gelöscht',
    close: {
      title: 'Job schließen?',
      text: 'Auf „{{title}}“ kann sich dann niemand mehr bewerben. Deine Chats bleiben, und du kannst den Job wieder öffnen.',
      confirm: 'Job schließen',
    },
    delete: {
      title: 'Job löschen?',
      text: '„{{title}}“ wird für immer gelöscht. Deine Chats bleiben.',
      confirm: 'Job löschen',
    },
    willBeTold_one: '{{count}} Person wartet noch auf Antwort. Wir sagen ihr, dass der Job geschlossen ist.',
    willBeTold_other:
      '{{count}} Personen warten noch auf Antwort. Wir sagen ihnen, dass der Job geschlossen ist.',
  },
  en: {
    add: 'Add a job',
    emptyTitle: 'Who are you looking for?',
    emptyText: 'Say which skills the job needs. We show it to people nearby who have them.',
    addFirst: 'Post your first job',
    waiting_one: '{{count}} applicant waiting',
    waiting_other: '{{count}} applicants waiting',
    nobodyWaiting: 'Nobody waiting',
    new: '{{count}} new',
    takenDown: 'Taken down',
    takenDownText: 'This job was taken down after a review. We sent you the reason by e-mail.',
    duplicate: 'Duplicate',
    statusAction: { draft: 'Publish', open: 'Close', closed: 'Reopen' },
    nowIs: { draft: 'Saved as a draft', open: 'Your job is live', closed: 'The job is closed' },
    deleted: 'The job has been deleted',
    close: {
      title: 'Close this job?',
      text: 'Nobody will be able to apply to “{{title}}”. Your chats stay, and you can reopen the job.',
      confirm: 'Close job',
    },
    delete: {
      title: 'Delete this job?',
      text: '“{{title}}” will be deleted for good. Your chats stay.',
      confirm: 'Delete job',
    },
    willBeTold_one: '{{count}} applicant is still waiting. We will tell them that the job is closed.',
    willBeTold_other: '{{count}} applicants are still waiting. We will tell them that the job is closed.',
  },
});
