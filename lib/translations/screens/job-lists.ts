import { defineTexts } from '@/lib/translations/define-texts';

export const jobLists = defineTexts({
  de: {
    save: 'Merken',
    saveJob: 'Merken: {{title}}',
    unsaveJob: 'Nicht mehr merken: {{title}}',
    nowSaved: 'Job gemerkt',
    noLongerSaved: 'Nicht mehr gemerkt',
    saved: {
      title: 'Gemerkte Jobs',
      note: 'Nur du siehst diese Liste.',
      paused: 'Der Job ist gerade pausiert.',
      empty: 'Noch nichts gemerkt',
      emptyText: 'Tippe bei einem Job auf „Merken“ und entscheide später. Die Firma erfährt nichts davon.',
    },
    suggested: { title: 'Jobs als Liste', empty: 'Gerade keine weiteren Jobs' },
    toDiscover: 'Jobs entdecken',
  },
  en: {
    save: 'Save',
    saveJob: 'Save: {{title}}',
    unsaveJob: 'Remove from saved: {{title}}',
    nowSaved: 'Job saved',
    noLongerSaved: 'No longer saved',
    saved: {
      title: 'Saved jobs',
      note: 'Only you see this list.',
      paused: 'The job is paused for now.',
      empty: 'Nothing saved yet',
      emptyText: 'Tap “Save” on a job and decide later. The employer is not told.',
    },
    suggested: { title: 'Jobs as a list', empty: 'No more jobs right now' },
    toDiscover: 'Discover jobs',
  },
});
