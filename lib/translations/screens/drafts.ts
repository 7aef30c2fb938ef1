import { defineTexts } from '@/lib/translations/define-texts';

export const drafts = defineTexts({
  de: {
    resumed: 'Deine Änderungen vom letzten Mal sind noch nicht gespeichert.',
    discard: 'Änderungen verwerfen',
  },
  en: {
    resumed: 'Your changes from last time are not saved yet.',
    discard: 'Discard changes',
  },
});
