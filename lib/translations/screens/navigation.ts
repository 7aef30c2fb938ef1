import { defineTexts } from '@/lib/translations/define-texts';

export const navigation = defineTexts({
  de: {
    notFound: 'Diese Seite gibt es nicht.',
    toStart: 'Zum Start',
    stuckMessage: 'Eine Nachricht kommt nicht durch.',
    stuckSwipe: 'Deine Wahl zu „{{title}}“ kommt nicht durch.',
  },
  en: {
    notFound: 'There is no such page.',
    toStart: 'Go to the start',
    stuckMessage: 'A message is not getting through.',
    stuckSwipe: 'Your choice on “{{title}}” is not getting through.',
  },
});
